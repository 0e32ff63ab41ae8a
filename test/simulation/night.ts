import { HOUR, MINUTE } from '@banquette/core/shared/dates';
import { getFirestore } from 'firebase-admin/firestore';
import { seededRandom, type Random } from '../../dev/demo/random';
import { standIns } from '../../dev/functions/src/services';
import { localPayments } from '../../dev/functions/src/payments';
import { START } from '../support/clock';
import { wholeDatabase } from '../support/database';
import { openAccounts, openVenue, serverWith } from '../support/in-process';
import { allowCrashes, Crash, dyingAfter, unreliable } from './faults';
import { checkAlways, checkAtRest } from './invariants';
import { ADMINS, GUESTS, MOVES, type Turn } from './moves';

const PROJECT = `demo-banquette-simulation-${process.pid}`;
const AT_ONCE = 5;
const DOORS = Date.parse('2027-01-16T22:00-06:00');

let now = START;
let faultDice: Random | null = null;
const server = serverWith(
  { ...standIns, clock: { now: () => now }, payments: unreliable(localPayments, () => faultDice) },
  PROJECT,
);
allowCrashes();

const deck = MOVES.flatMap(([weight, move]) => Array(weight).fill(move));
const rows = async (name: string) =>
  (await getFirestore().collection(name).get()).docs.map((doc) => doc.data());

/** Thursday, when refunds are open; Saturday evening, when they are not; then the night until after closing. */
function timeAt(progress: number) {
  if (progress < 0.3) return START + progress * 2 * HOUR;
  if (progress < 0.45) return DOORS - 5 * HOUR + progress * 2 * HOUR;
  return DOORS + ((progress - 0.45) / 0.55) * 7.5 * HOUR;
}

/** Refusals and crashes are part of a night. Anything else is a fault of the server. */
function unlessExpected(error) {
  if (!(error instanceof Crash) && !error.details?.reason) throw error;
}

async function review({ id, venueId, hostId }, stars) {
  const ref = getFirestore().doc(`reviews/${id}`);
  await (stars
    ? ref.set({ id, reservationId: id, venueId, userId: hostId, stars, text: '', createdAt: now })
    : ref.delete());
  const after = new Map(Object.entries({ venueId, stars }));
  await server.functions.reviewWritten.run({ params: { id }, data: { before: new Map(), after } });
}

/** Plays one Saturday at two venues from an empty database, and returns how often each call succeeded. */
export async function simulateNight(seed: string, operations: number) {
  now = START;
  faultDice = null;
  await wholeDatabase(PROJECT).clear();
  await openAccounts(server, [...GUESTS, ...ADMINS, 'manager', 'platform']);
  const team = { 'admin-b': 'admin', manager: 'manager' } as const;
  const venues = [await openVenue(server, 'admin-a', 6, team), await openVenue(server, 'admin-a', 3, team)];

  const succeeded: Record<string, number> = {};
  const promised = new Set<string>();
  let sent = 0;

  /** A request may be sent twice at once, lose its answer, or kill its instance. The app then sends it again. */
  const sender =
    (dice: Random): Turn['send'] =>
    async (uid, name, input) => {
      const request = { ...input, requestId: `request-${sent++}` };
      const once = () => server.call(uid, name, request);
      if (dice.chance(0.15)) {
        await dyingAfter(dice.whole(0, 9), once).catch(unlessExpected);
        if (dice.chance(0.4)) throw new Crash('The person gave up.');
      }
      const twin = dice.chance(0.08) ? once().catch(unlessExpected) : null;
      const answer = await once().finally(() => twin);
      succeeded[name] = (succeeded[name] ?? 0) + 1;
      if (name === 'holdTickets') promised.add(answer.ticketId);
      return answer;
    };

  faultDice = seededRandom(`${seed} provider`);
  for (let round = 0; sent < operations; round++) {
    const dice = seededRandom(`${seed} round ${round}`);
    // A jump lasts one round, so the clock also runs backwards.
    now = Math.round(timeAt(sent / operations)) + (dice.chance(0.25) ? dice.whole(-2, 25) * MINUTE : 0);
    const [reservations, tickets] = await Promise.all([rows('reservations'), rows('tickets')]);

    const plays = Array.from({ length: AT_ONCE }, (_, player) => {
      const own = seededRandom(`${player} of round ${round} of ${seed}`);
      const turn = {
        dice: own,
        doorsOpen: now >= DOORS,
        venues,
        reservations,
        tickets,
        send: sender(own),
        review,
      };
      let play;
      while (!play) play = own.pick(deck)(turn);
      return play;
    });
    if (dice.chance(0.3))
      plays.push(dyingAfter(dice.chance(0.3) ? dice.whole(0, 20) : Infinity, server.sweep));
    await Promise.all(plays.map((play) => play.catch(unlessExpected)));
    await checkAlways(now, promised);
  }

  faultDice = null;
  for (let sweeps = 0; sweeps < 4; sweeps++) {
    now += 2 * HOUR;
    await server.sweep();
  }
  await checkAtRest(now, promised);
  return succeeded;
}
