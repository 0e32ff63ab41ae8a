import { randomInt } from 'node:crypto';
import { makeCode } from '@banquette/core/shared/codes';
import { collection } from './collections';
/** Keyed by the code, which makes it unique at its venue and a scan a single read. */
export const doorCodes = (venueId) => collection(`venues/${venueId}/doorCodes`);
export function issueCode(work, venueId, admits) {
  const code = makeCode(randomInt);
  work.create(doorCodes(venueId).doc(code), admits);
  return code;
}
export function voidCode(work, venueId, code) {
  work.delete(doorCodes(venueId).doc(code));
}
