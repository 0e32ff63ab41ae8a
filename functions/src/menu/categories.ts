import { MAX_MENU_CATEGORIES, MAX_MENU_ITEMS, type MenuItem } from '@banquette/core/menu/schema';
import { findCategory, inWantedOrder } from '@banquette/core/menu/sections';
import { formatCount } from '@banquette/core/shared/format';
import type { Venue } from '@banquette/core/venues/schema';
import { audit } from '../audit/record';
import { menuItems, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';

function setCategories(work: Work, venueId: string, menuCategories: string[]): void {
  if (menuCategories.length > MAX_MENU_CATEGORIES) refuse('menu-full');
  work.update(venues().doc(venueId), { menuCategories });
}

function itemsIn(work: Work, venueId: string, category: string): Promise<MenuItem[]> {
  return work.list(menuItems(venueId).where('category', '==', category).limit(MAX_MENU_ITEMS));
}

/** The menu's own spelling of a category, which is added if it is new. */
export function ensureCategory(work: Work, venue: Venue, typed: string): string {
  const known = findCategory(venue.menuCategories, typed);
  if (!known) setCategories(work, venue.id, [...venue.menuCategories, typed]);
  return known ?? typed;
}

export const saveMenuCategory: Handler<'saveMenuCategory'> = ({ venueId, name, was }, call) =>
  transact(call, async (work) => {
    const venue = await work.need(venues().doc(venueId));
    // A repeated rename finds the old name gone and the new one there.
    if (was === undefined || !venue.menuCategories.includes(was)) {
      ensureCategory(work, venue, name);
      return {};
    }
    if ((findCategory(venue.menuCategories, name) ?? was) !== was)
      refuse('category-exists', { field: 'name' });

    const renamed = venue.menuCategories.map((category) => (category === was ? name : category));
    setCategories(work, venueId, renamed);
    for (const { id } of await itemsIn(work, venueId, was)) {
      work.update(menuItems(venueId).doc(id), { category: name });
    }
    return {};
  });

export const deleteMenuCategory: Handler<'deleteMenuCategory'> = ({ venueId, name }, call) =>
  transact(call, async (work) => {
    const venue = await work.need(venues().doc(venueId));
    const others = venue.menuCategories.filter((category) => category !== name);
    setCategories(work, venueId, others);

    const items = await itemsIn(work, venueId, name);
    for (const { id } of items) work.delete(menuItems(venueId).doc(id));
    if (items.length > 0) {
      const what = `Took ${name} off the menu, with ${formatCount(items.length, 'item')}`;
      audit(work, venueId, { actorId: call.userId, topic: 'prices', what });
    }
    return {};
  });

export const reorderMenu: Handler<'reorderMenu'> = ({ venueId, categories, itemIds = [] }, call) =>
  transact(call, async (work) => {
    const refs = itemIds.map((id) => menuItems(venueId).doc(id));
    const [venue, ...items] = await work.peek(venues().doc(venueId), ...refs);
    if (!venue) return refuse('not-found');
    if (categories) setCategories(work, venueId, inWantedOrder(venue.menuCategories, categories));
    for (const [position, item] of items.entries()) {
      if (item && item.position !== position) work.update(menuItems(venueId).doc(item.id), { position });
    }
    return {};
  });
