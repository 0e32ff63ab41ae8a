import { contract, type CallName } from '@banquette/core/contract';
import type { Access, CallSpec } from '@banquette/core/contract/define';
import { venueIdOf } from '@banquette/core/contract/fields';
import type { User } from '@banquette/core/people/schema';
import { can, roleId, type Role } from '@banquette/core/staff/roles';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { onCall, type CallableFunction } from 'firebase-functions/https';
import { accountOf, roles, users } from './collections';
import type { Call, Context, OpenCall } from './context';
import type { Feature } from './feature';
import { refuse } from './refuse';
import type { AnyRef } from './work';

const NAMES_A_VENUE = ['venueId', 'reservationId', 'tableId', 'eventId', 'ticketId'];

/** A role at one venue must not reach what belongs to another, so every id has to name the same one. */
function venueOf(input: object): string {
  const named = Object.entries(input).filter(([key, id]) => NAMES_A_VENUE.includes(key) && id);
  const [venueId, another] = new Set(named.map(([, id]) => venueIdOf(id)));
  return venueId && !another ? venueId : refuse('not-allowed');
}

/** Half of an emoji, as left by cutting text in the wrong place. Firestore cannot store one. */
function hasBrokenCharacter(value: unknown): boolean {
  if (typeof value === 'string') return /\p{Surrogate}/u.test(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(hasBrokenCharacter);
}

function parse(spec: CallSpec, data: unknown): object {
  const parsed = spec.input.safeParse(data ?? {});
  if (hasBrokenCharacter(parsed.data)) {
    refuse('invalid-input', { message: 'The text holds a broken character. Delete it and try again.' });
  }
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  return refuse('invalid-input', { field: issue?.path.join('.').slice(0, 200), message: issue?.message });
}

/** Checks the account and its rights, and fetches the handler's first reads, in one round trip. */
async function admit(
  access: Exclude<Access, 'anyone'>,
  userId: string,
  input: object,
  firstReads: AnyRef[],
): Promise<Pick<Call, 'userId' | 'user' | 'role' | 'peeked' | 'firstRead'>> {
  const refs: AnyRef[] = [users().doc(userId)];
  if (access === 'platform-admin') refs.push(accountOf(userId));
  else if (access !== 'signed-in') refs.push(roles().doc(roleId(venueOf(input), userId)));

  const peeked = await getFirestore().getAll(...([...refs, ...firstReads] as DocumentReference[]));
  const [profile, rights] = peeked;
  // A deleted account's token stays valid for up to an hour.
  const user = (profile?.data() as User | undefined) ?? refuse('signed-out');
  const caller = { userId, user, role: null, peeked, firstRead: peeked.slice(refs.length) };
  if (access === 'signed-in') return caller;

  const role: Role | null = rights?.get('role') ?? null;
  const allowed = access === 'platform-admin' ? rights?.get('isPlatformAdmin') === true : can(role, access);
  return allowed ? { ...caller, role } : refuse('not-allowed');
}

/** Wraps a handler with what every call needs: parsed input and the access that the contract demands. */
export function callable(
  name: CallName,
  feature: Feature,
  context: Context,
): CallableFunction<unknown, unknown> {
  const spec: CallSpec = contract[name];
  // The feature's own types tie these to `name`.
  const handler = feature.calls?.[name] as (input: object, call: OpenCall) => Promise<object>;
  const firstReads = feature.firstReads?.[name] as ((input: object, userId: string) => AnyRef[]) | undefined;

  return onCall(feature.options?.[name] ?? {}, async ({ auth, data }) => {
    const call = { ...context, now: context.services.clock.now(), userId: auth?.uid ?? null };
    if (spec.access === 'anyone') return handler(parse(spec, data), call);

    const userId = call.userId ?? refuse('signed-out');
    const input = parse(spec, data);
    const caller = await admit(spec.access, userId, input, firstReads?.(input, userId) ?? []);
    return handler(input, { ...call, ...caller });
  });
}
