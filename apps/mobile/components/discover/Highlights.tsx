import type { Listing } from '@banquette/core/discover/directory';
import type { Filters } from '@banquette/core/discover/filters';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FinderCard } from '@/components/finder/FinderCard';
import { RankingRail } from '@/components/social/RankingRail';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useColumnWidth } from '@/components/ui/useColumnWidth';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { useCityEvents, useFeaturedEvents } from '@/hooks/discover/useUpcomingEvents';
import { EventRail } from './EventRail';
import { FeaturedCard } from './FeaturedCard';
import { Rail } from './Rail';

interface HighlightsProps {
  browsed: BrowsedCity;
  night: string;
  filters: Filters;
  listings: Listing[];
}

/** What Discover shows above its venues, from the chosen night on. */
export function Highlights({ browsed, night, filters, listings }: HighlightsProps): ReactElement {
  const { tonight } = browsed;
  const featured = useFeaturedEvents(browsed, filters, night);
  const events = useCityEvents(browsed, { ...filters, date: night === tonight ? null : night }, listings);
  const heroWidth = Math.min(Math.max(useColumnWidth('grid') - 100, 268), 330);
  const failed = [featured, events].filter(({ error }) => error && error.reason !== 'offline');

  return (
    <>
      {featured.isLoading && <Skeleton className="h-[350px] rounded-hero" style={{ width: heroWidth }} />}
      {featured.items.length > 0 && (
        <Rail
          items={featured.items}
          cardWidth={heroWidth}
          renderCard={(event) => <FeaturedCard event={event} tonight={tonight} />}
          onEndReached={featured.loadMore}
        />
      )}
      {failed.length > 0 && (
        <Banner
          message="Events did not load."
          action={{ label: 'Try again', onPress: () => failed.forEach(({ refresh }) => refresh()) }}
        />
      )}
      <RankingRail city={browsed.city.slug} />
      <FinderCard date={night} />
      {events.items.length > 0 && (
        <Section
          title={night === tonight ? 'Coming up' : 'On tomorrow'}
          action={{ label: 'See all', onPress: () => router.push('/search?show=events') }}
        >
          <EventRail events={events.items} tonight={tonight} onEndReached={events.loadMore} />
        </Section>
      )}
    </>
  );
}
