import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PanelHeading {
  title: string;
  eyebrow?: string;
  right?: ReactNode;
  onClose: () => void;
}

/** The top of a sheet, a dialog or an inspector. */
export function PanelHeader({
  title,
  eyebrow,
  right,
  onClose,
  className,
}: PanelHeading & { className?: string }): ReactElement {
  return (
    <View className={cx('flex-row items-center gap-2 px-5 pb-4', className)}>
      <View className="flex-1">
        {!!eyebrow && <Text variant="eyebrow">{eyebrow}</Text>}
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
          {title}
        </Text>
      </View>
      {right}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}
