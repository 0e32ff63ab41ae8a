import { randomInt } from 'node:crypto';
import { makeCode } from '@banquette/core/shared/codes';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection } from './collections';
import type { Work } from './work';

/** What a code admits: the id of a reservation, a ticket or a friend's pass. */
export interface DoorCode {
  kind: 'reservation' | 'ticket' | 'pass';
  id: string;
}

/** Keyed by the code, which makes it unique at its venue and a scan a single read. */
export const doorCodes = (venueId: string): CollectionReference<DoorCode> =>
  collection(`venues/${venueId}/doorCodes`);

export function issueCode(work: Work, venueId: string, admits: DoorCode): string {
  const code = makeCode(randomInt);
  work.create(doorCodes(venueId).doc(code), admits);
  return code;
}

export function voidCode(work: Work, venueId: string, code: string): void {
  work.delete(doorCodes(venueId).doc(code));
}
