import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { ROOT } from '../../dev/run/settings';

/** Words that only development code knows. They give away a copy, which no source map would. */
const DEV_WORDS = /demo-banquette|banquetteDev|devLastCode|devSetClock|test_declined/;

const app = (platform: string) => ({
  name: platform,
  folder: `apps/mobile/dist/_expo/static/js/${platform}`,
  entry: 'apps/mobile/index.tsx',
});

function sourcesOf(bundle: string) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
  // Metro names files from the top of the checkout, and esbuild from the bundle.
  return sources.map((source) =>
    path.relative(ROOT, path.join(source.startsWith('/') ? ROOT : path.dirname(bundle), source)),
  );
}

describe.each([
  app('web'),
  app('ios'),
  app('android'),
  { name: 'functions', folder: 'functions/lib', entry: 'functions/src/index.ts' },
])('the $name bundle', ({ folder, entry }) => {
  const bundles = () =>
    readdirSync(path.join(ROOT, folder))
      .filter((file) => file.endsWith('.js'))
      .map((file) => path.join(ROOT, folder, file));

  test('is made from the production entry, and from nothing in dev/ or test/', () => {
    const sources = bundles().flatMap(sourcesOf);
    expect(sources).toContain(entry);
    expect(sources.filter((source) => /^(dev|test)\/|\.test\.tsx?$/.test(source))).toEqual([]);
  });

  test('names no stand-in', () => {
    expect(bundles().flatMap((bundle) => DEV_WORDS.exec(readFileSync(bundle, 'utf8'))?.[0] ?? [])).toEqual(
      [],
    );
  });
});

test("the page's first load leaves out the gesture libraries and a venue's screens", () => {
  const dist = path.join(ROOT, 'apps/mobile/dist');
  const scripts = readFileSync(path.join(dist, 'index.html'), 'utf8').match(/(?<=<script src=")[^"]+/g);
  const sources = scripts.flatMap((script) => sourcesOf(path.join(dist, script)));
  const deferred =
    /node_modules\/(react-native-(reanimated|gesture-handler)|expo-camera|d3-|@sentry)|TonightScreen/;
  expect(sources).toContain('apps/mobile/components/discover/DiscoverScreen.tsx');
  expect(sources.filter((source) => deferred.test(source))).toEqual([]);
});
