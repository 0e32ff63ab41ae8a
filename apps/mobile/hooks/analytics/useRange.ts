import { latestNight, rangeEnding } from '@banquette/core/analytics/range';
import { rangeSchema, type Range } from '@banquette/core/analytics/schema';
import { currentDate, type Schedule } from '@banquette/core/nights/night';
import { router, useLocalSearchParams } from 'expo-router';
import { useNow } from '@/hooks/shared/useNow';

export interface RangeChoice {
  range: Range;
  presets: (Range & { label: string })[];
  setRange: (range: Range) => void;
}

/** The nights on show. They are kept in the address, so that a reload or a link opens the same ones. */
export function useRange(schedule: Schedule): RangeChoice {
  const now = useNow();
  const today = currentDate(schedule, now);
  const fourWeeks = rangeEnding(today, 28);
  return {
    range: rangeSchema.safeParse(useLocalSearchParams()).data ?? fourWeeks,
    presets: [
      { label: 'Night', ...rangeEnding(latestNight(schedule, now), 1) },
      { label: 'Week', ...rangeEnding(today, 7) },
      { label: '4 weeks', ...fourWeeks },
      { label: 'Year', ...rangeEnding(today, 365) },
    ],
    setRange: ({ from, to }) => router.setParams({ from, to }),
  };
}
