import type { Reservation } from '@banquette/core/booking/schema';
import type { Wording } from '@banquette/core/notifications/wording';
import { isPartyOpen, NO_INVITE } from '@banquette/core/party/invite';
import { leftWording, removedWording } from '@banquette/core/party/wording';
import type { User } from '@banquette/core/people/schema';
import { getFirestore } from 'firebase-admin/firestore';
import { guests, reservations } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { forEachDoc } from '../kernel/pages';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { notify } from '../notifications/notify';
import { recordRsvp, unseat } from './seats';
import { invites, partyHostedBy } from './store';

/** Call it only with a change that is being written: the notice commits with it, and so goes out once. */
export async function tellHost(
  work: Work,
  { hostId }: Reservation,
  wording: Wording,
  aboutUserId?: string,
): Promise<void> {
  if (hostId) await notify(work, [hostId], { ...wording, key: randomId(), aboutUserId });
}

export async function leave(work: Work, reservation: Reservation, friend: User): Promise<void> {
  if (reservation.hostId === friend.id) refuse('host-cannot-leave');
  if (!isPartyOpen(reservation, work.now)) refuse('wrong-status', { status: reservation.status });
  await recordRsvp(work, reservation, friend, 'declined');
  await tellHost(work, reservation, leftWording(reservation, friend.displayName), friend.id);
}

async function remove(work: Work, reservation: Reservation, userId: string): Promise<void> {
  const guestRef = guests(reservation.id).doc(userId);
  const inviteRef = invites().doc(reservation.id);
  const [guest, invite = NO_INVITE] = await work.peek(guestRef, inviteRef);
  if (invite.removedIds.includes(userId)) return;
  if (!guest) return refuse('not-found');
  if (guest.paidCents > 0) refuse('guest-has-paid');

  work.delete(guestRef);
  work.set(inviteRef, { ...invite, removedIds: [...invite.removedIds, userId] });
  await unseat(work, reservation, userId);
  if (guest.rsvp === 'joined')
    await notify(work, [userId], { ...removedWording(reservation), key: randomId() });
}

export const removeGuest: Handler<'removeGuest'> = ({ reservationId, userId }, call) =>
  transact(call, async (work) => {
    if (userId !== call.userId) {
      await remove(work, await partyHostedBy(work, reservationId, call.userId), userId);
      return {};
    }
    const [reservation, guest] = await work.peek(
      reservations().doc(reservationId),
      guests(reservationId).doc(userId),
    );
    if (reservation?.partyIds.includes(userId)) await leave(work, reservation, call.user);
    else if (!guest) refuse('not-found');
    return {};
  });

/** Takes a deleted account off every guest list. */
export function forgetGuest({ userId }: Facts['accountDeleted'], context: Context): Promise<void> {
  return forEachDoc(getFirestore().collectionGroup('guests').where('userId', '==', userId), (guest) =>
    transact(context, async (work) => {
      const [reservation] = await work.peek(reservations().doc(guest.get('reservationId')));
      work.delete(guest.ref);
      if (!reservation?.partyIds.includes(userId)) return;
      await unseat(work, reservation, userId);
      if (isPartyOpen(reservation, work.now))
        await tellHost(work, reservation, leftWording(reservation, 'A friend'));
    }),
  );
}
