import { dateSchema, timeSchema } from '@banquette/core/contract/fields';
import { MAX_TABLE_CAPACITY } from '@banquette/core/floorplan/schema';
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

// A mistyped link still opens the floorplan, without the part that is wrong.
const choiceSchema = z.object({
  date: dateSchema.optional().catch(undefined),
  party: z.coerce.number().int().min(1).max(MAX_TABLE_CAPACITY).optional().catch(undefined),
  time: timeSchema.optional().catch(undefined),
  table: z.string().optional().catch(undefined),
});

export type Choice = z.output<typeof choiceSchema>;

/** What the guest has picked lives in the address, so it survives a reload and signing in. */
export function useChoice(): [Choice, (change: Choice) => void] {
  return [choiceSchema.parse(useLocalSearchParams()), (change) => router.setParams(change)];
}
