import { describeSettlement, tabOf } from '@banquette/core/orders/tab';
import { amendReservation } from '../booking/lifecycle';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { auditTab } from './auditTab';
import { peekTab } from './peekTab';

export const settleTab: Handler<'settleTab'> = (input, call) => {
  const id = requestedId(call.userId, input.requestId);
  return transact(call, async (work) => {
    const reservation = await peekTab(work, input.reservationId);
    if (reservation.settlements.some((recorded) => recorded.id === id)) return {};
    if (tabOf(reservation).outstandingCents !== input.outstandingCents) refuse('tab-changed');

    const amountCents = Math.sign(input.outstandingCents) * input.amountCents;
    const settlement = { id, method: input.method, amountCents, at: work.now };
    amendReservation(work, reservation, { settlements: [...reservation.settlements, settlement] });
    auditTab(work, reservation, {
      actorId: call.userId,
      what: describeSettlement(settlement),
      cents: input.amountCents,
    });
    return {};
  });
};

export const undoSettlement: Handler<'undoSettlement'> = (input, call) =>
  transact(call, async (work) => {
    const reservation = await peekTab(work, input.reservationId);
    const mistake = reservation.settlements.find(({ id }) => id === input.settlementId);
    if (!mistake) return {};

    amendReservation(work, reservation, {
      settlements: reservation.settlements.filter((each) => each !== mistake),
    });
    const what = `Undid "${describeSettlement(mistake)}"`;
    auditTab(work, reservation, {
      actorId: call.userId,
      what,
      cents: Math.abs(mistake.amountCents),
      why: input.reason,
    });
    return {};
  });
