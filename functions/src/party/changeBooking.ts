import type { Reservation } from '@banquette/core/booking/schema';
import {
  arrivalChoices,
  canChangeArrival,
  refundUntilAfterMove,
  smallestParty,
} from '@banquette/core/party/changes';
import { friendIdsOf } from '@banquette/core/party/invite';
import { canShareDeposit } from '@banquette/core/party/shares';
import { chipInWording, newArrivalWording } from '@banquette/core/party/wording';
import { amendReservation } from '../booking/lifecycle';
import { tables } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { notify } from '../notifications/notify';
import { limitNews, partyHostedBy } from './store';

async function resize(work: Work, reservation: Reservation, partySize: number): Promise<Reservation> {
  if (partySize === reservation.partySize) return reservation;
  if (partySize < smallestParty(reservation)) refuse('party-too-small');
  const table = await work.need(tables(reservation.venueId).doc(reservation.tableId));
  if (partySize > table.capacity) refuse('party-too-large');
  return amendReservation(work, reservation, { partySize });
}

async function moveArrival(work: Work, before: Reservation, time: string): Promise<Reservation> {
  if (!canChangeArrival(before, work.now)) refuse('night-has-opened');
  const { at: arriveAt } =
    arrivalChoices(before, work.now).find((choice) => choice.time === time) ?? refuse('arrival-unavailable');
  if (arriveAt === before.arriveAt) return before;

  const refundUntil = refundUntilAfterMove(before, arriveAt, work.now);
  const after = amendReservation(work, before, { arriveAt, refundUntil, runningLate: null });
  await notify(work, friendIdsOf(after), { ...newArrivalWording(after), key: randomId() });
  return after;
}

async function askForShares(work: Work, before: Reservation, ask: boolean): Promise<Reservation> {
  if (ask === (before.chipIn !== null)) return before;
  if (before.sharePaymentIds.length > 0) refuse('share-already-paid');
  if (ask && !canShareDeposit(before)) refuse('nothing-to-share');

  const after = amendReservation(work, before, { chipIn: ask ? { shareCents: null } : null });
  if (ask) await notify(work, friendIdsOf(after), { ...chipInWording(after), key: `share:${after.id}` });
  return after;
}

export const changeBooking: Handler<'changeBooking'> = (
  { reservationId, partySize, arriveTime, chipIn },
  call,
) =>
  transact(call, async (work) => {
    let reservation = await partyHostedBy(work, reservationId, call.userId);
    await limitNews(work, call.userId);
    if (partySize !== undefined) reservation = await resize(work, reservation, partySize);
    if (arriveTime !== undefined) reservation = await moveArrival(work, reservation, arriveTime);
    if (chipIn !== undefined) await askForShares(work, reservation, chipIn);
    return {};
  });
