import { button, expect, test } from '../support/browser';

/** Each scale that the Back button takes while it is held down. */
async function scalesOfAPress(page) {
  await page.goto('/legal/terms');
  const back = button(page, 'Back');
  const scales = await back.evaluateHandle((element) => {
    const seen = new Set();
    new MutationObserver(() => seen.add(element.style.transform)).observe(element, { attributes: true });
    return seen;
  });
  await back.hover();
  await page.mouse.down();
  await expect(back).toHaveCSS('transform', 'matrix(0.97, 0, 0, 0.97, 0, 0)');
  return scales.evaluate((seen) => [...seen].filter((scale) => scale !== 'scale(1)'));
}

test('a press springs to 0.97', async ({ page }) => {
  expect((await scalesOfAPress(page)).length).toBeGreaterThan(1);
});

test('a press goes there at once for someone who asks for less motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await scalesOfAPress(page)).toEqual(['scale(0.97)']);
});
