import type { Line, WaitlistEntry } from '@banquette/core/waitlist/schema';
import { lineId } from '@banquette/core/waitlist/line';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';

export type NightKey = Pick<Line, 'venueId' | 'date'>;

export const entries = (): CollectionReference<WaitlistEntry> => collection('waitlist');
export const lines = (): CollectionReference<Line> => collection('lines');
export const lineRef = ({ venueId, date }: NightKey): DocumentReference<Line> =>
  lines().doc(lineId(venueId, date));
