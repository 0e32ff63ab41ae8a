import { expect, test } from 'vitest';
import { formatRating, ratingOf } from './rating';

test('5, 4 and 4 show as 4.3, and no review as New', () => {
  expect(formatRating(ratingOf([0, 0, 0, 2, 1]))).toBe('4.3');
  expect(formatRating(ratingOf([0, 0, 0, 0, 0]))).toBe('New');
});

test('a half rounds up', () => {
  expect(formatRating(ratingOf([0, 0, 0, 13, 7]))).toBe('4.4');
});
