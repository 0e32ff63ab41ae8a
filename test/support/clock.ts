import { callDev } from '../../dev/run/functions';

/** A Saturday. */
export const NIGHT = '2027-01-16';

/** Noon in Chicago on the Thursday before NIGHT. */
export const START = Date.parse('2027-01-14T12:00-06:00');

/** Moves the server's clock, which runs on from there. Null is real time. It does not sweep. */
export async function setClock(now: number | string | null) {
  await callDev('devSetClock', { now: typeof now === 'string' ? instant(now) : now });
}

function instant(text: string) {
  const parsed = Date.parse(text);
  if (Number.isNaN(parsed)) throw new Error(`"${text}" is not a time.`);
  return parsed;
}

export async function sweep() {
  await callDev('devSweep');
}
