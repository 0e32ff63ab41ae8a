import { NO_INVITE, withLink } from '@banquette/core/party/invite';
import { invitedWording } from '@banquette/core/party/wording';
import { pairId } from '@banquette/core/social/schema';
import { users } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { notify } from '../notifications/notify';
import { follows } from '../social/store';
import { recordRsvp } from './seats';
import { invites, limitNews, partyHostedBy } from './store';

export const createInvite: Handler<'createInvite'> = ({ reservationId }, call) =>
  transact(call, async (work) => {
    await partyHostedBy(work, reservationId, call.userId);
    const ref = invites().doc(reservationId);
    const [before = NO_INVITE] = await work.peek(ref);
    const invite = withLink(before, randomId());
    if (!before.token) work.set(ref, invite);
    return { inviteToken: invite.token };
  });

export const revokeInvite: Handler<'revokeInvite'> = ({ reservationId }, call) =>
  transact(call, async (work) => {
    await partyHostedBy(work, reservationId, call.userId);
    const ref = invites().doc(reservationId);
    const [invite] = await work.peek(ref);
    if (invite?.token) work.update(ref, { token: null });
    return {};
  });

export const inviteGuest: Handler<'inviteGuest'> = ({ reservationId, userId }, call) =>
  transact(call, async (work) => {
    const reservation = await partyHostedBy(work, reservationId, call.userId);
    const ref = invites().doc(reservationId);
    const [before = NO_INVITE, follow, friend] = await work.peek(
      ref,
      follows().doc(pairId(call.userId, userId)),
      users().doc(userId),
    );
    if (!follow || !friend) return refuse('not-following');
    if (reservation.partyIds.includes(userId)) return {};
    await limitNews(work, call.userId);

    // Inviting someone by name takes back an earlier removal.
    const removedIds = before.removedIds.filter((id) => id !== userId);
    const invite = withLink({ ...before, removedIds }, randomId());
    work.set(ref, invite);
    await recordRsvp(work, reservation, friend, 'invited');
    await notify(work, [userId], {
      ...invitedWording(reservation, invite.token),
      key: invite.token,
      aboutUserId: call.userId,
    });
    return {};
  });
