import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, durations } from '@/lib/design/tokens';
import { cx } from './cx';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
  ring?: boolean;
  className?: string;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([letter = '']) => letter.toUpperCase()).join('');
}

function colorOf(name: string): string | undefined {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return avatarColors[sum % avatarColors.length];
}

/** Decorative: show the name beside it, or label the control that holds it. */
export function Avatar({ name, uri, size = 44, ring, className }: AvatarProps): ReactElement {
  return (
    <View aria-hidden className={cx(ring && 'rounded-pill border-2 border-accent p-1', className)}>
      <View
        className="items-center justify-center overflow-hidden rounded-pill"
        style={{ width: size, height: size, backgroundColor: colorOf(name) }}
      >
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </Text>
        {!!uri && (
          <Image
            source={{ uri }}
            accessibilityLabel=""
            transition={durations.base}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}
