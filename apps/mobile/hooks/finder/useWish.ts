import { centsSchema, dateSchema } from '@banquette/core/contract/fields';
import { tableSchema } from '@banquette/core/floorplan/schema';
import * as z from 'zod';
import { useAddressState } from '@/hooks/discover/useAddressState';

const USUAL_PARTY = 4;
const digits = z.coerce.string().regex(/^\d+$/).transform(Number);

const wishParams = z.object({
  /** Null is tonight. */
  date: dateSchema.nullable().catch(null),
  party: digits.pipe(tableSchema.shape.capacity).catch(USUAL_PARTY),
  each: digits.pipe(centsSchema).nullable().catch(null),
});

export type WishParams = z.infer<typeof wishParams>;

export function useWish(): [WishParams, (change: Partial<WishParams>) => void] {
  return useAddressState(wishParams);
}
