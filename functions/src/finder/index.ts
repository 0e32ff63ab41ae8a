import type { Feature } from '../kernel/feature';
import { findTables } from './findTables';
import { recountNight, recountRoom } from './summaries';

export const finder = {
  calls: { findTables },
  reactions: { nightChanged: recountNight, venueChanged: recountRoom },
} satisfies Feature;
