import { aListedVenue, aPerson, aVenue } from '../support';
import { button, expect, expectAccessible, open, TABLET, test } from '../support/browser';

test('a city with no venues says so, and leads to one that has some', async ({ page }) => {
  await aListedVenue();
  await open(page, await aPerson({ homeCity: 'sydney' }), '/');
  await expect(page.getByText('No venues near you yet')).toBeVisible();
  await button(page, /^See [A-Z]/).click();
  await expect(page.getByRole('heading', { name: /^Venues in/ })).toBeVisible();
});

test('with a location, Discover gives true distances and tables left, and a pin on Map opens its venue', async ({
  newDevice,
}) => {
  const venue = await aListedVenue({ city: 'miami', tables: 3 });
  // A hundredth of a degree of latitude is 1.11 km.
  const page = await newDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: venue.lat + 0.01, longitude: venue.lng },
  });
  await open(page, await aPerson(), '/');
  await expect(button(page, venue.name).first()).toHaveAccessibleName(
    /0\.7 mi.*3 tables left tonight · from \$500/,
  );
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: venue.name, exact: true }).click();
  await button(page, 'View venue').click();
  await expect(page).toHaveURL(`/venue/${venue.id}`);
});

test("guests see a manager's new menu item, closed table and prices for a night", async ({
  page,
  newDevice,
}) => {
  const venue = await aVenue({ tables: 2, menuCategories: ['Bottles'] });
  const office = await newDevice({ viewport: TABLET });
  await open(office, venue.admin, `/ops/${venue.id}/menu`);
  await button(office, 'New item').click();
  await office.getByRole('textbox', { name: 'Name' }).fill('Mezcal');
  await office.getByRole('textbox', { name: 'Price' }).fill('$1 250.50');
  await button(office, /^Save/).click();
  await page.goto(`/venue/${venue.id}`);
  await expect(page.getByText('$1,250.50')).toBeVisible();

  await button(page, 'Book a table').click();
  await office.goto(`/ops/${venue.id}/nights`);
  await office.getByRole('switch', { name: 'T1' }).click();
  await expect(button(page, 'Table T1, closed')).toBeVisible();
  await button(office, 'Set prices').click();
  await office.getByLabel('Minimum spend').fill('900');
  await expectAccessible(office);
  await button(office, /^Save/).click();
  await expect(button(page, /Table T2, available.*\$900/)).toBeVisible();
});
