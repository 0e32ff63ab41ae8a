import { useState, type ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TitleHeader } from '@/components/ui/TitleHeader';
import type { Option } from '@/components/ui/types';
import { useWide } from '@/components/ui/useWide';
import { useSignIn } from '@/hooks/shared/useSignIn';
import type { BookingsTab } from '@/lib/api/booking';
import { BookingList } from './BookingList';

const TABS: Option<BookingsTab>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function BookingsScreen(): ReactElement {
  const [tab, setTab] = useState<BookingsTab>('upcoming');
  const signIn = useSignIn();
  const wide = useWide();
  const forVisitors = (
    <EmptyState
      icon="ticket-outline"
      title="Your tables and tickets live here"
      message="Sign in to see them, with the codes for the door."
      action={{ label: 'Sign in', onPress: signIn }}
    />
  );

  return (
    <Screen
      scroll={false}
      width={wide ? 'grid' : 'column'}
      header={<TitleHeader eyebrow="Tables and tickets" title="Bookings" />}
    >
      <RequireSignIn fallback={forVisitors}>
        <Segments label="Bookings" options={TABS} value={tab} onChange={setTab} className="wide:w-80" />
        <BookingList key={tab} tab={tab} columns={wide ? 2 : 1} />
      </RequireSignIn>
    </Screen>
  );
}
