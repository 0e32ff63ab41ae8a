import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { cx } from './cx';
import { Touchable } from './Touchable';

type CardProps = {
  children?: ReactNode;
  /** For a card on a sheet or on another card. */
  glass?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ glass, className, onPress, label, ...rest }: CardProps): ReactElement {
  const classes = cx('card', glass && 'bg-glass', className);
  if (!onPress) return <View className={classes} {...rest} />;
  return <Touchable label={label} onPress={() => onPress()} className={classes} {...rest} />;
}
