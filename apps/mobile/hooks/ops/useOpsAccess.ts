import { venueIdSchema } from '@banquette/core/contract/fields';
import { can } from '@banquette/core/staff/roles';
import { venueRoleSchema } from '@banquette/core/staff/schema';
import { useEffect, useMemo } from 'react';
import { useCall } from '@/hooks/shared/useCall';
import { useLiveDoc } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { useVenue } from '@/hooks/venues/useVenue';
import type { AppError } from '@/lib/api/errors';
import { roleDoc } from '@/lib/api/staff';
import { rememberVenue } from './useLastVenue';
import type { OpsVenue } from './useOpsVenue';

interface OpsAccess {
  /** Undefined while it loads, and null for someone who is not on the venue's team. */
  data: OpsVenue | null | undefined;
  error: AppError | null;
  retry: () => void;
}

/** Opens a venue for Operations, from the saved copy where there is no connection. */
export function useOpsAccess(venueId: string): OpsAccess {
  const db = useDb();
  const userId = useUserId();
  const wellFormed = venueIdSchema.safeParse(venueId).success;
  const membership = useLiveDoc(userId && wellFormed ? roleDoc(db, venueId, userId) : null, {
    copy: venueRoleSchema,
  });
  const live = useVenue(venueId);
  const venue = live.data;
  const role = membership.data?.role;

  const opened = useMemo<OpsVenue | undefined>(
    () => (venue && role ? { venue, role, can: (permission) => can(role, permission) } : undefined),
    [venue, role],
  );

  useEffect(() => {
    if (userId && role) rememberVenue(userId, venueId);
  }, [userId, role, venueId]);

  // Opening Operations is what first uses an invited role. If this fails, the next opening sends it again.
  const { mutate: acceptRole } = useCall('acceptRole');
  const invited = membership.isLive && !!membership.data?.invitationId;
  useEffect(() => {
    if (invited) acceptRole({ venueId });
  }, [invited, venueId, acceptRole]);

  return {
    data: !wellFormed || membership.data === null ? null : opened,
    error: membership.error ?? (role ? live.error : null),
    retry: () => {
      membership.retry();
      live.retry();
    },
  };
}
