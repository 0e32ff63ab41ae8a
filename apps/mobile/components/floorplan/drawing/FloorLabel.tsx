import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

/** The small capitals that name a zone or a landmark. */
export function FloorLabel({ children, style }: { children: string; style?: TextStyle }): ReactElement {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      selectable={false}
      className="font-extrabold uppercase text-muted"
      style={{ fontSize: 9.5, lineHeight: 12, letterSpacing: 1.5, ...style }}
    >
      {children}
    </Text>
  );
}
