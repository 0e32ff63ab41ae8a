import type { Reservation } from '@banquette/core/booking/schema';
import { isPartyOpen } from '@banquette/core/party/invite';
import type { Invite } from '@banquette/core/party/schema';
import { HOUR } from '@banquette/core/shared/dates';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection, reservations } from '../kernel/collections';
import { limitRate } from '../kernel/rateLimit';
import { refuse } from '../kernel/refuse';
import type { Work } from '../kernel/work';

export const invites = (): CollectionReference<Invite> => collection('invites');

/** A booking that its host can still arrange. It takes no lock, since friends answer at the same moment. */
export async function partyHostedBy(work: Work, reservationId: string, userId: string): Promise<Reservation> {
  const [reservation = refuse('not-found')] = await work.peek(reservations().doc(reservationId));
  if (reservation.hostId !== userId) refuse('not-host');
  if (!isPartyOpen(reservation, work.now)) refuse('wrong-status', { status: reservation.status });
  return reservation;
}

/** Counts an invite, an answer or a change, each of which puts a message in someone else's inbox. */
export function limitNews(work: Work, userId: string): Promise<void> {
  return limitRate(work, 'party', userId, { max: 200, perMs: HOUR });
}
