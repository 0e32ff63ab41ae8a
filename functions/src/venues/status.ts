import type { Venue } from '@banquette/core/venues/schema';
import { canBecome, stillNeeded, type VenueStatus } from '@banquette/core/venues/status';
import { audit } from '../audit/record';
import { venues } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import type { Work } from '../kernel/work';

export interface StatusChange {
  status: VenueStatus;
  actorId: string;
  /** For the audit log. */
  what: string;
  reason?: string;
}

/** The one place where a venue's status changes. False where it has that status already, as on a retry. */
export function changeVenueStatus(
  work: Work,
  venue: Venue,
  { status, actorId, what, reason }: StatusChange,
): boolean {
  if (venue.status === status) return false;
  if (venue.status === 'closed') refuse('closed-for-good');
  if (!canBecome(venue.status, status)) refuse('wrong-venue-status', { status: venue.status });

  // Checked again at approval, since the venue can be edited while it waits.
  const isReviewed = status === 'pending' || (status === 'published' && venue.status === 'pending');
  const missing = isReviewed && stillNeeded(venue);
  if (missing) refuse('venue-incomplete', { message: missing });

  work.update(venues().doc(venue.id), { status, statusReason: reason ?? null });
  audit(work, venue.id, { actorId, topic: 'venue', what, why: reason });
  work.emit({ kind: 'venueChanged', venueId: venue.id });
  return true;
}
