import { MINUTE } from '@banquette/core/shared/dates';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { findDevice, type Whereabouts } from '@/lib/map/device-location';
import type { Position } from '@/lib/services/map';

export interface DeviceLocation {
  position: Position | null;
  status: Whereabouts['status'] | 'locating';
  /** Asks for permission if need be. Null when it is denied, or no fix comes in time. */
  locate: () => Promise<Position | null>;
}

const KEY = ['device-location'];

/** Never prompts by itself: only `locate` does. The position stays on the device. */
export function useLocation(): DeviceLocation {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: KEY, queryFn: () => findDevice({ ask: false }), staleTime: MINUTE });
  const { mutateAsync: ask, isPending } = useMutation({
    mutationFn: () => findDevice({ ask: true }),
    onSuccess: async (found) => {
      // A look that began before the permission was given must not overwrite this one.
      await queryClient.cancelQueries({ queryKey: KEY });
      queryClient.setQueryData(KEY, found);
    },
  });
  const locate = useCallback(async () => (await ask()).position, [ask]);
  return { position: data?.position ?? null, status: isPending || !data ? 'locating' : data.status, locate };
}
