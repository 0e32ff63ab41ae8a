import { aPerson, aVenue, NIGHT } from '../support';
import { button, expect, open, TABLET, test } from '../support/browser';

const GESTURES = '**/gestures-*.js';
const OPERATIONS = '**/operations-*.js';

test('a floorplan whose code did not arrive says so, and opens on another try', async ({ page }) => {
  const venue = await aVenue();
  await page.route(GESTURES, (route) => route.abort('connectionreset'));
  await page.goto(`/book/${venue.id}?date=${NIGHT}&table=${venue.table.id}`);
  await expect(page.getByText('That did not load')).toBeVisible();
  await expect(button(page, 'Continue')).toBeVisible();

  await page.unroute(GESTURES);
  await button(page, 'Try again').click();
  await expect(button(page, /^Table T1/)).toBeVisible();
});

test('a sheet that opens before its gestures have loaded keeps what was typed', async ({ page }) => {
  let held;
  await page.route(GESTURES, (route) => (held = route));
  await open(page, await aPerson(), '/');
  await button(page, 'Change city').click();
  const search = page.getByRole('dialog').getByPlaceholder('Search');
  await search.fill('berl');

  await Promise.all([page.waitForResponse(GESTURES).then((code) => code.finished()), held.continue()]);
  await search.pressSequentially('in', { delay: 200 });
  await expect(search).toHaveValue('berlin');
});

test("a guest's browser never fetches a venue's screens", async ({ page }) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(/(gestures|operations)-\w+\.js/.exec(request.url())?.[1]));
  const venue = await aVenue();
  await open(page, await aPerson(), `/book/${venue.id}?date=${NIGHT}`);
  await expect(button(page, 'Table T1, available')).toBeVisible();
  expect(new Set(fetched.filter(Boolean))).toEqual(new Set(['gestures']));
});

test("a venue's screens load once the connection is back, and then all open without one", async ({
  page,
  context,
}) => {
  const venue = await aVenue();
  await page.setViewportSize(TABLET);
  await page.route(OPERATIONS, (route) => route.abort('connectionreset'));
  await open(page, venue.admin, `/ops/${venue.id}/tonight`);
  await expect(page.getByText('That did not load')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await page.unroute(OPERATIONS);
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('navigation').getByLabel('Analytics').click();
  await expect(page.getByRole('heading', { name: 'Analytics' })).toBeVisible();
});
