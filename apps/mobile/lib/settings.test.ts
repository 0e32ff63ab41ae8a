import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings, settingsSchema } from './settings';

const firebase = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'AIzaExample',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'banquette-live',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:1234:web:abcd',
};

test('each missing Firebase setting is named', () => {
  const problems = Object.keys(firebase).map((name) => ({ name, problem: 'is not set' }));
  expect(readSettings(undefined)).toEqual({ ok: false, problems });
});

test('a malformed optional setting is named, not ignored', () => {
  expect(readSettings({ ...firebase, EXPO_PUBLIC_LINK_DOMAIN: 'https://go.example.com' })).toEqual({
    ok: false,
    problems: [{ name: 'EXPO_PUBLIC_LINK_DOMAIN', problem: 'must be a bare domain, such as go.example.com' }],
  });
});

test('Firebase alone is enough, and the rest is listed as unset', () => {
  expect(readSettings({ ...firebase, EXPO_PUBLIC_LINK_DOMAIN: 'go.example.com' })).toMatchObject({
    ok: true,
    unset: ['EXPO_PUBLIC_MAPS_IOS_KEY', 'EXPO_PUBLIC_MAPS_ANDROID_KEY', 'EXPO_PUBLIC_SENTRY_DSN'],
  });
});

test('.env.example lists exactly the settings that are read', () => {
  const example = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
  expect(example.match(/^\w+(?==)/gm)).toEqual(Object.keys(settingsSchema.shape));
});
