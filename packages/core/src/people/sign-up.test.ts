import { expect, test } from 'vitest';
import { likelyCity, signUpSchema } from './sign-up';

test.each([
  ['America/Chicago', 'chicago'],
  ['America/New_York', 'new-york'],
  ['Asia/Jerusalem', 'tel-aviv'],
  ['UTC', 'chicago'],
  [null, 'chicago'],
])('a device in %s is offered %s', (timeZone, city) => {
  expect(likelyCity(timeZone)).toBe(city);
});

test('signing up needs a name, a listed city and agreement', () => {
  const refused = signUpSchema.safeParse({ displayName: '  ', homeCity: 'atlantis', agreed: false });
  expect(refused.error?.issues.map(({ path }) => path[0])).toEqual(['displayName', 'homeCity', 'agreed']);
});
