import type { Report } from '@banquette/core/moderation/schema';
import { orderBy, query, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

export function openReports(db: Firestore): Query<Report> {
  return query(collectionOf<Report>(db, 'reports'), orderBy('createdAt'));
}
