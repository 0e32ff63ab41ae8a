import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

const TONES = {
  warning: { frame: 'border-warning/25 bg-warning/10', glyph: 'warning-outline' },
  danger: { frame: 'border-danger/25 bg-danger/10', glyph: 'alert-circle-outline' },
  success: { frame: 'border-success/25 bg-success/10', glyph: 'checkmark-circle-outline' },
  info: { frame: 'border-info/25 bg-info/10', glyph: 'information-circle-outline' },
} satisfies Record<string, { frame: string; glyph: IconName }>;

interface BannerProps {
  tone?: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function Banner({
  tone = 'warning',
  title,
  message,
  icon,
  action,
  className,
}: BannerProps): ReactElement {
  const { frame, glyph } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={cx(
        'flex-row flex-wrap items-center justify-end gap-3 rounded-input border px-4 py-3',
        frame,
        className,
      )}
    >
      <View className="shrink grow basis-48 flex-row gap-3">
        <Icon name={icon ?? glyph} tone={tone} />
        <View className="flex-1 justify-center gap-0.5">
          {!!title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text className="text-[14px] leading-5">{message}</Text>}
        </View>
      </View>
      {action && <Button {...action} variant="secondary" size="small" />}
    </View>
  );
}
