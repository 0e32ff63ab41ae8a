import type { Reservation } from '@banquette/core/booking/schema';
import { formatTime } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { keptUntil } from '@/components/booking/wording';
import { Banner } from '@/components/ui/Banner';

const STATES = {
  asked: { tone: 'info', lead: 'Waiting for the venue to accept' },
  accepted: { tone: 'success', lead: 'The venue expects you at' },
  declined: { tone: 'warning', lead: 'The venue cannot move you to' },
} as const;

/** Where the party's request for a later arrival stands. */
export function LateNotice({ reservation }: { reservation: Reservation }): ReactElement | null {
  const { runningLate, status, venue } = reservation;
  if (!runningLate || status !== 'confirmed') return null;
  const { tone, lead } = STATES[runningLate.state];
  return (
    <Banner
      tone={tone}
      icon="time-outline"
      title={`${lead} ${formatTime(runningLate.arriveAt, venue.timeZone)}`}
      message={keptUntil(reservation)}
    />
  );
}
