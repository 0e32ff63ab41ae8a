import { expect, it } from 'vitest';
import { cleanCode, isCode, makeCode, showCode } from './codes';

it('makes codes of 8 characters from 32, without 0, O, 1 or I', () => {
  let draws = 0;
  const codes = Array.from({ length: 8 }, () => makeCode((below) => draws++ % below));
  expect(codes.every(isCode)).toBe(true);
  expect(new Set(codes.join('')).size).toBe(32);
  expect(codes.join('')).toMatch(/^[^0O1I]{64}$/);
});

it.each(['k7m4-xq9p', ' K7M4 XQ9P\n', 'K7M4–XQ9P', '\u202aK7M4XQ9P\u202c'])('cleans %j', (typed) => {
  expect(cleanCode(typed)).toBe('K7M4XQ9P');
});

it('shows a code in two halves', () => {
  expect(showCode('K7M4XQ9P')).toBe('K7M4-XQ9P');
});

it.each(['K7M4XQ9', 'K7M4XQ90', 'K7M4/Q9P'])('knows that %s is no code', (text) => {
  expect(isCode(text)).toBe(false);
});
