import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { gradients } from '@/lib/design/tokens';

/** An accent glow that fades down from the top of its parent. */
export function Wash({ height = 320 }: { height?: number }): ReactElement {
  return (
    <LinearGradient
      colors={gradients.wash}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  );
}
