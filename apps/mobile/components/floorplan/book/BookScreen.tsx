import type { ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useVenue } from '@/hooks/venues/useVenue';
import { BookRoom } from './BookRoom';

const SKELETON = (
  <>
    <Skeleton className="h-11 rounded-pill" />
    <Skeleton className="flex-1 rounded-card" />
  </>
);

export function BookScreen({ venueId }: { venueId: string }): ReactElement {
  const venue = useVenue(venueId);
  if (venue.data) return <BookRoom key={venueId} venue={venue.data} />;
  return (
    <Screen scroll={false} width="grid" header={<BarHeader title="Book a table" />} className="gap-3 pb-5">
      <QueryView query={venue} skeleton={SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
