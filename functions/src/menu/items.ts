import { MAX_MENU_ITEMS } from '@banquette/core/menu/schema';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { audit } from '../audit/record';
import { menuItems, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { ensureCategory } from './categories';

async function isFull(venueId: string): Promise<boolean> {
  return (await menuItems(venueId).count().get()).data().count >= MAX_MENU_ITEMS;
}

export const saveMenuItem: Handler<'saveMenuItem'> = ({ id: editedId, requestId, ...item }, call) => {
  const { venueId } = item;
  const ref = menuItems(venueId).doc(editedId ?? requestedId(call.userId, requestId));

  return transact(call, async (work) => {
    const [venue, before] = await work.peek(venues().doc(venueId), ref);
    if (!venue || (editedId && !before)) return refuse('not-found');
    if (before && !editedId) return { menuItemId: ref.id };
    if (!before && (await isFull(venueId))) refuse('menu-full');

    const category = ensureCategory(work, venue, item.category);
    // The time sorts a newcomer last without reading its neighbours.
    const position = before?.category === category ? before.position : work.now;
    work.set(ref, { ...item, id: ref.id, category, position });

    if (before?.priceCents !== item.priceCents) {
      const price = formatMoneyExact(item.priceCents, venue.currency);
      const what = before
        ? `Changed ${item.name} from ${formatMoneyExact(before.priceCents, venue.currency)} to ${price}`
        : `Added ${item.name} to the menu at ${price}`;
      audit(work, venueId, { actorId: call.userId, topic: 'prices', what });
    }
    return { menuItemId: ref.id };
  });
};

export const deleteMenuItem: Handler<'deleteMenuItem'> = ({ venueId, id }, call) =>
  transact(call, async (work) => {
    const ref = menuItems(venueId).doc(id);
    const [item] = await work.peek(ref);
    if (!item) return {};
    work.delete(ref);
    audit(work, venueId, { actorId: call.userId, topic: 'prices', what: `Took ${item.name} off the menu` });
    return {};
  });
