import type { MenuItem } from '@banquette/core/menu/schema';
import { fold } from '@banquette/core/shared/text';
import { menuItems, venues } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { transact } from '../../functions/src/kernel/transact';
import { seededRandom } from './random';
import type { DemoVenue } from './venues';

/** Invented labels, in whole dollars at a venue of middling prices. */
const CARD: Record<string, Record<string, number>> = {
  Champagne: {
    'Maison Aubel Brut': 225,
    'Maison Aubel Rosé': 295,
    'Clos Verrin Blanc de Blancs': 450,
    'Clos Verrin Vintage': 695,
    'Maison Aubel Magnum': 550,
  },
  Tequila: {
    'Siete Lunas Blanco': 395,
    'Siete Lunas Reposado': 475,
    'Casa Ceniza Añejo': 650,
    'Humo Viejo Mezcal': 425,
  },
  'Vodka and gin': { 'Northlight Vodka': 345, 'Northlight Magnum': 675, 'Juniper Row Dry Gin': 325 },
  'Whisky and cognac': { 'Old Canal Bourbon': 350, 'Glen Orrin 12': 425, 'Delorme VSOP': 495 },
  Cocktails: { 'Espresso Martini': 19, 'Smoked Paloma': 18, 'Old Fashioned': 19, 'Punch for the table': 120 },
  'No alcohol': { 'Sparkling water': 9, 'Energy drinks, six': 42, 'Yuzu spritz': 14 },
  'Late bites': { 'Truffle fries': 16, 'Sliders, six': 38, 'Fruit platter': 55 },
};
const RUN_OUT = 'Clos Verrin Vintage';

/** The documents of `venues/{venueId}/menuItems`. The same venue always gets the same prices. */
export function menuOf(venueId: string): MenuItem[] {
  const markup = seededRandom(`menu-${venueId}`).pick([0.85, 1, 1, 1.15]);
  return Object.entries(CARD).flatMap(([category, prices]) =>
    Object.entries(prices).map(([name, dollars], position) => {
      const step = dollars < 100 ? 1 : 5;
      return {
        id: fold(name).replace(/\W+/g, '-'),
        venueId,
        category,
        name,
        priceCents: Math.round((dollars * markup) / step) * step * 100,
        available: name !== RUN_OUT,
        position,
      };
    }),
  );
}

export function seedMenus(context: Context, demoVenues: DemoVenue[]): Promise<void> {
  return transact(context, async (work) => {
    await work.peek(...demoVenues.map(({ venue }) => venues().doc(venue.id)));
    for (const { venue } of demoVenues) {
      work.update(venues().doc(venue.id), { menuCategories: Object.keys(CARD) });
      for (const item of menuOf(venue.id)) work.set(menuItems(venue.id).doc(item.id), item);
    }
  });
}
