import { existsSync } from 'node:fs';
import path from 'node:path';
import { appUrl } from '../../dev/run/settings';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1194, height: 834 };

/** The device that a screen is mostly used on. */
export const viewportFor = (url: string) => (/^\/(ops|admin)/.test(url) ? TABLET : PHONE);

// Not the venues' zone, so that a time shown in the device's zone fails a test.
export const contextOptions = {
  baseURL: appUrl,
  viewport: PHONE,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};

export function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.BANQUETTE_CHROMIUM
    ? [process.env.BANQUETTE_CHROMIUM]
    : ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
        folders.map((folder) => path.join(folder, name)),
      );
  const found = candidates.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium must be on your PATH, or BANQUETTE_CHROMIUM must give its location.');
  return found;
}

export function launchOptions(...args: string[]) {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...args] };
}
