import type { ReactNode } from 'react';
import { OfflineBookings } from '@/components/booking/OfflineBookings';
import { useGestures } from '@/components/deferred/useGestures';
import { PushLink } from '@/components/notifications/PushLink';
import { useSignOutWhenDeleted } from '@/hooks/auth/useSignOut';
import { useWelcome } from '@/hooks/auth/useWelcome';
import { useClockSync } from '@/hooks/shared/useNow';
import { useServices } from '@/hooks/shared/useServices';

/** Work that goes on whichever screen is showing. It draws nothing, so its updates re-render nothing else. */
export function WhileOpen(): ReactNode {
  const { push } = useServices();
  useClockSync();
  useWelcome();
  useSignOutWhenDeleted();
  // Fetched once the first screen is up, to be there before a sheet or a floorplan opens.
  useGestures();
  return (
    <>
      <OfflineBookings />
      {push && <PushLink push={push} />}
    </>
  );
}
