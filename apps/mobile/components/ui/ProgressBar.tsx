import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, toneColors, type Tone } from '@/lib/design/tokens';
import { cx } from './cx';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ label, value, tone = 'accent', className }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const backgroundColor = tone === 'accent' ? colors.accent : toneColors[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cx('h-1.5 overflow-hidden rounded-pill bg-selected', className)}
    >
      <View className="h-full rounded-pill" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
