import type { ReactElement } from 'react';
import { AccentFill } from './AccentFill';
import { chosen } from './chosen';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that opens something instead of toggling. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  disabled,
  accessibilityLabel = label,
  className,
}: ChipProps): ReactElement {
  const tone = selected ? 'onAccent' : 'default';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      {...chosen(selected)}
      className={cx(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-pill',
        selected ? 'bg-accent px-[17px]' : 'border border-hairline bg-glass px-4',
        disabled && 'opacity-40',
        className,
      )}
    >
      {selected && <AccentFill />}
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink text-[14px]">
        {label}
      </Text>
    </Touchable>
  );
}
