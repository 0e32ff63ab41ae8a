// Generated from the contract, so that a new call cannot be left out.
import { contract, type CallName } from '@banquette/core/contract';
import { afterEach, expect, test } from 'vitest';
import { setScene, type Caller } from './scene';
import { spoilt } from './spoil';

const { requests, outcomeOf, database, rival } = await setScene();
const names = Object.keys(contract) as CallName[];
const scene = await database.dump();

let known = await database.versions();
let disturbed = false;

/** What has changed since the last look. A refused upload still counts toward its rate limit. */
async function changes() {
  const was = known;
  known = await database.versions();
  const changed = [
    ...was.filter((doc) => !known.includes(doc)),
    ...known.filter((doc) => !was.includes(doc)),
  ];
  disturbed ||= changed.length > 0;
  return changed.filter((doc) => !doc.includes('/rateLimits/'));
}

afterEach(async () => {
  await changes();
  if (!disturbed) return;
  await database.restore(scene);
  known = await database.versions();
  disturbed = false;
});

test('every call has a request', () => {
  expect(Object.keys(requests).sort()).toEqual([...names].sort());
});

const OUTSIDERS = ['person', 'host', 'rival', 'revoked'];
const REFUSED: Record<Caller, string[]> = {
  visitor: [],
  person: [],
  host: ['person', 'admin', 'platform'],
  staff: [...OUTSIDERS, 'platform'],
  manager: [...OUTSIDERS, 'platform', 'staff'],
  admin: [...OUTSIDERS, 'platform', 'staff', 'manager'],
  platform: [...OUTSIDERS, 'staff', 'manager', 'admin'],
};

test.each(names)('%s is open to its callers and to nobody below them', async (name) => {
  const [least, input] = requests[name];
  for (const caller of least === 'visitor' ? [] : ['visitor', 'deleted']) {
    expect(await outcomeOf(caller, name, input), caller).toBe('signed-out');
  }
  for (const caller of REFUSED[least]) {
    const refusals = least === 'host' ? ['not-host', 'not-found', 'not-allowed'] : ['not-allowed'];
    expect(refusals, caller).toContain(await outcomeOf(caller, name, input));
  }
  expect(await changes()).toEqual([]);
  expect(await outcomeOf(least, name, input)).not.toMatch(
    /^(signed-out|not-allowed|not-host|invalid-input|internal)/,
  );
});

test("an admin's own venue id opens nothing of another venue", async () => {
  for (const name of names) {
    const [least, input] = requests[name];
    const namesOurs = ['reservationId', 'tableId', 'eventId'].some((key) => key in input);
    if (!namesOurs || !['staff', 'manager', 'admin'].includes(least)) continue;
    expect(await outcomeOf('rival', name, { ...input, venueId: rival.venueId }), name).toBe('not-allowed');
  }
  const move = { ...requests.moveReservation[1], tableId: rival.tableIds[0] };
  expect(await outcomeOf('rival', 'moveReservation', move)).toBe('not-allowed');
  expect(await changes()).toEqual([]);
});

test.each(names)('%s meets bad input with a named refusal, and changes nothing', async (name) => {
  const [caller, request] = requests[name];
  const cases = [...spoilt(request)].map((each) => ({
    ...each,
    fits: contract[name].input.safeParse(each.input ?? {}).success,
  }));

  for (const { input, what } of cases.filter(({ fits }) => !fits)) {
    expect(await outcomeOf(caller, name, input), what).toBe('invalid-input');
  }
  expect(await changes()).toEqual([]);

  // What is odd but well formed reaches the handler, which may take it: "a/b" is a fine name for a table.
  for (const { input, what } of cases.filter(({ fits }) => fits)) {
    const outcome = await outcomeOf(caller, name, input);
    expect(outcome, what).not.toMatch(/^(internal|busy)/);
    const changed = await changes();
    if (outcome !== 'ok') expect(changed, what).toEqual([]);
  }
});
