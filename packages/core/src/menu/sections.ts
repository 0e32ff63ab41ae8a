import { fold } from '../shared/text';
import type { MenuItem } from './schema';

export interface MenuSection {
  category: string;
  items: MenuItem[];
}

/** The menu in its order, empty categories included. An item whose category is not listed still shows. */
export function sectionsOf(categories: string[], items: MenuItem[]): MenuSection[] {
  const ordered = [...items].sort((a, b) => a.position - b.position);
  return [...new Set([...categories, ...ordered.map((item) => item.category)])].map((category) => ({
    category,
    items: ordered.filter((item) => item.category === category),
  }));
}

/** "rose" names the category "Rosé". */
export function findCategory(categories: string[], typed: string): string | undefined {
  return categories.find((category) => fold(category) === fold(typed));
}

/** The categories in a wanted order. One that was added meanwhile stays, and one that was deleted stays gone. */
export function inWantedOrder(categories: string[], wanted: string[]): string[] {
  return [...new Set([...wanted.filter((category) => categories.includes(category)), ...categories])];
}

/** The list with one entry a step earlier (-1) or later (1). */
export function shifted<Entry>(list: Entry[], entry: Entry, step: -1 | 1): Entry[] {
  const others = list.filter((each) => each !== entry);
  const place = Math.max(0, list.indexOf(entry) + step);
  return [...others.slice(0, place), entry, ...others.slice(place)];
}
