import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { glow, toneColors, type Tone } from '@/lib/design/tokens';
import { AccentFill } from './AccentFill';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

const VARIANTS = {
  primary: { frame: 'bg-accent', tone: 'onAccent' },
  secondary: { frame: 'border border-hairline bg-glass', tone: 'default' },
  danger: { frame: 'border border-danger/30 bg-danger/15', tone: 'danger' },
  ghost: { frame: '', tone: 'accent' },
} satisfies Record<string, { frame: string; tone: Tone }>;

interface ButtonProps {
  label: string;
  /** The button spins until a returned promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** For a label that needs its context, such as "Check in" on a row. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { press, running } = useSinglePress(onPress);
  const { frame, tone } = VARIANTS[variant];
  const busy = loading || running;
  const large = size === 'large';

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={press}
      disabled={disabled || busy}
      aria-busy={busy}
      style={variant === 'primary' && !disabled ? glow : undefined}
      className={cx(
        'flex-row items-center justify-center gap-2 rounded-pill py-2',
        large ? 'min-h-[54px] px-6' : 'min-h-11 px-4',
        frame,
        disabled && 'opacity-40',
        className,
      )}
    >
      {variant === 'primary' && <AccentFill />}
      {busy && <ActivityIndicator aria-hidden size="small" color={toneColors[tone]} />}
      {icon && !busy && <Icon name={icon} size={large ? 20 : 18} tone={tone} />}
      <Text variant={large ? 'strong' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
