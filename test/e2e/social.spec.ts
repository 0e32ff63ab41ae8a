import { aBooking, aPerson, aPlatformAdmin, aVenue, setClock, sweep, uniqueId } from '../support';
import { expect, expectAccessible, signIn, test } from '../support/browser';
import { aReview } from '../support/social';

test('acceptance check 10: without a completed reservation there is no review button; with one, a review moves the rating', async ({
  page,
}) => {
  const venue = await aVenue({ tables: 2 });
  await aReview(venue, 5, { table: venue.tables[1] });
  const booking = await aBooking(venue);
  await signIn(page, booking.host);
  await page.goto(`/venue/${venue.id}`);
  const write = page.getByRole('button', { name: 'Write a review' });
  await expect(page.getByRole('group', { name: 'Rated 5.0 in 1 review' })).toBeVisible();
  await expect(page.getByText('Loud.')).toBeVisible();
  await expect(write).toHaveCount(0);

  await setClock(booking.arriveAt);
  await venue.admin.call('checkIn', { venueId: venue.id, code: booking.checkinCode });
  await setClock(booking.closesAt);
  await sweep();

  await write.click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('In your words').fill('A very good night.');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByRole('group', { name: 'Rated 4.5 in 2 reviews' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit your review' })).toBeVisible();
  await expect(write).toHaveCount(0);
});

test('a guest finds a friend, follows them to a venue, bookmarks it, then reports and blocks them', async ({
  page,
}) => {
  const name = `Zoë ${uniqueId('q').replace('-', '')}`;
  const [venue, guest, friend] = await Promise.all([
    aVenue(),
    aPerson(),
    aPerson({ displayName: name, privacy: 'public' }),
  ]);
  await aBooking(venue, { host: friend });
  const button = (label) => page.getByRole('button', { name: label, exact: true });
  await signIn(page, guest);
  await page.goto('/social');

  await page.getByPlaceholder('Find people').fill(name.replace('ë', 'e').toUpperCase());
  await button(`Follow ${name}`).click();
  await expect(button(`Unfollow ${name}`)).toBeVisible();
  await page.getByPlaceholder('Find people').clear();
  await expect(button(`1. ${venue.name}, 1 friend this week`)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: `${name} booked a table at ${venue.name}` }).click();

  await button('Bookmark').click();
  await expect(button('Remove bookmark')).toBeVisible();
  await page.goBack();
  await button(`Profile of ${name}`).click();
  await button('More').click();
  await button('Report').click();
  await page.getByLabel('What is wrong?').fill('Pretends to be someone else');
  await button('Send report').click();
  await expect(page.getByText('We will look at it')).toBeVisible();
  await button('More').click();
  await button('Block').click();
  await page
    .getByRole('dialog', { name: `Block ${name}?` })
    .getByRole('button', { name: 'Block', exact: true })
    .click();
  await expect(button(`Unblock ${name}`).last()).toBeVisible();

  await page.goto('/account/bookmarks');
  await expect(page.getByText(venue.name)).toBeVisible();
  await signIn(page, await aPlatformAdmin());
  await page.goto('/admin/reports');
  await expect(page.getByText(name)).toBeVisible();
  await expectAccessible(page);
});
