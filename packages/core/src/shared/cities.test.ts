import { expect, it } from 'vitest';
import { CITIES, findCity } from './cities';

it('lists at least 100 cities, each under its own slug, on every inhabited continent', () => {
  expect(CITIES.length).toBeGreaterThanOrEqual(100);
  expect(new Set(CITIES.map(({ slug }) => slug)).size).toBe(CITIES.length);
  expect(CITIES.map(({ country }) => country)).toEqual(
    expect.arrayContaining(['US', 'BR', 'DE', 'NG', 'JP', 'AU']),
  );
});

it('gives a city its zone and currency', () => {
  expect(findCity('chicago')).toMatchObject({ timeZone: 'America/Chicago', currency: 'USD' });
  expect(findCity('berlin')).toMatchObject({ timeZone: 'Europe/Berlin', currency: 'EUR' });
  expect(findCity('tokyo')).toMatchObject({ timeZone: 'Asia/Tokyo', currency: 'JPY' });
  expect(findCity('constructor')).toBeUndefined();
});

it('uses real currencies', () => {
  expect(Intl.supportedValuesOf('currency')).toEqual(
    expect.arrayContaining(CITIES.map(({ currency }) => currency)),
  );
});
