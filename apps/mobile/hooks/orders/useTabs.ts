import type { Reservation } from '@banquette/core/booking/schema';
import { inReadingOrder } from '@banquette/core/floorplan/plan';
import { hasTab } from '@banquette/core/orders/tab';
import { useMemo } from 'react';
import { useBookingsOn } from '@/hooks/door/useDoorList';
import type { Live } from '@/hooks/shared/useLive';

/** A night's seated parties, by zone and table. */
export function useTabs(venueId: string, date: string): Live<Reservation[]> {
  const bookings = useBookingsOn(venueId, date);
  const data = useMemo(
    () =>
      bookings.data &&
      inReadingOrder(bookings.data.filter(hasTab).map((tab) => ({ ...tab, name: tab.tableName }))),
    [bookings.data],
  );
  return { ...bookings, data };
}
