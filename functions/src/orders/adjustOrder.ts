import { linesOf } from '@banquette/core/orders/lines';
import { tabFigures } from '@banquette/core/orders/tab';
import { amendReservation } from '../booking/lifecycle';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { auditTab } from './auditTab';
import { ordersOf } from './collections';
import { peekTab } from './peekTab';

export const adjustOrder: Handler<'adjustOrder'> = (input, call) => {
  const { menuItemId, kind, qty } = input;
  const id = requestedId(call.userId, input.requestId);
  const ref = ordersOf(input.reservationId).doc(input.orderId);
  return transact(call, async (work) => {
    const [order = refuse('not-found')] = await work.peek(ref);
    const reservation = await peekTab(work, input.reservationId);
    if (order.adjustments.some((made) => made.id === id)) return tabFigures(reservation);

    const line = linesOf(order).find((each) => each.menuItemId === menuItemId) ?? refuse('not-found');
    if (qty > line.chargedQty) refuse('already-adjusted');

    const cents = qty * line.priceCents;
    work.update(ref, {
      adjustments: [...order.adjustments, { id, menuItemId, kind, qty }],
      totalCents: order.totalCents - cents,
    });
    const what = `${kind === 'void' ? 'Voided' : 'Comped'} ${qty} × ${line.name}`;
    auditTab(work, reservation, { actorId: call.userId, what, cents, why: input.reason });
    return tabFigures(amendReservation(work, reservation, { ordersCents: reservation.ordersCents - cents }));
  });
};
