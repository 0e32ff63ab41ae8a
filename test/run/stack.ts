import { refreshFunctions } from '../../dev/run/functions';
import { runningStack, startStack, TEST_PARALLEL } from '../../dev/run/stack';
import { exportWeb, serveWeb } from '../../dev/run/web';
import { findChromium } from '../support/chromium';

interface Needs {
  browser: boolean;
  parallel?: number;
  countReads?: boolean;
}

/** Brings the background stack up to date with the source or, when there is none, starts one for this run. */
export async function prepareStack({ browser, parallel = TEST_PARALLEL, countReads }: Needs) {
  if (browser) findChromium();
  if (runningStack()?.background) await Promise.all([refreshFunctions(), browser && exportWeb()]);
  else
    await startStack({
      parallel,
      countReads,
      alongside: () => Promise.all([browser && exportWeb(), serveWeb()]),
    });
}
