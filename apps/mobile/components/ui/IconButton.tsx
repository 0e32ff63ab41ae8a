import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/design/tokens';
import { AccentFill } from './AccentFill';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  glass: 'border border-hairline bg-glass',
  photo: 'border border-hairline bg-black/60',
  plain: '',
  primary: 'bg-accent',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'large';
  tone?: Tone;
  /** A count in the corner. Put it in the label too. */
  badge?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  size = 'small',
  tone = variant === 'primary' ? 'onAccent' : 'default',
  badge = 0,
  disabled,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      className={cx(
        'items-center justify-center rounded-pill',
        size === 'large' ? 'h-[54px] w-[54px]' : 'h-11 w-11',
        VARIANTS[variant],
        disabled && 'opacity-40',
        className,
      )}
    >
      {variant === 'primary' && <AccentFill />}
      <Icon name={icon} tone={tone} />
      {badge > 0 && (
        <View className="absolute -right-0.5 -top-0.5 h-[18px] min-w-[18px] items-center justify-center rounded-pill bg-accent px-1">
          <Text variant="micro" tone="onAccent" maxFontSizeMultiplier={1}>
            {badge > 9 ? '9+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
