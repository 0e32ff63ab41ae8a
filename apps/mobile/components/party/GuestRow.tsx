import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StatusTag } from '@/components/booking/wording';
import { Avatar } from '@/components/ui/Avatar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUserId } from '@/hooks/shared/useSession';

const ROW = 'min-h-[52px] flex-row items-center gap-3 py-1.5';

interface GuestRowProps {
  userId: string | null;
  name: string;
  detail?: string;
  tag: StatusTag;
  onPress?: () => void;
}

export function GuestRow({ userId, name, detail, tag, onPress }: GuestRowProps): ReactElement {
  const shownName = useUserId() === userId ? 'You' : name;
  const label = [shownName, tag.label, detail].filter(Boolean).join(', ');
  const content = (
    <>
      <Avatar name={name} size={38} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {shownName}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
      <Tag {...tag} />
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} className={ROW}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} className={ROW}>
      {content}
    </View>
  );
}
