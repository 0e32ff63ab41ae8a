import { reasons } from '@banquette/core/contract';
import { formatDate } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { Floorplan } from '../Floorplan';
import { guestLook } from './looks';
import { TableList } from './TableList';

/** The tables, or why there are none to show. */
export function RoomView({ floor, asList }: { floor: BookingFloor; asList: boolean }): ReactElement {
  const { venue, dates, date, offSale, tables, offers, chosen, choose } = floor;

  if (offSale) {
    const next =
      offSale === 'venue-unavailable' ? undefined : (dates.find((each) => each > date) ?? dates.at(-1));
    return (
      <EmptyState
        icon="moon-outline"
        title={`No tables on ${formatDate(date)}`}
        message={reasons[offSale]}
        action={
          next
            ? { label: `See ${formatDate(next, 'long')}`, onPress: () => choose({ date: next }) }
            : undefined
        }
      />
    );
  }
  if (!floor.isReady) {
    return floor.error ? (
      <ErrorState error={floor.error} onRetry={floor.retry} />
    ) : (
      <Skeleton className="flex-1 rounded-card" />
    );
  }
  const [first] = offers;
  if (!first) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No tables on sale"
        message="This venue has none to book right now. Look again soon."
      />
    );
  }
  if (asList) return <TableList floor={floor} />;

  const byTable = new Map(offers.map((offer) => [offer.table, offer]));
  return (
    <Floorplan
      tables={tables}
      landmarks={venue.landmarks}
      lookOf={(table) => guestLook(byTable.get(table) ?? first, floor)}
      selectedId={chosen?.table.id}
      onPressTable={(table) => choose({ table: table === chosen?.table ? undefined : table.id })}
    />
  );
}
