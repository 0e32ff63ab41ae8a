import type { Reservation } from '../booking/schema';
import type { Guest } from './schema';

type Shared = Pick<Reservation, 'chipIn' | 'depositHeldCents' | 'partySize'>;

/** One friend's part of the deposit. It is rounded down, so the host keeps the odd cents. */
export function shareOf({ chipIn, depositHeldCents, partySize }: Shared): number {
  return chipIn?.shareCents ?? Math.floor(depositHeldCents / partySize);
}

export function canShareDeposit(reservation: Shared): boolean {
  return reservation.partySize > 1 && shareOf(reservation) > 0;
}

/** What each friend is asked for, or null when the host has not asked. */
export function shareAsked(reservation: Shared): number | null {
  return reservation.chipIn && canShareDeposit(reservation) ? shareOf(reservation) : null;
}

/** What a friend has yet to pay, or null when they owe nothing. */
export function shareOwedBy(reservation: Reservation, guest: Guest | undefined): number | null {
  const owes = guest?.rsvp === 'joined' && guest.paidCents === 0;
  return owes && reservation.hostId && reservation.status !== 'cancelled' ? shareAsked(reservation) : null;
}
