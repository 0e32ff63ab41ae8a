import { expect, expectAccessible, signIn, test } from '../support/browser';
import { viewportFor } from '../support/chromium';
import { SCREENS, urlOf } from '../support/routes';
import { settled } from '../support/settled';
import { makeWorld } from '../support/world';

test('every screen opens from its address, has no serious fault for axe, and fits its window', async ({
  page,
}) => {
  test.slow();
  const world = await makeWorld();
  await signIn(page, world);
  // A hold lasts ten minutes, so the checkouts go first.
  const routes = SCREENS.toSorted((a, b) => Number(b.includes('checkout')) - Number(a.includes('checkout')));
  for (const route of routes.filter((each) => each !== '/sign-in')) {
    await test.step(route, async () => {
      const url = urlOf(route, world.ids);
      await page.setViewportSize(viewportFor(url));
      await page.goto(url);
      await settled(page);
      await expect(page).toHaveURL(url);
      await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
      await expectAccessible(page);
      expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
    });
  }
});
