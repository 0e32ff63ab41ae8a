import { formatDate, formatTime } from '../shared/format';
import type { Bearer, Scan } from './schema';

/** What the door host reads after a scan. */
export interface Verdict {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  reason: string;
}

export function headcountOf({ arrivedCount, size }: Pick<Bearer, 'arrivedCount' | 'size'>): string {
  return `${arrivedCount} of ${size} in`;
}

export function verdictOf({ outcome, admitted, bearer, staffName }: Scan, timeZone: string): Verdict {
  if (!bearer || outcome === 'unknown') {
    return { tone: 'danger', title: 'Unknown code', reason: 'It is no booking or ticket at this venue.' };
  }
  switch (outcome) {
    case 'admitted':
      return { tone: 'success', title: `Admit ${admitted}`, reason: headcountOf(bearer) };
    case 'already-in': {
      const when = bearer.checkedInAt === null ? '' : ` at ${formatTime(bearer.checkedInAt, timeZone)}`;
      const by = staffName ? ` by ${staffName}` : '';
      return {
        tone: 'warning',
        title: 'Already in',
        reason: `Checked in${when}${by}. ${headcountOf(bearer)}.`,
      };
    }
    case 'another-night':
      return {
        tone: 'warning',
        title: 'Another night',
        reason: `This is for ${formatDate(bearer.date, 'long')}.`,
      };
    case 'no-show':
      return { tone: 'danger', title: 'No-show', reason: 'Their table has gone. Seat them as a walk-in.' };
    case 'cancelled':
      return { tone: 'danger', title: 'Cancelled', reason: 'This booking was cancelled.' };
    case 'refunded':
      return { tone: 'danger', title: 'Refunded', reason: 'These tickets were refunded.' };
    case 'not-paid':
      return { tone: 'danger', title: 'Not paid', reason: 'This was held, but not paid for.' };
  }
}

/** The same from the device's saved list, which can say who someone is but admits nobody. */
export function savedVerdictOf(scan: Scan, timeZone: string): Verdict {
  if (!scan.bearer) {
    return { tone: 'danger', title: 'Not on the list', reason: 'This code is not on the saved list.' };
  }
  if (scan.outcome !== 'admitted') return verdictOf(scan, timeZone);
  return { tone: 'warning', title: 'On the list', reason: headcountOf(scan.bearer) };
}
