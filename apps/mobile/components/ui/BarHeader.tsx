import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBack } from './useBack';

interface BarHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Where Back leads after a reload or from a link. */
  back?: Href;
  /** Replaces going back. */
  onBack?: () => unknown;
  right?: ReactNode;
}

/** The header of an inner screen. */
export function BarHeader({ title, subtitle, back = '/', onBack, right }: BarHeaderProps): ReactElement {
  const goBack = useBack(back);
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />
      <View className="flex-1 items-center">
        {!!title && (
          <Text role="heading" variant="bar" numberOfLines={1}>
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="detail" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{right}</View>
    </View>
  );
}
