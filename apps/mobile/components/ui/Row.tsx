import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { chosen } from './chosen';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  value?: string;
  /** Sits outside the part that is pressed, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  danger?: boolean;
  selected?: boolean;
  className?: string;
}

const BODY = 'min-h-16 flex-1 flex-row items-center gap-3 px-4 py-3';

export function Row({
  label,
  hint,
  icon,
  leading,
  value,
  trailing,
  onPress,
  danger,
  selected,
  className,
}: RowProps): ReactElement {
  const body = (
    <>
      {icon ? <IconTile icon={icon} tone={danger ? 'danger' : 'accent'} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={danger ? 'danger' : 'default'}>
          {label}
        </Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      {!!value && (
        <Text variant="label" tone="muted" numberOfLines={2} className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {onPress && !trailing && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );

  return (
    <View className={cx('flex-row items-center', selected && 'bg-selected', className)}>
      {onPress ? (
        <Touchable
          label={[label, value, hint].filter(Boolean).join(', ')}
          onPress={() => void onPress()}
          {...chosen(selected)}
          className={BODY}
        >
          {body}
        </Touchable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {!!trailing && <View className="flex-row items-center gap-2 pr-4">{trailing}</View>}
    </View>
  );
}
