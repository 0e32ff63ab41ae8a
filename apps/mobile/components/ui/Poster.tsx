import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { typeScale } from '@/lib/design/tokens';
import { Text } from './Text';

/** What a small phone leaves for a line, in points, and a capital's width at size 1. */
const LINE = 270;
const LETTER = 0.72;
const SMALLEST = 18;

interface PosterProps extends TextProps {
  children: string;
  size?: number;
}

/** A name in capitals. A long one is set smaller, so that it takes about three lines and no word is split. */
export function Poster({ children, size = typeScale.poster.size, ...rest }: PosterProps): ReactElement {
  const letters = Math.max(children.length / 3, ...children.split(/\s/).map((word) => word.length));
  const fontSize = Math.round(Math.min(size, Math.max(SMALLEST, LINE / (letters * LETTER))));
  return (
    <Text
      variant="poster"
      maxFontSizeMultiplier={1.3}
      style={{ fontSize, lineHeight: fontSize + 3 }}
      {...rest}
    >
      {children}
    </Text>
  );
}
