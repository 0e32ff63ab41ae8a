import type { Review } from '@banquette/core/reviews/schema';
import { formatAge } from '@banquette/core/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReport } from '@/components/moderation/useReport';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';
import { Stars } from './Stars';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { id, userId, stars, text } = review;
  const viewerId = useUserId();
  const report = useReport();
  const name = review.authorName ?? 'A guest';
  return (
    <Card className="p-0">
      <Row
        label={name}
        hint={formatAge(review.createdAt, useNow())}
        leading={<Avatar name={name} size={40} />}
        onPress={userId ? () => router.push(`/person/${userId}`) : undefined}
        trailing={
          userId && userId === viewerId ? (
            <IconButton
              variant="plain"
              icon="create-outline"
              label="Edit this review"
              onPress={() => router.push(`/review/${id}`)}
            />
          ) : (
            <IconButton
              variant="plain"
              tone="muted"
              icon="flag-outline"
              label={`Report what ${name} wrote`}
              onPress={() => report({ kind: 'review', targetId: id })}
            />
          )
        }
      />
      <View className="gap-2 px-4 pb-4">
        <Stars value={stars} />
        {!!text && <Text>{text}</Text>}
      </View>
    </Card>
  );
}
