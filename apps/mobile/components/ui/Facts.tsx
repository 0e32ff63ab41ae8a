import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/design/tokens';
import { cx } from './cx';
import { Text } from './Text';

interface FactsProps {
  items: readonly { label: string; value: string | number; tone?: Tone }[];
  boxed?: boolean;
  className?: string;
}

/** A few labelled figures, side by side. */
export function Facts({ items, boxed, className }: FactsProps): ReactElement {
  return (
    <View
      className={cx(
        'flex-row flex-wrap justify-between gap-x-3 gap-y-3',
        boxed && 'card rounded-input bg-glass py-3',
        className,
      )}
    >
      {items.map(({ label, value, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} className="max-w-full">
          <Text variant="detail" className="text-[12px]">
            {label}
          </Text>
          <Text variant="section" tone={tone} className="text-[19px]">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
