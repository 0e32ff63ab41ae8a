import type { AuditEntry } from '@banquette/core/audit/schema';
import { usePagedQuery, type Paged } from '@/hooks/shared/usePagedQuery';
import { useDb } from '@/hooks/shared/useServices';
import { auditLogOf } from '@/lib/api/audit';

export function useAuditLog(venueId: string, topic: AuditEntry['topic'] | null): Paged<AuditEntry> {
  return usePagedQuery(['audit', venueId, topic], auditLogOf(useDb(), venueId, topic), { staleTime: 0 });
}
