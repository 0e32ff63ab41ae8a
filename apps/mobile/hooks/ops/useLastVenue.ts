import { venueIdSchema } from '@banquette/core/contract/fields';
import { useEffect, useState } from 'react';
import type { Live } from '@/hooks/shared/useLive';
import { useUserId } from '@/hooks/shared/useSession';
import { useMyRoles } from '@/hooks/staff/useMyRoles';
import { readCopy, saveCopy } from '@/lib/live/offline-copy';

const KEY = ['lastVenue'];

export function rememberVenue(userId: string, venueId: string): void {
  void saveCopy(userId, KEY, venueId);
}

/** The id of the venue that was last open, else of the newest role's. Null for someone with no role. */
export function useLastVenue(): Live<string | null> {
  const userId = useUserId();
  const roles = useMyRoles();
  const [remembered, setRemembered] = useState<string | null>();

  useEffect(() => {
    if (userId) void readCopy(userId, KEY, venueIdSchema).then((copy) => setRemembered(copy?.data ?? null));
  }, [userId]);

  if (remembered === undefined) return { ...roles, data: undefined };
  // A saved list may be missing or out of date, so only the server can say that there is no role.
  const role = roles.data?.find(({ venueId }) => venueId === remembered) ?? roles.data?.[0];
  if (roles.isLive) return { ...roles, data: role?.venueId ?? null };
  if (roles.reconnecting) return { ...roles, data: remembered ?? role?.venueId ?? null };
  return { ...roles, data: (roles.error && remembered) ?? undefined };
}
