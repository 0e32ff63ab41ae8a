import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';

const FILLS = {
  muted: 'bg-selected',
  accent: 'bg-accent/15',
  success: 'bg-success/15',
  warning: 'bg-warning/15',
  danger: 'bg-danger/15',
  info: 'bg-info/15',
};

export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: keyof typeof FILLS;
}): ReactElement {
  return (
    <View className={cx('h-10 w-10 items-center justify-center rounded-tile', FILLS[tone])}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
