import type { Feature } from '../kernel/feature';
import { relistVenue } from './directory';

export const discover = { reactions: { venueChanged: relistVenue } } satisfies Feature;
