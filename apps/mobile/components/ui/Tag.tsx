import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/design/tokens';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { fill: 'bg-selected', text: 'muted' },
  accent: { fill: 'bg-accent/15', text: 'accent' },
  success: { fill: 'bg-success/15', text: 'success' },
  warning: { fill: 'bg-warning/15', text: 'warning' },
  danger: { fill: 'bg-danger/15', text: 'danger' },
  info: { fill: 'bg-info/15', text: 'info' },
  photo: { fill: 'bg-black/60', text: 'default' },
} satisfies Record<string, { fill: string; text: Tone }>;

export type TagTone = keyof typeof TONES;

interface TagProps {
  label: string;
  tone?: TagTone;
  icon?: IconName;
  className?: string;
}

export function Tag({ label, tone = 'neutral', icon, className }: TagProps): ReactElement {
  const { fill, text } = TONES[tone];
  const onPhoto = tone === 'photo';
  return (
    // The outer row keeps the tag as wide as its text, in a column too.
    <View className={cx('max-w-full flex-row', className)}>
      <View
        className={cx(
          'shrink flex-row items-center gap-1 self-center',
          onPhoto ? 'rounded-pill px-3 py-1.5' : 'rounded-tag px-2 py-1',
          fill,
        )}
      >
        {icon && <Icon name={icon} size={12} tone={text} />}
        <Text variant={onPhoto ? 'eyebrow' : 'micro'} tone={text} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
