import { refreshFunctions } from '../../dev/run/functions';
import { singleProcess } from '../../dev/run/settings';
import { runningStack, startStack, TEST_PARALLEL } from '../../dev/run/stack';
import { exportWeb, serveWeb } from '../../dev/run/web';
import { findChromium } from '../support/chromium';

interface Needs {
  browser: boolean;
  /** Whether calls must really overlap. */
  races: boolean;
  parallel?: number;
  countReads?: boolean;
}

/** Brings the background stack up to date with the source or, when there is none, starts one for this run. */
export async function prepareStack({ browser, races, parallel = TEST_PARALLEL, countReads }: Needs) {
  if (browser) findChromium();
  const running = runningStack();

  if (!running?.background) {
    return startStack({
      parallel: singleProcess && !races ? 1 : parallel,
      countReads,
      alongside: () => Promise.all([browser && exportWeb(), serveWeb()]),
    });
  }
  if (races && running.parallel === 1) {
    throw new Error(
      'The background stack runs one call at a time, so nothing can race. Run: npm run stack -- down',
    );
  }
  await Promise.all([refreshFunctions(), browser && exportWeb()]);
}
