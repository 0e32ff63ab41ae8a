import type { Page } from '@playwright/test';

/** Waits until a screen has a heading and nothing left loading. Gives that moment, by the page's own clock. */
export function settled(page: Page) {
  return page.evaluate(async () => {
    const [CALM_MS, PATIENCE_MS] = [250, 30_000];
    let readyAt = Infinity;
    while (performance.now() - readyAt < CALM_MS) {
      if (performance.now() > PATIENCE_MS) throw new Error(`${location.pathname} is still loading.`);
      await new Promise(requestAnimationFrame);
      const ready = document.querySelector('[role=heading]') && !document.querySelector('.skeleton');
      readyAt = ready ? Math.min(readyAt, performance.now()) : Infinity;
    }
    return readyAt;
  });
}
