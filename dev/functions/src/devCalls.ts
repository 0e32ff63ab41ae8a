import { idSchema, instantSchema } from '@banquette/core/contract/fields';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import * as z from 'zod';
import { createContext, sweep } from '../../../functions/src/createFunctions';
import { accountOf } from '../../../functions/src/kernel/collections';
import { refuse } from '../../../functions/src/kernel/refuse';
import type { Services } from '../../../functions/src/kernel/services';
import { setClock } from './clock';
import { sentMessages } from './outbox';

function devCall<Input>(schema: z.ZodType<Input>, handle: (input: Input) => Promise<object>): unknown {
  return onCall({ timeoutSeconds: 540 }, ({ data }) =>
    handle(schema.safeParse(data ?? {}).data ?? refuse('invalid-input')),
  );
}

/** The controls that the dev panel, the tests and the bench use. None of them is deployed. */
export function createDevCalls(services: Services): Record<string, unknown> {
  return {
    devLastCode: devCall(z.object({ contact: z.string() }), async ({ contact }) => {
      const { parseContact } = await import('@banquette/core/auth/contact');
      const parsed = parseContact(contact);
      const messages = parsed.ok ? await sentMessages(parsed.value) : [];
      const codes = messages
        .filter(({ text }) => /\bcode\b/i.test(text))
        .map(({ text }) => /\b\d{6}\b/.exec(text));
      return { code: codes.find(Boolean)?.[0] ?? null };
    }),

    devMessages: devCall(z.object({ to: z.string().optional() }), async ({ to }) => ({
      messages: await sentMessages(to),
    })),

    devSetClock: devCall(z.object({ now: instantSchema.nullable() }), async ({ now }) => {
      setClock(now);
      return { now: services.clock.now() };
    }),

    devSweep: devCall(z.unknown(), async () => {
      await sweep(createContext(services), services.clock.now());
      return {};
    }),

    devGrantPlatformAdmin: devCall(z.object({ userId: idSchema }), async ({ userId }) => {
      await accountOf(userId).update({ isPlatformAdmin: true });
      return {};
    }),

    // The bench's baselines.
    devNoop: onCall(() => ({})),
    devReadAndRefuse: onCall(async ({ auth }) => {
      await getFirestore().doc(`users/${auth?.uid}`).get();
      refuse('table-unavailable');
    }),
    devMinimalTransaction: devCall(z.object({ key: idSchema }), ({ key }) =>
      getFirestore().runTransaction(async (transaction) => {
        const ref = getFirestore().doc(`devBench/${key}`);
        transaction.set(ref, { count: ((await transaction.get(ref)).get('count') ?? 0) + 1 });
        return {};
      }),
    ),
  };
}
