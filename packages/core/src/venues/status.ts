import type { Venue } from './schema';

export type VenueStatus = Venue['status'];

export const STATUS_NAMES: Record<VenueStatus, string> = {
  draft: 'Draft',
  pending: 'In review',
  published: 'Published',
  suspended: 'Suspended',
  closed: 'Closed',
};

const MOVES: Record<VenueStatus, VenueStatus[]> = {
  draft: ['pending', 'closed'],
  pending: ['published', 'draft', 'closed'],
  published: ['suspended', 'closed'],
  suspended: ['published', 'closed'],
  closed: [],
};

export function canBecome(from: VenueStatus, to: VenueStatus): boolean {
  return MOVES[from].includes(to);
}

/** What a venue still needs before it can go to review, in words. Null when it is ready. */
export function stillNeeded({ hours, tableCount }: Pick<Venue, 'hours' | 'tableCount'>): string | null {
  const missing = [hours.length === 0 && 'opening hours', tableCount === 0 && 'at least one table'].filter(
    Boolean,
  );
  return missing.length > 0 ? `The venue still needs ${missing.join(' and ')}.` : null;
}

/** Not yet approved for the first time. */
export function isSettingUp(status: VenueStatus): boolean {
  return status === 'draft' || status === 'pending';
}
