import { expect, test, vi } from 'vitest';
import { simulateNight } from '../simulation/night';

// The server logs every injected fault.
vi.mock('firebase-functions/logger');

const A_NIGHT = 400;
const OPERATIONS = Number(process.env.SOAK_OPERATIONS ?? A_NIGHT);
const FIRST_SEED = Number(process.env.SOAK_SEED ?? 1);

const seeds = Array.from({ length: Math.ceil(OPERATIONS / A_NIGHT) }, (_, index) => FIRST_SEED + index);

test.each(seeds)('a night of faults loses nothing: seed %d', { timeout: 900_000 }, async (seed) => {
  const succeeded = await simulateNight(String(seed), A_NIGHT);
  expect(Object.keys(succeeded)).toEqual(
    expect.arrayContaining(['holdTable', 'confirmPayment', 'holdTickets', 'checkIn']),
  );
});
