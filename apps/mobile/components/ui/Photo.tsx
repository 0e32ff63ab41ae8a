import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { durations, gradients } from '@/lib/design/tokens';
import { cx } from './cx';

interface PhotoProps {
  uri: string | null | undefined;
  /** Left out where the text around it says the same. */
  label?: string;
  /** Darkens the lower part, for text on top. `deep` is for a strip whose text reaches half way up. */
  scrim?: boolean | 'deep';
  children?: ReactNode;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** A gradient stands behind the picture, and is what shows when it is missing or fails to load. */
export function Photo({ uri, label, scrim, children, className, style }: PhotoProps): ReactElement {
  return (
    <View className={cx('overflow-hidden bg-surface', className)} style={style}>
      <View aria-hidden={!label} className="pointer-events-none absolute inset-0">
        <LinearGradient
          colors={gradients.missingPhoto}
          start={{ x: 0.2, y: 1 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        {!!uri && (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            accessible={!!label}
            accessibilityLabel={label ?? ''}
            contentFit="cover"
            draggable={false}
            transition={durations.base}
            style={StyleSheet.absoluteFill}
          />
        )}
        {scrim && (
          <LinearGradient
            colors={gradients.scrim}
            locations={scrim === 'deep' ? [0, 0.3, 0.75] : [0.3, 0.6, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}
