import { sumOf } from '../shared/money';
import type { AdjustmentKind, Order } from './schema';

type Round = Pick<Order, 'items' | 'adjustments'>;

/** An ordered item, with what became of it. */
export type OrderLine = Order['items'][number] & {
  voidedQty: number;
  compedQty: number;
  chargedQty: number;
  chargedCents: number;
};

export function linesOf({ items, adjustments }: Round): OrderLine[] {
  return items.map((item) => {
    const adjusted = (kind: AdjustmentKind): number =>
      sumOf(adjustments, (one) => (one.menuItemId === item.menuItemId && one.kind === kind ? one.qty : 0));
    const voidedQty = adjusted('void');
    const compedQty = adjusted('comp');
    const chargedQty = item.qty - voidedQty - compedQty;
    return { ...item, voidedQty, compedQty, chargedQty, chargedCents: chargedQty * item.priceCents };
  });
}

/** What an order counts toward the minimum. */
export function totalOf(order: Round): number {
  return sumOf(linesOf(order), (line) => line.chargedCents);
}

export interface ReceiptLine {
  key: string;
  name: string;
  qty: number;
  cents: number;
  comped: boolean;
}

/** The tab as the party sees it: rounds of the same item together, comps apart, and voids left out. */
export function receiptLines(orders: readonly Round[]): ReceiptLine[] {
  const lines = new Map<string, ReceiptLine>();
  function add({ name, priceCents }: OrderLine, more: number, comped: boolean): void {
    const key = `${comped ? 'comp' : priceCents} ${name}`;
    const qty = (lines.get(key)?.qty ?? 0) + more;
    if (qty > 0) lines.set(key, { key, name, qty, cents: comped ? 0 : qty * priceCents, comped });
  }
  for (const line of orders.flatMap(linesOf)) {
    add(line, line.chargedQty, false);
    add(line, line.compedQty, true);
  }
  return [...lines.values()];
}
