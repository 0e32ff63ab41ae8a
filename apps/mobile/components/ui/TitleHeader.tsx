import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cx } from './cx';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SMALL_PHONE = 360;

interface TitleHeaderProps {
  title: string;
  eyebrow?: string;
  /** Makes the title a picker, which `titleLabel` names for a screen reader. */
  onTitlePress?: () => void;
  titleLabel?: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** The header of a top-level screen: an accent eyebrow over a large title. */
export function TitleHeader({
  title,
  eyebrow,
  onTitlePress,
  titleLabel = title,
  left,
  right,
}: TitleHeaderProps): ReactElement {
  const isCramped = useWindowDimensions().width < SMALL_PHONE && !!left && !!right;
  const heading = (
    <>
      {!!eyebrow && (
        <Text variant="eyebrow" numberOfLines={1}>
          {eyebrow}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className={cx('shrink', isCramped && 'text-[24px]')}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" tone="muted" />}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {left}
      <View className="flex-1">
        {onTitlePress ? (
          <Touchable label={titleLabel} onPress={onTitlePress} className="min-h-11 max-w-full self-start">
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </View>
      {!!right && <View className="flex-row items-center gap-2.5">{right}</View>}
    </View>
  );
}
