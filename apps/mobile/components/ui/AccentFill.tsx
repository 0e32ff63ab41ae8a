import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gradients, radii } from '@/lib/design/tokens';

/** The accent gradient, behind the rest of its parent's children. */
export function AccentFill({ radius = radii.pill }: { radius?: number }): ReactElement {
  return (
    <LinearGradient
      colors={gradients.accent}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, pointerEvents: 'none' }]}
    />
  );
}
