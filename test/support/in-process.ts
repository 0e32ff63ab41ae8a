import type { CallInput, CallName, CallOutput } from '@banquette/core/contract';
import type { Role } from '@banquette/core/staff/roles';
import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../../dev/run/settings';
import { createAccount } from '../../functions/src/auth/accounts';
import { createContext, createFunctions, sweep } from '../../functions/src/createFunctions';
import { accountOf } from '../../functions/src/kernel/collections';
import type { Services } from '../../functions/src/kernel/services';
import { transact } from '../../functions/src/kernel/transact';
import './admin';
import { NIGHT } from './clock';

/** The real callables in this process, on the Firestore emulator, so that a test can hand in its own services. */
export function serverWith(services: Services, projectId = PROJECT_ID) {
  initializeApp({ projectId });
  const functions = createFunctions(services) as Record<string, { run(request: object): Promise<never> }>;
  const context = createContext(services);
  return {
    functions,
    context,
    call: <Name extends CallName>(
      uid: string | null,
      name: Name,
      input: CallInput<Name>,
    ): Promise<CallOutput<Name>> =>
      functions[name]!.run({
        auth: uid ? { uid } : undefined,
        data: JSON.parse(JSON.stringify(input ?? null)),
      }),
    sweep: () => sweep(context, services.clock.now()),
  };
}

export type Server = ReturnType<typeof serverWith>;

/** Opens accounts whose ids are also their names. */
export function openAccounts({ context }: Server, ids: string[]) {
  return transact(context, async (work) => {
    for (const id of ids) {
      createAccount(
        work,
        { id, displayName: id, homeCity: 'chicago' },
        { kind: 'email', value: `${id}@example.com` },
      );
      if (id === 'platform') work.update(accountOf(id), { isPlatformAdmin: true });
    }
  });
}

export const NEW_VENUE = {
  name: 'Test Room',
  address: '12 Lantern Street',
  city: 'chicago',
  lat: 41.88,
  lng: -87.63,
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '22:00', close: '04:00' })),
};

export function tablesInARow(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `T${index + 1}`,
    zone: index % 2 ? 'Lounge' : 'Main room',
    x: index * 4,
    y: 0,
    w: 3,
    h: 2,
    capacity: 6,
    minSpendCents: 50_000,
    depositCents: 10_000,
  }));
}

/** Takes a venue from nothing to published through the real calls. `team` gives each other member a role. */
export async function openVenue(
  { call }: Server,
  adminId: string,
  tableCount: number,
  team: Record<string, Role>,
) {
  const { venueId } = await call(adminId, 'createVenue', NEW_VENUE);
  const { tableIds } = await call(adminId, 'saveFloorplan', { venueId, tables: tablesInARow(tableCount) });
  await call(adminId, 'submitVenue', { venueId });
  await call('platform', 'publishVenue', { venueId });
  for (const [id, role] of Object.entries(team)) {
    await call(adminId, 'inviteStaff', { venueId, email: `${id}@example.com`, role });
    await call(id, 'acceptRole', { venueId });
  }
  const item = { venueId, category: 'Bottles', name: 'Champagne', priceCents: 17_500, available: true };
  const { menuItemId } = await call(adminId, 'saveMenuItem', item);
  const event = {
    venueId,
    title: 'Slow Burn',
    date: NIGHT,
    startTime: '22:00',
    endTime: '04:00',
    ticketPriceCents: 3500,
    ticketCap: 6,
  };
  const { eventId } = await call(adminId, 'saveEvent', event);
  return { venueId, tableIds, menuItemId, eventId, item, event };
}
