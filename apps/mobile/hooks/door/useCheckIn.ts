import { outcomeOf } from '@banquette/core/door/admission';
import { MAX_SCANNED_LENGTH } from '@banquette/core/door/calls';
import { UNKNOWN_CODE, type Scan } from '@banquette/core/door/schema';
import { findInList, type DoorList } from '@banquette/core/door/tonight';
import { savedVerdictOf, verdictOf, type Verdict } from '@banquette/core/door/verdict';
import { formatAge } from '@banquette/core/shared/format';
import { useCallback, useState } from 'react';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';
import type { Live } from '@/hooks/shared/useLive';
import type { AppError } from '@/lib/api/errors';
import { serverNow } from '@/lib/clock';

export interface DoorAnswer extends Pick<Scan, 'admitted' | 'bearer'> {
  code: string;
  verdict: Verdict;
  /** Set when the server did not answer, so that nobody takes the verdict for a check-in. */
  caveat?: string;
}

export interface Door {
  checkIn: (code: string) => void;
  /** The code that the server is being asked about. */
  pendingCode: string | null;
  answer: DoorAnswer | null;
  clear: () => void;
}

/** Checks codes in. Where the server is out of reach, it looks them up in the saved list instead. */
export function useCheckIn(list: Live<DoorList>): Door {
  const { venue } = useOpsVenue();
  const [answer, setAnswer] = useState<DoorAnswer | null>(null);

  function answerWithout(error: AppError, code: string): DoorAnswer {
    if (!list.data || (error.reason !== 'offline' && !error.outcomeUnknown)) {
      return {
        ...UNKNOWN_CODE,
        code,
        verdict: { tone: 'danger', title: 'Not checked', reason: error.message },
      };
    }
    const now = serverNow();
    const found = findInList(list.data, code);
    const scan = found
      ? { ...UNKNOWN_CODE, outcome: outcomeOf(found, venue, now), bearer: found.bearer }
      : UNKNOWN_CODE;
    const cause = error.outcomeUnknown
      ? 'The server did not answer, so check this code in again.'
      : "You're offline, so nobody was checked in.";
    const caveat = `${cause} List saved ${formatAge(list.savedAt ?? now, now)}.`;
    return { ...scan, code, verdict: savedVerdictOf(scan, venue.timeZone), caveat };
  }

  const call = useCall('checkIn', {
    onSuccess: (scan, { code }) => setAnswer({ ...scan, code, verdict: verdictOf(scan, venue.timeZone) }),
    onError: (error, { code }) => setAnswer(answerWithout(error, code)),
  });

  return {
    checkIn: (code) =>
      call.mutate({ venueId: venue.id, code: code.slice(0, MAX_SCANNED_LENGTH), keepPassSeats: true }),
    pendingCode: call.isPending ? call.variables.code : null,
    answer,
    clear: useCallback(() => setAnswer(null), []),
  };
}
