import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { cx } from '@/components/ui/cx';
import { Tag, type TagTone } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/components/ui/useLargeText';

interface DoorRowProps {
  time: string;
  name: string;
  tag: { label: string; tone: TagTone };
  summary: string;
  selected: boolean;
  onPress: () => void;
  /** Given while the party can be let in. */
  checkIn: { onPress: () => void; loading: boolean } | null;
  /** Shown where there is no button. */
  children?: ReactNode;
}

/** One line of the timeline. */
export function DoorRow({
  time,
  name,
  tag,
  summary,
  selected,
  onPress,
  checkIn,
  children,
}: DoorRowProps): ReactElement {
  const stacked = useLargeText();
  return (
    <View
      className={cx(
        'pr-3 wide:pr-4',
        stacked ? 'items-end pb-3' : 'flex-row items-center gap-2',
        selected && 'bg-selected',
      )}
    >
      <Touchable
        label={`${name}, ${tag.label}, ${time}, ${summary}`}
        onPress={onPress}
        className={cx(
          'min-h-[76px] flex-row items-center gap-2.5 py-3 pl-3 wide:gap-3 wide:pl-4',
          stacked ? 'self-stretch' : 'flex-1',
        )}
      >
        <Text variant="detail" tabular className="min-w-10">
          {time}
        </Text>
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <Text variant="strong" numberOfLines={1} className="max-w-full">
              {name}
            </Text>
            <Tag {...tag} />
          </View>
          <Text variant="caption" numberOfLines={2}>
            {summary}
          </Text>
        </View>
      </Touchable>
      {checkIn ? (
        <Button
          label="Check in"
          accessibilityLabel={`Check in ${name}`}
          variant="secondary"
          size="small"
          {...checkIn}
        />
      ) : (
        children
      )}
    </View>
  );
}
