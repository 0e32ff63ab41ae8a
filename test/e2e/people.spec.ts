import sharp from 'sharp';
import { aBooking, aPerson, aVenue, docExists, lastCode, readDoc } from '../support';
import { expect, expectAccessible, signIn, test } from '../support/browser';

test('a guest changes their name, photo, city and privacy, and adds a phone number', async ({
  page,
  context,
}) => {
  const guest = await aPerson();
  await signIn(page, guest);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const picture = sharp({ create: { width: 300, height: 400, channels: 3, background: 'slateblue' } });
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Your name' }).fill('  Zoë Quill ');
  await page.getByRole('button', { name: /^Home city/ }).click();
  await page.getByRole('dialog').getByPlaceholder('Search').fill('sao');
  await page.getByRole('dialog').getByText('São Paulo').click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await context.setOffline(false);
  await expect(page.getByText('Back online')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Zoë Quill' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Share my activity' }).click();
  await expect
    .poll(() => readDoc(`users/${guest.uid}`))
    .toMatchObject({
      displayName: 'Zoë Quill',
      homeCity: 'sao-paulo',
      privacy: 'public',
      photoUrl: expect.stringMatching(/^photo\//),
    });

  const phone = `+13125${String(Date.now()).slice(-6)}`;
  await page.getByRole('button', { name: /^E-mail and phone/ }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await lastCode(phone));
  await expect(page.getByText('Verified phone number')).toBeVisible();
});

test('deleting an account first shows what is refunded and forfeited, and signs out every device', async ({
  page,
  newDevice,
}) => {
  const [venue, host, otherDevice] = await Promise.all([
    aVenue({ name: 'Ember Room' }),
    aPerson(),
    newDevice(),
  ]);
  await aBooking(venue, { host });
  await aBooking(venue, { host, date: '2027-01-14' });
  await Promise.all([signIn(page, host), signIn(otherDevice, host)]);
  await Promise.all([page.goto('/profile'), otherDevice.goto('/profile')]);
  await expect(otherDevice.getByText(host.email)).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('$100 forfeited')).toBeVisible();
  await expect(page.getByText('$100 refunded')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect(otherDevice.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await docExists(`users/${host.uid}`)).toBe(false);
});
