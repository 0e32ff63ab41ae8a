import type { Feature } from '../kernel/feature';
import { exportCsv } from './exportCsv';
import { getAnalytics } from './getAnalytics';
import { recountNight } from './nightTotals';

export const analytics = {
  calls: { getAnalytics, exportCsv },
  reactions: { nightChanged: recountNight },
} satisfies Feature;
