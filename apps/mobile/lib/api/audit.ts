import type { AuditEntry } from '@banquette/core/audit/schema';
import { orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

/** Newest first. A null topic means all of them. */
export function auditLogOf(
  db: Firestore,
  venueId: string,
  topic: AuditEntry['topic'] | null,
): Query<AuditEntry> {
  return query(
    collectionOf<AuditEntry>(db, `venues/${venueId}/audit`),
    ...(topic ? [where('topic', '==', topic)] : []),
    orderBy('createdAt', 'desc'),
  );
}
