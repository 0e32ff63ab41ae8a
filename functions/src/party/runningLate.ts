import { lateChoices, pendingLateTime } from '@banquette/core/party/changes';
import { lateDeclinedWording, newArrivalWording } from '@banquette/core/party/wording';
import { amendReservation } from '../booking/lifecycle';
import { reservations } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { notify } from '../notifications/notify';
import { tellHost } from './leaving';
import { limitNews, partyHostedBy } from './store';

export const reportLate: Handler<'reportLate'> = ({ reservationId, arriveTime }, call) =>
  transact(call, async (work) => {
    const reservation = await partyHostedBy(work, reservationId, call.userId);
    if (reservation.status !== 'confirmed') refuse('wrong-status', { status: reservation.status });
    const { at: arriveAt } =
      lateChoices(reservation, work.now).find(({ time }) => time === arriveTime) ??
      refuse('arrival-unavailable');
    await limitNews(work, call.userId);
    amendReservation(work, reservation, { runningLate: { arriveAt, state: 'asked' } });
    return {};
  });

/** Accepting moves the arrival, and the no-show deadline with it. The refund deadline stays. */
export const answerLate: Handler<'answerLate'> = ({ reservationId, arriveAt, accept }, call) =>
  transact(call, async (work) => {
    const [before = refuse('not-found')] = await work.peek(reservations().doc(reservationId));
    const runningLate = { arriveAt, state: accept ? 'accepted' : 'declined' } as const;
    if (before.runningLate?.arriveAt === arriveAt && before.runningLate.state === runningLate.state)
      return {};
    if (pendingLateTime(before, work.now) !== arriveAt) refuse('late-request-changed');

    const after = amendReservation(work, before, { runningLate, ...(accept && { arriveAt }) });
    if (accept) await notify(work, after.partyIds, { ...newArrivalWording(after), key: randomId() });
    else await tellHost(work, after, lateDeclinedWording(after));
    return {};
  });
