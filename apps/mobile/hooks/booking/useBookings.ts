import { reservationSchema, type Reservation } from '@banquette/core/booking/schema';
import { isLiveHold } from '@banquette/core/booking/states';
import { ticketSchema, type Ticket } from '@banquette/core/tickets/schema';
import { limit, query, type Query } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import type { ZodType } from 'zod';
import { useLiveQuery, useSaveDocCopy, type Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';
import type { Paged } from '@/hooks/shared/usePagedQuery';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { reservationDoc, reservationsOf, ticketDoc, ticketsOf, type BookingsTab } from '@/lib/api/booking';

const PAGE_SIZE = 20;

export type Booking = Reservation | Ticket;

export function isTicket(booking: Booking): booking is Ticket {
  return 'event' in booking;
}

/** The field by which each of the two queries is ordered, so that they merge into one order. */
function timeOf(booking: Booking): number {
  return isTicket(booking) ? booking.event.endsAt : booking.arriveAt;
}

/** The first `count` rows, live. The device keeps the first page, and the rows stay while more are loading. */
function useFirstRows<Row>(
  name: string,
  rows: Query<Row> | null,
  count: number,
  schema: ZodType<Row>,
): Live<Row[]> {
  const copy = count === PAGE_SIZE ? schema : undefined;
  const live = useLiveQuery(['bookings', name, count], rows && query(rows, limit(count)), { copy });
  const [shown, setShown] = useState(live.data);
  if (live.data && live.data !== shown) setShown(live.data);
  return count === PAGE_SIZE ? live : { ...live, data: shown };
}

/** A person's tables and tickets as one list. Each is saved as it loads, so that it opens offline. */
export function useBookings(
  tab: BookingsTab,
): Paged<Booking> & Pick<Live<unknown>, 'reconnecting' | 'savedAt'> {
  const db = useDb();
  const userId = useUserId();
  const now = useNow();
  const saveCopy = useSaveDocCopy();
  const [count, setCount] = useState(PAGE_SIZE);

  const tableRows = userId ? reservationsOf(db, userId, tab) : null;
  const ticketRows = userId ? ticketsOf(db, userId, tab, now) : null;
  const tables = useFirstRows(`${tab} tables`, tableRows, count, reservationSchema);
  const tickets = useFirstRows(`${tab} tickets`, ticketRows, count, ticketSchema);

  useEffect(() => {
    if (tables.isLive)
      tables.data?.forEach((reservation) => saveCopy(reservationDoc(db, reservation.id), reservation));
  }, [db, saveCopy, tables.data, tables.isLive]);
  useEffect(() => {
    if (tickets.isLive) tickets.data?.forEach((ticket) => saveCopy(ticketDoc(db, ticket.id), ticket));
  }, [db, saveCopy, tickets.data, tickets.isLive]);

  function belongs(booking: Booking): boolean {
    if (booking.status === 'held') return isLiveHold(booking, now);
    return tab === 'past' || !isTicket(booking) || booking.event.endsAt > now;
  }

  const direction = tab === 'upcoming' ? 1 : -1;
  const loaded = [...(tables.data ?? []), ...(tickets.data ?? [])];
  const loading = tables.isLoading || tickets.isLoading;
  return {
    items: loaded
      .sort((a, b) => direction * (timeOf(a) - timeOf(b)))
      .slice(0, count)
      .filter(belongs),
    isLoading: loading && count === PAGE_SIZE,
    isLoadingMore: loading && count > PAGE_SIZE,
    error: tables.error ?? tickets.error,
    hasMore: loaded.length >= count,
    loadMore: () => setCount(count + PAGE_SIZE),
    refresh: () => [tables, tickets].forEach((list) => list.retry()),
    isRefreshing: false,
    reconnecting: tables.reconnecting,
    savedAt: tables.savedAt,
  };
}
