import type { Locator, Page } from '@playwright/test';
import { adminDb, aPerson, aVenue, NIGHT, readDocs } from '../support';
import {
  button,
  expect,
  expectAccessible,
  figure,
  loseAnswersOf,
  open,
  PHONE,
  TABLET,
  test,
} from '../support/browser';
import { payWith, qrCode } from '../support/checkout';

test.use({ viewport: TABLET });

const tablesOf = (venue) => readDocs(adminDb.collection(`venues/${venue.id}/tables`).orderBy('name'));

async function drag(page: Page, piece: Locator, across: number, down: number) {
  await piece.hover();
  const { x, y, width, height } = await piece.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 30 });
  await page.mouse.up();
}

test('tables are drawn, moved and resized by pointer, saved through a lost answer, and booked', async ({
  page,
  newDevice,
}) => {
  const venue = await aVenue({ tables: 0 });
  await open(page, venue.admin, `/ops/${venue.id}/floorplan`);
  await button(page, 'Add the first table').click();
  await page.getByLabel('Minimum spend').fill('1.250,50');
  await page.getByLabel('Deposit').fill('$250');
  const first = button(page, /^Table T1, /);
  await first.hover();
  const cell = (await first.boundingBox()).width / 4;
  await drag(page, first, 3 * cell, 7 * cell);
  await drag(page, page.getByTestId('resize-handle'), 2 * cell, cell);

  await button(page, 'Duplicate').click();
  await drag(page, button(page, /^Table T2, /), -5 * cell, 0);
  await expect(button(page, 'Table T2, Overlap')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expect(button(page, 'Table T2, $1,250.50')).toBeVisible();

  await loseAnswersOf(page, 'saveFloorplan');
  await button(page, 'Save').click();
  await expect(page.getByText('We could not reach Banquette')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Save').dblclick();
  await expect(page.getByText('All changes saved')).toBeVisible();
  expect(await tablesOf(venue)).toMatchObject([
    { name: 'T1', x: 5, y: 9, w: 6, h: 4, minSpendCents: 125_050, depositCents: 25_000 },
    { name: 'T2', x: 13, y: 9 },
  ]);

  const phone = await newDevice({ viewport: PHONE });
  await open(phone, await aPerson(), `/book/${venue.id}?date=${NIGHT}`);
  await button(phone, 'Table T2, available').click();
  await button(phone, 'Continue').click();
  await payWith(phone);
  await expect(qrCode(phone)).toBeVisible();
  await expect(figure(phone, 'Minimum: $1,250.50')).toBeVisible();
});

test("leaving unsaved work asks first, and a second editor's stale save keeps its draft", async ({
  page,
}) => {
  const venue = await aVenue({ tables: 2 });
  await open(page, venue.admin, '/profile');
  await button(page, 'Operations').click();
  await page.getByLabel('Floorplan', { exact: true }).first().click();
  await button(page, /^Table T1, /).click();
  await page.getByLabel('Seats').fill('10');
  await page.getByLabel('Menu', { exact: true }).click();
  await button(page, 'Keep editing').click();
  // Playwright would wait for a navigation that is being refused.
  await page.goBack({ timeout: 500 }).catch(() => undefined);
  await button(page, 'Keep editing').click();

  const [one, two] = venue.tables;
  await venue.admin.call('saveFloorplan', { venueId: venue.id, tables: [one, { ...two, capacity: 2 }] });
  await button(page, 'Save').click();
  await button(page, 'Add my changes to theirs').click();
  await button(page, 'Save').click();
  await expect(page.getByText('All changes saved')).toBeVisible();
  expect(await tablesOf(venue)).toMatchObject([{ capacity: 10 }, { capacity: 2 }]);
});
