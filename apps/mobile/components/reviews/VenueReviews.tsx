import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { useReport } from '@/components/moderation/useReport';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLastVisit, useVenueReviews } from '@/hooks/reviews/useReviews';
import { useIsBlocked } from '@/hooks/social/useBlocks';
import { RatingSpread } from './RatingSpread';
import { ReviewCard } from './ReviewCard';
import { ReviewPrompt } from './ReviewPrompt';

export function VenueReviews({ venue }: { venue: Venue }): ReactElement {
  const reviews = useVenueReviews(venue);
  const visit = useLastVisit(venue.id);
  const isBlocked = useIsBlocked();
  const report = useReport();

  return (
    <Section title="Reviews">
      {venue.ratingCount > 0 ? (
        <RatingSpread venue={venue} />
      ) : (
        <Text tone="muted">None yet. Only guests who have had a table here can leave one.</Text>
      )}
      {visit && <ReviewPrompt reservation={visit} />}
      {reviews.isLoading && <SkeletonRows count={2} />}
      {reviews.items
        .filter((review) => !isBlocked(review.userId))
        .map((review) => (
          <ReviewCard key={review.id} review={review} />
        ))}
      {reviews.error && (
        <Banner message={reviews.error.message} action={{ label: 'Try again', onPress: reviews.refresh }} />
      )}
      {reviews.hasMore && (
        <Button
          variant="secondary"
          size="small"
          label="Show more"
          loading={reviews.isLoadingMore}
          onPress={reviews.loadMore}
        />
      )}
      {venue.status === 'published' && (
        <Button
          variant="ghost"
          size="small"
          icon="flag-outline"
          label="Report this venue"
          onPress={() => void report({ kind: 'venue', targetId: venue.id })}
        />
      )}
    </Section>
  );
}
