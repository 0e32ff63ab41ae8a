import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useBack } from '@/components/ui/useBack';

const SECTIONS = [
  { value: 'venues', label: 'Venues' },
  { value: 'reports', label: 'Reports' },
] as const;

interface AdminScreenProps {
  section: (typeof SECTIONS)[number]['value'];
  /** A list, which scrolls by itself. */
  children: ReactNode;
}

/** The frame of the platform admin's screens. */
export function AdminScreen({ section, children }: AdminScreenProps): ReactElement {
  const goBack = useBack('/profile');
  const header = (
    <View className="gap-3 wide:flex-row wide:items-center">
      <View className="wide:flex-1">
        <TitleHeader
          eyebrow="Banquette"
          title="Platform admin"
          left={<IconButton icon="chevron-back" label="Back" onPress={goBack} />}
        />
      </View>
      <Segments
        label="Queue"
        options={SECTIONS}
        value={section}
        onChange={(next) => router.dismissTo(next === 'venues' ? '/admin' : '/admin/reports')}
        className="wide:w-64"
      />
    </View>
  );
  return (
    <Screen width="grid" scroll={false} header={header}>
      {children}
    </Screen>
  );
}
