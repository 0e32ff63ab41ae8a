import type { AuditEntry } from '@banquette/core/audit/schema';
import { auditLog } from '../kernel/collections';
import { randomId } from '../kernel/ids';
import type { Work } from '../kernel/work';

type Change = Pick<AuditEntry, 'actorId' | 'topic' | 'what'> & Partial<Pick<AuditEntry, 'why' | 'subjectId'>>;

/** Writes a line of a venue's audit log with the change itself. `what` names no person and no contact. */
export function audit(
  work: Work,
  venueId: string,
  { why = null, subjectId = null, ...change }: Change,
): void {
  const id = randomId();
  work.set(auditLog(venueId).doc(id), { ...change, id, why, subjectId, createdAt: work.now });
}
