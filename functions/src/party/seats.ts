// The one place where people join and leave, so that the party, the guest list and the codes stay in step.
import type { Reservation } from '@banquette/core/booking/schema';
import { passId, type Guest } from '@banquette/core/party/schema';
import type { User } from '@banquette/core/people/schema';
import { amendReservation } from '../booking/lifecycle';
import { guests, passes } from '../kernel/collections';
import { issueCode, voidCode } from '../kernel/doorCodes';
import type { Work } from '../kernel/work';

declare module '../kernel/facts' {
  interface Facts {
    guestLeft: { reservationId: string };
  }
}

function seat(work: Work, reservation: Reservation, userId: string): Reservation {
  const { id: reservationId, venueId, date, partyIds } = reservation;
  const id = passId(reservationId, userId);
  const code = issueCode(work, venueId, { kind: 'pass', id });
  work.set(passes().doc(id), { id, reservationId, venueId, date, userId, code });
  return amendReservation(work, reservation, { partyIds: [...partyIds, userId] });
}

/** Frees a friend's seat. They could read the booking's own code too, so it goes with their pass. */
export async function unseat(work: Work, reservation: Reservation, userId: string): Promise<Reservation> {
  const { id, venueId, partyIds } = reservation;
  // Written even when nothing changes, so that a join at the same moment makes this run again.
  if (!partyIds.includes(userId)) return amendReservation(work, reservation, { partyIds });

  const ref = passes().doc(passId(id, userId));
  const [pass] = await work.peek(ref);
  if (pass) voidCode(work, venueId, pass.code);
  work.delete(ref);
  voidCode(work, venueId, reservation.checkinCode);
  work.emit({ kind: 'guestLeft', reservationId: id });
  return amendReservation(work, reservation, {
    partyIds: partyIds.filter((other) => other !== userId),
    checkinCode: issueCode(work, venueId, { kind: 'reservation', id }),
  });
}

/** Only a friend who has joined has a seat. What they paid, and that they came in, outlast their answer. */
export async function recordRsvp(
  work: Work,
  reservation: Reservation,
  { id: userId, displayName: name }: User,
  rsvp: Guest['rsvp'],
): Promise<Reservation> {
  const ref = guests(reservation.id).doc(userId);
  const [before] = await work.peek(ref);
  const fresh = { reservationId: reservation.id, userId, paidCents: 0, arrivedAt: null, createdAt: work.now };
  work.set(ref, { ...fresh, ...before, name, rsvp });
  return rsvp === 'joined' ? seat(work, reservation, userId) : unseat(work, reservation, userId);
}
