import type { Feature } from '../kernel/feature';
import { closeTable } from './closeTable';
import { savePrices } from './savePrices';
import { saveSpecialNight } from './saveSpecialNight';

export const nights = { calls: { closeTable, savePrices, saveSpecialNight } } satisfies Feature;
