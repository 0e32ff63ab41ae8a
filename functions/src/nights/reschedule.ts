import type { Reservation } from '@banquette/core/booking/schema';
import { nightOf, type Schedule } from '@banquette/core/nights/night';
import { isShutOut } from '@banquette/core/nights/special';
import { amendReservation } from '../booking/lifecycle';
import { displace } from '../floorplan/bookings';
import type { Work } from '../kernel/work';

/** Bookings take their night's new hours. Those that fall outside them need the manager's consent to a refund. */
export async function reschedule(
  work: Work,
  bookings: Reservation[],
  schedule: Schedule,
  consent: Parameters<typeof displace>[2],
): Promise<void> {
  const shutOut = bookings.filter((booking) => isShutOut(booking, nightOf(schedule, booking.date)));
  await displace(work, shutOut, consent);
  for (const booking of bookings) {
    const night = nightOf(schedule, booking.date);
    if (!night || shutOut.includes(booking)) continue;
    // Otherwise a seated party would be completed, and its table resold, at the old closing time.
    amendReservation(work, booking, { opensAt: night.opensAt, closesAt: night.closesAt });
  }
}
