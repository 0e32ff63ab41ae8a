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
