import type { Permission, Role } from '@banquette/core/staff/roles';
import type { Venue } from '@banquette/core/venues/schema';
import { createContext, useContext } from 'react';

export interface OpsVenue {
  venue: Venue;
  role: Role;
  can: (permission: Permission) => boolean;
}

export const OpsVenueContext = createContext<OpsVenue | null>(null);

/** The venue that Operations has open, and the person's role there. Both are live, and load before any screen. */
export function useOpsVenue(): OpsVenue {
  const opened = useContext(OpsVenueContext);
  if (!opened) throw new Error('useOpsVenue works only under /ops/[venueId].');
  return opened;
}
