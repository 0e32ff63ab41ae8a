import type { CallInput, CallName, CallOutput } from '@banquette/core/contract';
import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../../dev/run/settings';
import { createContext, createFunctions, sweep } from '../../functions/src/createFunctions';
import type { Services } from '../../functions/src/kernel/services';
import './admin';

/** The real callables in this process, on the Firestore emulator, so that a test can hand in its own services. */
export function serverWith(services: Services, projectId = PROJECT_ID) {
  initializeApp({ projectId });
  const functions = createFunctions(services) as Record<string, { run(request: object): Promise<never> }>;
  return {
    functions,
    call: <Name extends CallName>(
      uid: string | null,
      name: Name,
      input: CallInput<Name>,
    ): Promise<CallOutput<Name>> =>
      functions[name]!.run({
        auth: uid ? { uid } : undefined,
        data: JSON.parse(JSON.stringify(input ?? null)),
      }),
    sweep: () => sweep(createContext(services), services.clock.now()),
  };
}
