import type { Reservation } from '@banquette/core/booking/schema';
import type { ReactNode } from 'react';
import { isTicket, useBookings } from '@/hooks/booking/useBookings';
import { usePass } from '@/hooks/party/usePass';

function KeptPass({ reservation }: { reservation: Reservation }): null {
  usePass(reservation);
  return null;
}

/** Draws nothing. It keeps the device's copy of every code that may soon be needed at a door with no signal. */
export function OfflineBookings(): ReactNode {
  return useBookings('upcoming').items.map(
    (booking) => !isTicket(booking) && <KeptPass key={booking.id} reservation={booking} />,
  );
}
