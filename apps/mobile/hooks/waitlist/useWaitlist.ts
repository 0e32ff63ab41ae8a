import { placeOf } from '@banquette/core/waitlist/line';
import { waitlistEntrySchema, type WaitlistEntry } from '@banquette/core/waitlist/schema';
import { useLiveDoc, useLiveQuery } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { entriesOfGuest, entriesOfNight, lineOf } from '@/lib/api/waitlist';

const WITH_COPY = { copy: waitlistEntrySchema };

/** The nights that the guest is waiting for, soonest first. */
export function useMyEntries(): WaitlistEntry[] {
  const db = useDb();
  const userId = useUserId();
  const { data = [] } = useLiveQuery(
    ['waitlist', 'mine'],
    userId ? entriesOfGuest(db, userId) : null,
    WITH_COPY,
  );
  return [...data].sort((a, b) => a.date.localeCompare(b.date));
}

export function useEntry(venueId: string, date: string): WaitlistEntry | undefined {
  return useMyEntries().find((entry) => entry.venueId === venueId && entry.date === date);
}

/** Null until the line has been read. */
export function usePlace({ venueId, date, claim }: WaitlistEntry): number | null {
  return placeOf(useLiveDoc(lineOf(useDb(), venueId, date)).data, claim);
}

/** For the venue's team: who is waiting for a night, in order. */
export function useLine(venueId: string, date: string): WaitlistEntry[] {
  const { data = [] } = useLiveQuery(
    ['waitlist', venueId, date],
    entriesOfNight(useDb(), venueId, date),
    WITH_COPY,
  );
  return [...data].sort((a, b) => a.createdAt - b.createdAt);
}
