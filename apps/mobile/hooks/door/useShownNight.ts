import { dateSchema } from '@banquette/core/contract/fields';
import { currentDate } from '@banquette/core/nights/night';
import { router, useLocalSearchParams } from 'expo-router';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useNow } from '@/hooks/shared/useNow';

export interface ShownNight {
  date: string;
  tonight: string;
  setDate: (date: string) => void;
}

/** The night in the route's `date`. Without one, the screen follows the current night as it changes. */
export function useShownNight(): ShownNight {
  const { venue } = useOpsVenue();
  const tonight = currentDate(venue, useNow());
  const { data: asked } = dateSchema.safeParse(useLocalSearchParams().date);
  return {
    date: asked ?? tonight,
    tonight,
    setDate: (date) => router.setParams({ date: date === tonight ? undefined : date }),
  };
}
