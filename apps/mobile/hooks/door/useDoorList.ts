import { reservationSchema, type Reservation } from '@banquette/core/booking/schema';
import type { DoorList } from '@banquette/core/door/tonight';
import { passSchema } from '@banquette/core/party/schema';
import { ticketSchema } from '@banquette/core/tickets/schema';
import { useMemo } from 'react';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { bookingsOn, cancellationsOn, passesOn, ticketsOn } from '@/lib/api/door';

/** A night's confirmed, seated, completed and no-show bookings. */
export function useBookingsOn(venueId: string, date: string): Live<Reservation[]> {
  const rows = bookingsOn(useDb(), venueId, date);
  return useLiveQuery(['bookingsOn', venueId, date], rows, { copy: reservationSchema });
}

/** Everyone whom the door expects, live, with a copy that stays readable offline. */
export function useDoorList(venueId: string, date: string): Live<DoorList> {
  const night = [useDb(), venueId, date] as const;
  const standing = useBookingsOn(venueId, date);
  const { data: cancelled } = useLiveQuery(['cancellationsOn', venueId, date], cancellationsOn(...night), {
    copy: reservationSchema,
  });
  const { data: tickets } = useLiveQuery(['ticketsOn', venueId, date], ticketsOn(...night), {
    copy: ticketSchema,
  });
  const { data: passes } = useLiveQuery(['passesOn', venueId, date], passesOn(...night), {
    copy: passSchema,
  });

  const data = useMemo(() => {
    if (!standing.data) return undefined;
    // For a moment, a booking that was just cancelled is in both lists.
    const byId = new Map([...standing.data, ...(cancelled ?? [])].map((booking) => [booking.id, booking]));
    return { bookings: [...byId.values()], tickets: tickets ?? [], passes: passes ?? [] };
  }, [standing.data, cancelled, tickets, passes]);
  return { ...standing, data };
}
