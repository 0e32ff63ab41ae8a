import { formatMoney } from '@banquette/core/shared/money';
import type { Venue } from '@banquette/core/venues/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { VenueReviews } from '@/components/reviews/VenueReviews';
import { BookmarkButton } from '@/components/social/BookmarkButton';
import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { PhotoScreen } from '@/components/ui/PhotoScreen';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useVenue } from '@/hooks/venues/useVenue';
import { VenueDetails } from './VenueDetails';
import { VenueHero } from './VenueHero';

const SHORTEST_HERO = 280;

function BookBar({ venue }: { venue: Venue }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
      {venue.lowestMinimumCents !== null && (
        <View>
          <Text variant="caption">Minimum from</Text>
          <Text variant="heading" tabular>
            {formatMoney(venue.lowestMinimumCents, venue.currency)}
          </Text>
        </View>
      )}
      <Button label="Book a table" onPress={() => router.push(`/book/${venue.id}`)} className="grow" />
    </View>
  );
}

export function VenueScreen({ venueId }: { venueId: string }): ReactElement {
  const { data: venue, error, retry } = useVenue(venueId);
  const heroHeight = Math.max(useWindowDimensions().height / 2, SHORTEST_HERO);

  if (error || venue === null) {
    return (
      <Screen header={<BarHeader title="Venue" />}>
        {error && error.reason !== 'forbidden' ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <EmptyState
            icon="moon-outline"
            title="This venue is not listed"
            message="It may have closed, or the link may be wrong."
            action={{ label: 'Discover others', onPress: () => router.dismissTo('/') }}
          />
        )}
      </Screen>
    );
  }
  if (!venue) {
    return (
      <PhotoScreen
        title=""
        back="/"
        hero={<Skeleton className="rounded-none" style={{ height: heroHeight }} />}
      >
        <SkeletonRows count={3} />
      </PhotoScreen>
    );
  }

  const published = venue.status === 'published';
  return (
    <PhotoScreen
      title={venue.name}
      back="/"
      hero={<VenueHero venue={venue} height={heroHeight} />}
      right={published && <BookmarkButton venueId={venue.id} />}
      footer={published && <BookBar venue={venue} />}
    >
      {!published && (
        <Banner
          tone="info"
          title="Preview"
          message="Guests cannot see or book this venue while it is not published."
        />
      )}
      <VenueDetails venue={venue} />
      <VenueReviews venue={venue} />
    </PhotoScreen>
  );
}
