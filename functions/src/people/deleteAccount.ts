import { refundOnCancel } from '@banquette/core/booking/refund';
import { statusAt } from '@banquette/core/booking/states';
import { sumOf } from '@banquette/core/shared/money';
import { roleId } from '@banquette/core/staff/roles';
import { getAuth } from 'firebase-admin/auth';
import { cancelAndRefund } from '../booking/deposit';
import { amendReservation, markCancelled } from '../booking/lifecycle';
import { accountOf, payments, reservations, roles, users, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import type { Handler } from '../kernel/feature';
import { forEachDoc } from '../kernel/pages';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { bookingsToCancel, venuesLeftWithoutAdmin } from './consequences';

type Deletion = Facts['accountDeleted'];

/**
 * One commit ends the account and records `accountDeleted`. Each feature then clears what it holds, and the
 * sweep repeats the fact until all of them have finished.
 */
export const deleteAccount: Handler<'deleteAccount'> = ({ removeReviews, expectedForfeitCents }, call) =>
  transact(call, async (work) => {
    const { userId } = call;
    if ((await venuesLeftWithoutAdmin(work, userId)).length > 0) refuse('sole-admin');
    const forfeitCents = sumOf(await bookingsToCancel(work, userId), (booking) => booking.forfeitCents);
    if (forfeitCents > (expectedForfeitCents ?? forfeitCents)) refuse('forfeit-changed');

    for (const { venueId } of await work.list(roles().where('userId', '==', userId))) {
      work.delete(roles().doc(roleId(venueId, userId)));
    }
    work.delete(users().doc(userId));
    work.delete(accountOf(userId));
    work.emit({ kind: 'accountDeleted', userId, removeReviews, deletedAt: work.now });
    return {};
  });

/** Judged at the moment of deletion, so a refund is not lost because the cleaning finished late. */
async function forgetHost(work: Work, reservationId: string, { userId, deletedAt }: Deletion): Promise<void> {
  let booking = await work.need(reservations().doc(reservationId));
  if (booking.hostId !== userId) return;

  if (booking.status === 'held') {
    booking = await markCancelled(work, booking, { cause: 'released' });
  } else if (statusAt(booking, deletedAt) === 'confirmed') {
    const [venue] = await work.peek(venues().doc(booking.venueId));
    const refundCents = refundOnCancel(booking, venue?.status === 'published', deletedAt);
    booking = await cancelAndRefund(work, booking, { cause: 'host', refundCents });
  }
  const partyIds = booking.partyIds.filter((id) => id !== userId);
  amendReservation(work, booking, { hostId: null, hostName: 'Former guest', note: '', partyIds });
}

async function forgetSignIn(userId: string): Promise<void> {
  await getAuth()
    .deleteUser(userId)
    .catch((error: { code: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
}

export async function forgetAccount(deletion: Deletion, context: Context): Promise<void> {
  const { userId } = deletion;
  await forEachDoc(reservations().where('hostId', '==', userId), (doc) =>
    transact(context, (work) => forgetHost(work, doc.id, deletion)),
  );
  await forEachDoc(payments().where('userId', '==', userId), (doc) => doc.ref.update({ userId: null }));
  await forgetSignIn(userId);
}
