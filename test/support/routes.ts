import { readdirSync } from 'node:fs';
import path from 'node:path';

export const APP_FOLDER = path.join(__dirname, '../../apps/mobile/app');

/** Found in the folder, so that a new route is covered without an edit here. */
export const ROUTES = readdirSync(APP_FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\//, '').replace(/\/?(index)?\.tsx$/, '')}`)
  .sort();

/** These only lead on to another route. */
const REDIRECTS = ['/ops', '/ops/[venueId]'];

export const SCREENS = ROUTES.filter((route) => !REDIRECTS.includes(route));

/** The value of a route's parameter, by the folder that the parameter is in. */
export type RouteIds = Record<string, string>;

export function urlOf(route: string, ids: RouteIds) {
  return route.replace(/^\/(.+)\/\[\w+\]/, (_match, folder: string) => {
    if (!ids[folder]) throw new Error(`Give /${folder} something to show in test/support/world.ts.`);
    return `/${folder}/${ids[folder]}`;
  });
}
