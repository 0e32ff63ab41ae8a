import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/design/tokens';
import { cx } from './cx';
import { Text } from './Text';

interface LineItemProps {
  label: string;
  value: string;
  hint?: string;
  strong?: boolean;
  tone?: Tone;
  className?: string;
}

/** One line of a bill or a summary. */
export function LineItem({ label, value, hint, strong, tone, className }: LineItemProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, hint].filter(Boolean).join(', ')}
      className={cx('flex-row items-start justify-between gap-4', className)}
    >
      <View className="flex-1">
        <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'default' : 'muted'} className="leading-6">
          {label}
        </Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <Text
        variant={strong ? 'section' : 'label'}
        tone={tone}
        tabular
        className="max-w-[65%] text-right leading-6"
      >
        {value}
      </Text>
    </View>
  );
}
