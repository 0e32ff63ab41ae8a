import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, type Tab } from '@/components/ui/TabBar';
import { colors } from '@/lib/design/tokens';

const TABS: Tab[] = [
  { name: 'index', label: 'Discover', icon: 'flame-outline', activeIcon: 'flame' },
  { name: 'map', label: 'Map', icon: 'map-outline', activeIcon: 'map' },
  { name: 'bookings', label: 'Bookings', icon: 'ticket-outline', activeIcon: 'ticket' },
  { name: 'social', label: 'Social', icon: 'people-outline', activeIcon: 'people' },
  { name: 'profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          active={state.routes[state.index]?.name}
          onChange={(name) => navigation.navigate(name)}
        />
      )}
    />
  );
}
