import { venueRoleSchema, type VenueRole } from '@banquette/core/staff/schema';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { rolesOf } from '@/lib/api/staff';

export function useMyRoles(): Live<VenueRole[]> {
  const db = useDb();
  const userId = useUserId();
  return useLiveQuery(['roles'], userId ? rolesOf(db, userId) : null, { copy: venueRoleSchema });
}
