import type { PayoutStatus, Takings } from '@banquette/core/venues/payout';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCall, type CallMutation } from '@/hooks/shared/useCall';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import { payoutDoc, readTakings } from '@/lib/api/venues';

export function usePayoutStatus(venueId: string): Live<PayoutStatus> {
  const payout = useLiveDoc(payoutDoc(useDb(), venueId));
  return { ...payout, data: payout.data === null ? 'not_started' : payout.data?.status };
}

export function useTakings(venueId: string): UseQueryResult<Takings> {
  const db = useDb();
  return useRead(['takings', venueId], () => readTakings(db, venueId), { staleTime: 0 });
}

/** The venue shows as closed before its refunds are made, so the takings are read again at the end. */
export function useCloseVenue(): CallMutation<'closeVenue'> {
  const queryClient = useQueryClient();
  return useCall('closeVenue', { onSettled: () => void queryClient.resetQueries({ queryKey: ['takings'] }) });
}
