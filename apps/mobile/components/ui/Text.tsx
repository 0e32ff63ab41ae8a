import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { Tone, typeScale } from '@/lib/design/tokens';
import { cx } from './cx';

// Tailwind keeps only the class names that it finds written out in full.
const VARIANTS: Record<keyof typeof typeScale, string> = {
  poster: 'type-poster',
  title: 'type-title',
  heading: 'type-heading',
  section: 'type-section',
  figure: 'type-figure',
  bar: 'type-bar',
  strong: 'type-strong',
  label: 'type-label',
  body: 'type-body',
  detail: 'type-detail',
  caption: 'type-caption',
  micro: 'type-micro',
  eyebrow: 'type-eyebrow',
};

const TONES: Record<Tone, string> = {
  default: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent-light',
  onAccent: 'text-on-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger-light',
  info: 'text-info-light',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of one width, for money and clocks. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  tabular,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // In a browser, a long word would otherwise push out of a row.
      className={cx('web:[overflow-wrap:anywhere]', VARIANTS[variant], tone && TONES[tone], className)}
      style={tabular ? [TABULAR, style] : style}
      {...rest}
    />
  );
}
