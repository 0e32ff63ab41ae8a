import type { Reservation } from '@banquette/core/booking/schema';
import { partyName } from '@banquette/core/door/bookings';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { tabOf } from '@banquette/core/orders/tab';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useRound } from '@/store/rounds';
import { BillLines } from './BillLines';
import { MenuTiles } from './MenuTiles';
import { RefundDepositButton } from './RefundDepositButton';
import { RoundLines } from './RoundLines';
import { SendRound } from './SendRound';
import { SentOrders } from './SentOrders';
import { SettleButton } from './SettleButton';
import { TabSummary } from './TabSummary';
import { UndoPaymentButton } from './UndoPaymentButton';

const PANES = [
  { value: 'menu', label: 'Add items' },
  { value: 'tab', label: 'Tab' },
];

/** One table's menu and tab: side by side where there is room, else one at a time. */
export function TableService({
  reservation,
  sideBySide,
}: {
  reservation: Reservation;
  sideBySide: boolean;
}): ReactElement {
  const round = useRound(reservation.id);
  const [pane, setPane] = useState('menu');

  const menu = <MenuTiles reservation={reservation} />;
  const tab = (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 p-4">
      <RoundLines reservation={reservation} />
      <SentOrders reservation={reservation} />
      <Divider dashed />
      <BillLines reservation={reservation} />
      <UndoPaymentButton reservation={reservation} />
      <RefundDepositButton reservation={reservation} />
    </ScrollView>
  );
  const nextStep = round ? (
    <SendRound reservation={reservation} round={round} />
  ) : (
    tabOf(reservation).outstandingCents !== 0 && <SettleButton reservation={reservation} />
  );

  if (!sideBySide) {
    return (
      <View className="flex-1 gap-3">
        <TabSummary reservation={reservation} />
        <Segments label="Show" options={PANES} value={pane} onChange={setPane} />
        {pane === 'menu' ? menu : <Card className="flex-1 overflow-hidden p-0">{tab}</Card>}
        {nextStep}
      </View>
    );
  }

  return (
    <View className="flex-1 flex-row gap-4">
      {menu}
      <Card className="w-[330px] overflow-hidden p-0 2xl:w-[400px]">
        <View className="gap-2 border-b border-hairline p-4">
          <View>
            <Text variant="eyebrow" numberOfLines={1}>
              {partyName(reservation)}
            </Text>
            <Text role="heading" aria-level={2} variant="heading">
              {tableTitle(reservation.tableName)}
            </Text>
          </View>
          <TabSummary reservation={reservation} />
        </View>
        {tab}
        {nextStep && <View className="gap-3 border-t border-hairline p-4">{nextStep}</View>}
      </Card>
    </View>
  );
}
