import { expect, type Page } from '@playwright/test';

/** Waits until a screen has its content: a heading, and nothing that is still loading. */
export async function settled(page: Page) {
  const isLoading = () =>
    !document.querySelector('[role=heading]') ||
    !!document.querySelector('.skeleton') ||
    [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
  let calmLooks = 0;
  await expect
    .poll(async () => (calmLooks = (await page.evaluate(isLoading)) ? 0 : calmLooks + 1), {
      intervals: [100],
      timeout: 30_000,
      message: `${page.url()} is still loading`,
    })
    .toBeGreaterThan(2);
}
