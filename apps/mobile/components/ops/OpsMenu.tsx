import { isSettingUp } from '@banquette/core/venues/status';
import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx } from '@/components/ui/cx';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { colors } from '@/lib/design/tokens';
import { sectionOf, SECTIONS } from './sections';
import { VenueSwitcher } from './VenueSwitcher';

interface MenuRowProps {
  label: string;
  icon: IconName;
  active?: boolean;
  onPress: () => void;
}

function MenuRow({ label, icon, active = false, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable
      label={label}
      aria-current={active && 'page'}
      accessibilityState={{ selected: active }}
      onPress={onPress}
      className={cx('min-h-11 flex-row items-center gap-3 rounded-tile px-4 py-2', active && 'bg-selected')}
    >
      <Icon name={icon} color={active ? colors.accent : colors.muted} />
      <Text variant="label" tone={active ? 'default' : 'muted'} className="flex-1 font-medium">
        {label}
      </Text>
    </Touchable>
  );
}

interface OpsMenuProps {
  className: string;
  /** Called as any row is chosen. */
  onLeave?: () => void;
}

/** The sections that the person's role may use. */
export function OpsMenu({ className, onLeave }: OpsMenuProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { venue, can } = useOpsVenue();
  const routeName = useSegments().slice(2).join('/');
  const current = sectionOf(routeName);
  const settingUp = isSettingUp(venue.status);
  const offered = SECTIONS.filter(
    ({ name, permission }) => can(permission) && (name !== 'setup' || settingUp),
  );

  function open(name: string): void {
    onLeave?.();
    if (name !== routeName) router.dismissTo(`/ops/${venue.id}/${name}`);
  }

  function leave(): void {
    onLeave?.();
    router.dismissTo('/profile');
  }

  return (
    <View
      className={className}
      style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 12, paddingLeft: insets.left }}
    >
      <VenueSwitcher onLeave={onLeave} />
      <ScrollView role="navigation" aria-label="Operations" contentContainerClassName="grow px-3.5 pt-3">
        {offered.map((section) => (
          <MenuRow
            key={section.name}
            label={section.label}
            icon={section === current ? section.activeIcon : section.icon}
            active={section === current}
            onPress={() => open(section.name)}
          />
        ))}
        <View className="min-h-4 grow" />
        <MenuRow label="Back to guest app" icon="arrow-back" onPress={leave} />
      </ScrollView>
    </View>
  );
}
