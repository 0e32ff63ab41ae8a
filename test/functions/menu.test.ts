import { sectionsOf } from '@banquette/core/menu/sections';
import { expect, test } from 'vitest';
import { adminDb, aVenue, readDoc, readDocs, refusalOf } from '../support';

test('categories and items are added, ordered, renamed and deleted, and prices are logged', async () => {
  const { id: venueId, admin } = await aVenue();
  const call = (name, input) => admin.call(name, { venueId, ...input });
  const save = async (category, name, more = {}) =>
    (await call('saveMenuItem', { category, name, priceCents: 9000, available: true, ...more })).menuItemId;
  async function menu() {
    const { menuCategories } = await readDoc(`venues/${venueId}`);
    const sections = sectionsOf(
      menuCategories,
      await readDocs(adminDb.collection(`venues/${venueId}/menuItems`)),
    );
    return sections.map(({ category, items }) => `${category}: ${items.map(({ name }) => name).join(', ')}`);
  }

  const provence = await save('Rosé', 'Provence', { requestId: 'tap' });
  expect(await save('Rosé', 'Provence', { requestId: 'tap' })).toBe(provence);
  const [bandol, water] = [await save(' ROSE ', 'Bandol'), await save('Soft', 'Water')];
  expect(await menu()).toEqual(['Rosé: Provence, Bandol', 'Soft: Water']);

  await call('reorderMenu', { categories: ['Soft', 'Rosé'], itemIds: [bandol, provence] });
  expect(await refusalOf(call('saveMenuCategory', { was: 'Rosé', name: 'soft' }))).toBe('category-exists');
  await call('saveMenuCategory', { was: 'Rosé', name: 'Wine' });
  await save('Soft', 'Water', { id: water, priceCents: 1250 });
  expect(await menu()).toEqual(['Soft: Water', 'Wine: Bandol, Provence']);

  await call('deleteMenuItem', { id: bandol });
  await call('deleteMenuCategory', { name: 'Soft' });
  expect(await menu()).toEqual(['Wine: Provence']);
  const log = await readDocs(adminDb.collection(`venues/${venueId}/audit`));
  expect(log.map(({ what }) => what)).toContain('Changed Water from $90.00 to $12.50');
});
