import type { Reservation } from '@banquette/core/booking/schema';
import { refundConsentSchema, type RefundConsent } from '@banquette/core/floorplan/calls';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import type { AppError } from '@/lib/api/errors';
import { docOf, readOne } from '@/lib/api/refs';

/** A change that the server has refused because of these bookings. */
export interface Blocked {
  bookings: UseQueryResult<Reservation[]>;
  /** Differs from one refusal to the next. */
  refusedAt: number;
  isPending: boolean;
  error: AppError | null;
  retry: (refund?: RefundConsent) => void;
  giveUp: () => void;
}

export interface GuardedChange<Input> {
  start: (input: Input) => void;
  isPending: boolean;
  /** Any failure but `has-bookings`. */
  error: AppError | null;
  reset: () => void;
  blocked: Blocked | null;
}

/** A manager's change that may first need bookings moved or refunded. */
export function useGuardedChange<Input = void>(
  send: (input: Input, refund: RefundConsent | undefined) => Promise<unknown>,
  onDone: (input: Input) => void,
  onFailure?: (error: AppError) => void,
): GuardedChange<Input> {
  const db = useDb();
  const [refusal, setRefusal] = useState<{ input: Input; ids: string[]; at: number } | null>(null);
  const { mutate, isPending, reset, ...change } = useMutation({
    mutationFn: ({ input, refund }: { input: Input; refund?: RefundConsent }) => send(input, refund),
    onSuccess: (_, { input }) => {
      setRefusal(null);
      onDone(input);
    },
    onError: (error, { input }) => {
      if (error.reason !== 'has-bookings') return onFailure?.(error);
      setRefusal({
        input,
        ids: refundConsentSchema.shape.reservationIds.parse(error.details.reservationIds),
        at: Date.now(),
      });
    },
  });
  const bookings = useRead(
    ['displaced', refusal?.at],
    refusal &&
      (async () => {
        const found = await Promise.all(
          refusal.ids.map((id) => readOne(docOf<Reservation>(db, `reservations/${id}`))),
        );
        return found.filter((booking) => booking !== null).sort((a, b) => a.arriveAt - b.arriveAt);
      }),
  );

  const error = change.error?.reason === 'has-bookings' ? null : change.error;
  return {
    start: (input) => mutate({ input }),
    isPending,
    error,
    reset,
    blocked: refusal && {
      bookings,
      refusedAt: refusal.at,
      isPending,
      error,
      retry: (refund) => mutate({ input: refusal.input, refund }),
      giveUp: () => setRefusal(null),
    },
  };
}
