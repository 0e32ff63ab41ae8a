import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/design/tokens';
import { cx } from './cx';
import { Text } from './Text';

/** A figure of more characters than this is set smaller, so that it fits half a small phone. */
const SHORT_FIGURE = 6;

interface TileProps {
  label: string;
  value: string | number;
  hint?: string;
  hintTone?: Tone;
  className?: string;
}

export function Tile({ label, value, hint, hintTone, className }: TileProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, hint].filter(Boolean).join(', ')}
      className={cx('card grow basis-[40%] gap-0.5 rounded-input py-3.5 md:basis-36', className)}
    >
      <Text variant="detail">{label}</Text>
      <Text
        variant="figure"
        maxFontSizeMultiplier={1.3}
        className={cx(String(value).replace(/ /g, '').length > SHORT_FIGURE && 'text-[19px] md:text-[24px]')}
      >
        {value}
      </Text>
      {!!hint && (
        <Text variant="caption" tone={hintTone}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function TileRow({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return <View className={cx('flex-row flex-wrap gap-3 wide:gap-4', className)}>{children}</View>;
}
