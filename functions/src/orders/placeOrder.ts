import type { ParsedInput } from '@banquette/core/contract';
import { venueIdOf } from '@banquette/core/contract/fields';
import type { MenuItem } from '@banquette/core/menu/schema';
import { totalOf } from '@banquette/core/orders/lines';
import type { Order } from '@banquette/core/orders/schema';
import { tabFigures } from '@banquette/core/orders/tab';
import { MAX_CENTS, sumOf } from '@banquette/core/shared/money';
import type { DocumentReference } from 'firebase-admin/firestore';
import { amendReservation } from '../booking/lifecycle';
import { menuItems, reservations } from '../kernel/collections';
import type { FirstReads, Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { ordersOf } from './collections';
import { peekTab } from './peekTab';

type Request = ParsedInput<'placeOrder'>;

function menuRefs({ reservationId, items }: Request): DocumentReference<MenuItem>[] {
  const ids = new Set(items.map(({ menuItemId }) => menuItemId));
  return [...ids].map((id) => menuItems(venueIdOf(reservationId)).doc(id));
}

/** The items at today's names and prices, one line each. */
async function priceItems(work: Work, request: Request): Promise<Order['items']> {
  return (await work.peek(...menuRefs(request))).map((item) => {
    if (!item?.available)
      refuse('item-unavailable', item && { message: `${item.name} is no longer available.` });
    const qty = sumOf(request.items, (line) => (line.menuItemId === item.id ? line.qty : 0));
    return { menuItemId: item.id, name: item.name, qty, priceCents: item.priceCents };
  });
}

export const placeOrderReads: FirstReads<'placeOrder'> = (request, userId) => [
  reservations().doc(request.reservationId),
  ordersOf(request.reservationId).doc(requestedId(userId, request.requestId)),
  ...menuRefs(request),
];

export const placeOrder: Handler<'placeOrder'> = (request, call) => {
  const ref = ordersOf(request.reservationId).doc(requestedId(call.userId, request.requestId));
  return transact(call, async (work) => {
    const [placed] = request.requestId ? await work.peek(ref) : [];
    if (placed) return placed.tabAfter;

    const reservation = await peekTab(work, request.reservationId);
    const round = { items: await priceItems(work, request), adjustments: [] };
    const totalCents = totalOf(round);
    const ordersCents = reservation.ordersCents + totalCents;
    if (ordersCents > MAX_CENTS) refuse('tab-too-large');

    const tabAfter = tabFigures(amendReservation(work, reservation, { ordersCents }));
    work.create(ref, {
      ...round,
      id: ref.id,
      reservationId: reservation.id,
      venueId: reservation.venueId,
      date: reservation.date,
      totalCents,
      tabAfter,
      createdBy: call.userId,
      createdAt: work.now,
    });
    return tabAfter;
  });
};
