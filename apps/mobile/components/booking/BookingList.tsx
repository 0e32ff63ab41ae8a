import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { MyWaitlists } from '@/components/waitlist/MyWaitlists';
import { useBookings } from '@/hooks/booking/useBookings';
import type { BookingsTab } from '@/lib/api/booking';
import { PastBookingRow } from './PastBookingRow';
import { SavedCopyNote } from './SavedCopyNote';
import { UpcomingCard } from './UpcomingCard';

const EMPTY = {
  upcoming: {
    title: 'Nothing booked yet',
    message: 'Book a table or buy tickets, and they wait for you here.',
  },
  past: { title: 'No past nights', message: 'Nights that are over or cancelled are kept here.' },
};

export function BookingList({ tab, columns }: { tab: BookingsTab; columns: number }): ReactElement {
  const bookings = useBookings(tab);
  const Item = tab === 'upcoming' ? UpcomingCard : PastBookingRow;
  const block = tab === 'upcoming' ? 'h-52 rounded-card' : 'h-24 rounded-card';

  return (
    <PagedList
      tab
      query={bookings}
      columns={columns}
      header={
        // The list leaves a gap under its header, also when nothing in it is showing.
        <View className="-mb-3">
          <SavedCopyNote query={bookings} className="mb-3" />
          {tab === 'upcoming' && <MyWaitlists className="mb-5" />}
        </View>
      }
      renderItem={(booking) => <Item booking={booking} />}
      skeleton={
        <View accessible role="progressbar" aria-label="Loading" className="gap-3">
          <Skeleton className={block} />
          <Skeleton className={block} />
        </View>
      }
      empty={
        <EmptyState
          icon="ticket-outline"
          {...EMPTY[tab]}
          action={{ label: 'Find a night out', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
