import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCaller } from '@/hooks/shared/useCall';
import type { AppError } from '@/lib/api/errors';
import { setRound, type Round } from '@/store/rounds';

function stateAfter(error: AppError, round: Round): Round['state'] {
  if (error.outcomeUnknown) return 'unconfirmed';
  // A try that never left the device says nothing about the one before it.
  return error.reason === 'offline' ? round.state : 'open';
}

export function useSendRound(
  reservationId: string,
  onSent: () => void,
): UseMutationResult<unknown, AppError, Round> {
  const call = useCaller();
  return useMutation({
    mutationFn: ({ requestId, items }: Round) =>
      call('placeOrder', {
        reservationId,
        requestId,
        items: items.map(({ menuItemId, qty }) => ({ menuItemId, qty })),
      }),
    onMutate: (round) => setRound(reservationId, { ...round, state: 'sending' }),
    onError: (error, round) => setRound(reservationId, { ...round, state: stateAfter(error, round) }),
    onSuccess: () => {
      setRound(reservationId, undefined);
      onSent();
    },
  });
}
