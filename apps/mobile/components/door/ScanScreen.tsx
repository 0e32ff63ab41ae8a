import { figuresOf } from '@banquette/core/door/tonight';
import { headcountOf } from '@banquette/core/door/verdict';
import { currentDate } from '@banquette/core/nights/night';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarHeader } from '@/components/ui/BarHeader';
import { Screen } from '@/components/ui/Screen';
import { useCheckIn } from '@/hooks/door/useCheckIn';
import { useDoorList } from '@/hooks/door/useDoorList';
import { useScanGate } from '@/hooks/door/useScanGate';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useNow } from '@/hooks/shared/useNow';
import { AnswerScreen } from './AnswerScreen';
import { CodeEntry } from './CodeEntry';
import { SavedListBanner } from './SavedListBanner';
import { Viewfinder } from './Viewfinder';

export function ScanScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const now = useNow();
  const list = useDoorList(venue.id, currentDate(venue, now));
  const door = useCheckIn(list);
  const onCode = useScanGate(door);
  const figures = list.data && figuresOf(list.data, now);
  const headcount =
    figures &&
    headcountOf({
      arrivedCount: figures.guestsIn + figures.ticketsIn,
      size: figures.guestsExpected + figures.ticketsSold,
    });

  return (
    <Screen
      width="full"
      scroll={false}
      header={<BarHeader title="Scan" subtitle={headcount} back={`/ops/${venue.id}/tonight`} />}
      footer={<CodeEntry door={door} />}
    >
      <View className="flex-1 gap-3 pb-3">
        <SavedListBanner list={list} />
        <Viewfinder onCode={onCode} checking={door.pendingCode !== null} />
      </View>
      {door.answer && <AnswerScreen key={door.answer.code} answer={door.answer} onClear={door.clear} />}
    </Screen>
  );
}
