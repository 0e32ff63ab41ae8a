import type { Reservation } from '@banquette/core/booking/schema';
import {
  cleanToken,
  INVITE_REFUSALS,
  inviteState,
  previewOf,
  type InviteState,
} from '@banquette/core/party/invite';
import type { Guest } from '@banquette/core/party/schema';
import { answeredWording } from '@banquette/core/party/wording';
import { guests, reservations } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { leave, tellHost } from './leaving';
import { recordRsvp } from './seats';
import { invites, limitNews } from './store';

interface OpenedLink {
  reservation: Reservation;
  state: InviteState;
  rsvp: Guest['rsvp'] | null;
}

async function openLink(work: Work, pasted: string, userId: string | null): Promise<OpenedLink> {
  const token = cleanToken(pasted);
  const { docs } = await invites().where('tokens', 'array-contains', token).select().limit(1).get();
  const { id } = docs[0] ?? refuse('invite-unknown');
  const [reservation, invite, guest] = await work.peek(
    reservations().doc(id),
    invites().doc(id),
    ...(userId ? [guests(id).doc(userId)] : []),
  );
  if (!reservation || !invite) return refuse('invite-unknown');
  const rsvp = guest?.rsvp ?? null;
  return { reservation, rsvp, state: inviteState(reservation, invite, { token, userId, rsvp }, work.now) };
}

export const getInvite: Handler<'getInvite'> = ({ inviteToken }, call) =>
  transact(call, async (work) => {
    const { reservation, state } = await openLink(work, inviteToken, call.userId);
    return { state, booking: state === 'revoked' || state === 'removed' ? null : previewOf(reservation) };
  });

export const answerInvite: Handler<'answerInvite'> = ({ inviteToken, rsvp }, call) =>
  transact(call, async (work) => {
    const { reservation, state, rsvp: before } = await openLink(work, inviteToken, call.userId);
    const done = { reservationId: reservation.id };

    if (state === 'going') {
      if (rsvp === 'declined') await leave(work, reservation, call.user);
      return done;
    }
    // A full table can still be declined.
    const problem = state === 'full' && rsvp === 'declined' ? undefined : INVITE_REFUSALS[state];
    if (problem) refuse(problem);
    if (rsvp === before) return done;

    await limitNews(work, call.userId);
    const after = await recordRsvp(work, reservation, call.user, rsvp);
    await tellHost(
      work,
      after,
      answeredWording(after, call.user.displayName, rsvp === 'joined'),
      call.userId,
    );
    return done;
  });
