import { dateSchema } from '@banquette/core/contract/fields';
import { currentDate } from '@banquette/core/nights/night';
import { addDays, datesBetween, weekdayOf } from '@banquette/core/shared/dates';
import { WEEKDAYS } from '@banquette/core/shared/format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Segments } from '@/components/ui/Segments';
import { useTables } from '@/hooks/floorplan/useFloor';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useNow } from '@/hooks/shared/useNow';
import { NightCard } from './NightCard';
import { NightChips } from './NightChips';
import { NightTables } from './NightTables';
import { SpecialNights } from './SpecialNights';
import { WeekdayCard } from './WeekdayCard';

const VIEWS = [
  { value: 'date', label: 'One night' },
  { value: 'weekday', label: 'Every week' },
] as const;

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

const paramsSchema = z.object({
  date: dateSchema.catch(''),
  day: z.coerce.number().int().min(0).max(6).optional().catch(undefined),
});

export function NightsScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const tables = useTables(venue.id);
  const today = currentDate(venue, useNow());
  const { day, ...params } = paramsSchema.parse(useLocalSearchParams());
  const date = params.date > today ? params.date : today;
  const showDate = (next: string): void => router.setParams({ date: next });

  return (
    <OpsScreen
      title="Nights"
      actions={
        <Segments
          label="What to plan"
          className="grow wide:w-72 wide:grow-0"
          options={VIEWS}
          value={day === undefined ? 'date' : 'weekday'}
          onChange={(view) => router.setParams({ day: view === 'date' ? undefined : weekdayOf(date) })}
        />
      }
    >
      {day === undefined ? (
        <View className="flex-row">
          <NightChips dates={datesBetween(today, addDays(today, 6))} value={date} onChange={showDate} />
        </View>
      ) : (
        <ChipRow wrap className="!gap-1.5">
          {MONDAY_FIRST.map((each) => (
            <Chip
              key={each}
              label={WEEKDAYS[each].slice(0, 3)}
              accessibilityLabel={WEEKDAYS[each]}
              selected={each === day}
              className="min-w-11 grow !px-0"
              onPress={() => router.setParams({ day: each })}
            />
          ))}
        </ChipRow>
      )}
      <View className="gap-5 wide:flex-row-reverse wide:items-start">
        <View className="gap-5 wide:w-[36%]">
          {day === undefined ? (
            <>
              <NightCard key={date} date={date} />
              <SpecialNights today={today} date={date} tables={tables.data ?? []} onPick={showDate} />
            </>
          ) : (
            <WeekdayCard day={day} />
          )}
        </View>
        <View className="gap-5 wide:flex-1">
          <QueryView
            query={{ ...tables, data: tables.data?.filter((table) => table.active) }}
            empty={
              <EmptyState
                icon="grid-outline"
                title="No tables on sale"
                message="Draw your room first, then price its nights here."
                action={{
                  label: 'Open the floorplan',
                  onPress: () => router.replace(`/ops/${venue.id}/floorplan`),
                }}
              />
            }
          >
            {(active) => <NightTables key={day ?? date} tables={active} when={day ?? date} />}
          </QueryView>
        </View>
      </View>
    </OpsScreen>
  );
}
