import { DAY } from '@banquette/core/shared/dates';
import { expect, test } from '@jest/globals';
import { z } from 'zod';
import { clockOffset } from '@/lib/clock';
import { readCopy, saveCopy, trimCopies } from '@/lib/live/offline-copy';

test('the oldest copies make room for the newest', async () => {
  const nights = [3, 1, 4, 2];
  for (const night of nights) {
    clockOffset.setState(night * DAY);
    await saveCopy('door', ['bookings', night], 'x'.repeat(1_000_000));
  }
  await trimCopies();
  const kept = await Promise.all(nights.map((night) => readCopy('door', ['bookings', night], z.string())));
  expect(nights.filter((_, index) => kept[index])).toEqual([3, 4]);
});
