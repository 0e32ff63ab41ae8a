import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/lib/design/tokens';
import { AccentFill } from './AccentFill';
import { Frost } from './Frost';
import { Icon, type IconName } from './Icon';
import { passThrough } from './passThrough';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

interface TabBarProps {
  tabs: readonly Tab[];
  active: string | undefined;
  onChange: (name: string) => void;
}

/** A glass capsule that floats over the screen. */
export function TabBar({ tabs, active, onChange }: TabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-5 items-center"
      style={[passThrough, { bottom: Math.max(bottom, sizes.gutter) }]}
    >
      <View
        className="w-full max-w-[440px] overflow-hidden rounded-pill border border-hairline"
        style={{ height: sizes.tabBar }}
      >
        <Frost />
        <View role="tablist" aria-label="Main" className="flex-1 flex-row px-1.5">
          {tabs.map(({ name, label, icon, activeIcon }) => {
            const selected = name === active;
            return (
              <Touchable
                key={name}
                role="tab"
                label={label}
                aria-selected={selected}
                onPress={() => onChange(name)}
                className="flex-1 items-center justify-center gap-0.5 rounded-card"
              >
                <View className="h-8 w-12 items-center justify-center">
                  {selected && <AccentFill />}
                  <Icon
                    name={selected ? activeIcon : icon}
                    size={21}
                    tone={selected ? 'onAccent' : 'muted'}
                  />
                </View>
                <Text
                  variant="micro"
                  tone={selected ? 'default' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  className="font-semibold"
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
