import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { toneColors, type Tone } from '@/lib/design/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColors[tone]} />;
}
