import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/lib/design/tokens';

interface ResultFaceProps {
  photo: string | null;
  title: string;
  aside?: string | null;
  detail: string;
  highlight: string;
  tone: Tone | undefined;
}

/** A thumbnail and three lines: how a venue or an event looks in a list, or on the map. */
export function ResultFace({ photo, title, aside, detail, highlight, tone }: ResultFaceProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <Photo uri={photo} className="h-20 w-20 rounded-input" />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          {!!aside && <Text variant="detail">{aside}</Text>}
        </View>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
        <Text variant="detail" tone={tone} className="min-h-[18px]">
          {highlight}
        </Text>
      </View>
    </View>
  );
}
