import type { Feature } from '../kernel/feature';
import { publishVenue, sendVenueBack, setPayoutStatus, suspendVenue } from './review';

export const admin = {
  calls: { publishVenue, sendVenueBack, suspendVenue, setPayoutStatus },
} satisfies Feature;
