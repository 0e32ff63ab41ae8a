import type { CallInput, CallName, CallOutput } from '@banquette/core/contract';
import { hashKey } from '@tanstack/react-query';
import { toAppError } from './errors';
import { whenOnline } from './when-online';

/** After this long, the same input is a new wish and no longer a retry. */
const RETRY_WINDOW_MS = 10 * 60_000;

export type Caller = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallOutput<Name>>;

export interface Transport {
  send: (name: CallName, body: object) => Promise<unknown>;
  newRequestId: () => string;
}

/**
 * Every call carries a `requestId`, which a call that creates nothing ignores. The same input keeps its id
 * until the server has answered it, so neither a double tap nor a retry does the work twice.
 */
export function createCaller({ send, newRequestId }: Transport): Caller {
  const unanswered = new Map<string, { requestId: string; sentAt: number }>();

  function requestIdFor(request: string): string {
    const sentAt = Date.now();
    unanswered.forEach((each, key) => sentAt - each.sentAt > RETRY_WINDOW_MS && unanswered.delete(key));
    const requestId = unanswered.get(request)?.requestId ?? newRequestId();
    unanswered.set(request, { requestId, sentAt });
    return requestId;
  }

  return <Name extends CallName>(name: Name, input: CallInput<Name>) =>
    whenOnline(async () => {
      // Firebase would send an undefined field as null, which means something else.
      const body: object = JSON.parse(JSON.stringify(input));
      const request = hashKey([name, body]);
      try {
        const output = await send(name, { requestId: requestIdFor(request), ...body });
        unanswered.delete(request);
        return output as CallOutput<Name>;
      } catch (error) {
        if (!toAppError(error).outcomeUnknown) unanswered.delete(request);
        throw error;
      }
    });
}
