import { reasons } from '@banquette/core/contract';
import type { Table } from '@banquette/core/floorplan/schema';
import { dateProblem } from '@banquette/core/nights/night';
import { formatDate, formatTime } from '@banquette/core/shared/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/form/SearchField';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { toast } from '@/components/ui/toast';
import { useWide } from '@/components/ui/useWide';
import { useCheckIn } from '@/hooks/door/useCheckIn';
import { useDoorList } from '@/hooks/door/useDoorList';
import { useShownNight } from '@/hooks/door/useShownNight';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useNow } from '@/hooks/shared/useNow';
import { AddBookingSheet } from './AddBookingSheet';
import { AnswerScreen } from './AnswerScreen';
import { NightPicker } from './NightPicker';
import { SavedListBanner } from './SavedListBanner';
import { TonightBoard } from './TonightBoard';

export function TonightScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const wide = useWide();
  const now = useNow(10_000);
  const night = useShownNight();
  const list = useDoorList(venue.id, night.date);
  const door = useCheckIn(list);
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState<{ table?: Table } | null>(null);

  const isTonight = night.date === night.tonight;
  const problem = dateProblem(venue, night.date, now);
  const clock = isTonight && formatTime(now, venue.timeZone);
  const eyebrow = [
    formatDate(night.date, wide ? 'long' : 'short'),
    problem === 'venue-closed' ? 'Closed' : clock,
  ];
  const openScanner = (): void => router.push(`/ops/${venue.id}/scan`);

  function add(table?: Table): void {
    if (problem) toast.info(reasons[problem]);
    else setAdding({ table });
  }

  return (
    <OpsScreen
      scroll={false}
      className="gap-3"
      title={isTonight ? 'Tonight' : formatDate(night.date, 'weekday')}
      eyebrow={eyebrow.filter(Boolean).join(' · ')}
      actions={
        <>
          <SearchField
            compact
            placeholder="Name or code"
            value={search}
            onChangeText={setSearch}
            className={wide ? 'w-52' : 'min-w-36 flex-1'}
          />
          <NightPicker {...night} />
          {!problem && (
            <Button
              label={isTonight ? 'Walk-in' : 'Booking'}
              icon="add"
              variant="secondary"
              size="small"
              onPress={() => add()}
            />
          )}
        </>
      }
      right={
        wide ? (
          <Button label="Scan" icon="scan" size="small" className="px-5" onPress={openScanner} />
        ) : (
          <IconButton label="Scan" icon="scan" variant="primary" onPress={openScanner} />
        )
      }
    >
      <SavedListBanner list={list} />
      <QueryView quiet query={list}>
        {(data) => (
          <TonightBoard
            key={night.date}
            list={data}
            night={night}
            now={now}
            search={search}
            door={door}
            onPressFree={add}
          />
        )}
      </QueryView>
      {adding && <AddBookingSheet night={night} table={adding.table} onClose={() => setAdding(null)} />}
      {door.answer && <AnswerScreen key={door.answer.code} answer={door.answer} onClear={door.clear} />}
    </OpsScreen>
  );
}
