import type { Reservation } from '@banquette/core/booking/schema';
import { isDoorOpen, outcomeOf, ticketAdmission } from '@banquette/core/door/admission';
import { partyName } from '@banquette/core/door/bookings';
import { doorStateOf, hasTab } from '@banquette/core/door/tonight';
import { headcountOf } from '@banquette/core/door/verdict';
import { formatCount } from '@banquette/core/shared/format';
import type { Ticket } from '@banquette/core/tickets/schema';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MinimumProgress } from '@/components/orders/MinimumProgress';
import { LateRequest } from '@/components/party/LateRequest';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/Text';
import type { Door } from '@/hooks/door/useCheckIn';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { sizes } from '@/lib/design/tokens';
import { DoorRow } from './DoorRow';
import { shortTime, summaryOf, tagOf } from './looks';

export type Entry = Reservation | Ticket | 'now';

interface RowContext {
  now: number;
  door: Door;
  selectedId: string | null;
  onSelect: (id: string) => void;
}

function BookingRow({
  booking,
  now,
  door,
  selectedId,
  onSelect,
}: RowContext & { booking: Reservation }): ReactElement {
  const { venue } = useOpsVenue();
  const { id, checkinCode: code } = booking;
  const state = doorStateOf(booking, now);
  const expected = (state === 'due' || state === 'late') && isDoorOpen(booking, venue, now);
  return (
    <>
      <DoorRow
        time={shortTime(booking.arriveAt, venue.timeZone)}
        name={partyName(booking)}
        tag={tagOf(booking, state, now)}
        summary={summaryOf(booking, state)}
        selected={id === selectedId}
        onPress={() => onSelect(id)}
        checkIn={expected ? { onPress: () => door.checkIn(code), loading: door.pendingCode === code } : null}
      >
        {hasTab(state) && <MinimumProgress reservation={booking} compact />}
      </DoorRow>
      {booking.runningLate && <LateRequest reservation={booking} className="mx-3 mb-3" />}
    </>
  );
}

function TicketRow({
  ticket,
  now,
  door,
  selectedId,
  onSelect,
}: RowContext & { ticket: Ticket }): ReactElement {
  const { venue } = useOpsVenue();
  const { id, code, event, arrivedCount } = ticket;
  const admission = ticketAdmission(ticket);
  const expected = outcomeOf(admission, venue, now) === 'admitted';
  return (
    <DoorRow
      time={shortTime(event.startsAt, venue.timeZone)}
      name={admission.bearer.name}
      tag={
        arrivedCount > 0
          ? { label: headcountOf(admission.bearer), tone: 'success' }
          : { label: formatCount(ticket.qty, 'ticket'), tone: 'accent' }
      }
      summary={event.title}
      selected={id === selectedId}
      onPress={() => onSelect(id)}
      checkIn={expected ? { onPress: () => door.checkIn(code), loading: door.pendingCode === code } : null}
    />
  );
}

function NowLine(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 pl-3 wide:pl-4">
      <Text variant="eyebrow" className="text-[9px] leading-[10px] tracking-[1px]">
        Now
      </Text>
      <View className="h-px flex-1 bg-accent-light" />
    </View>
  );
}

function kindOf(entry: Entry): string {
  return entry === 'now' ? entry : 'eventId' in entry ? 'ticket' : 'booking';
}

interface TimelineProps extends RowContext {
  entries: Entry[];
  header?: ReactElement;
  empty: ReactElement;
  footer?: ReactElement;
}

export function Timeline({ entries, header, empty, footer, ...row }: TimelineProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  // Rows are recycled one by one, so each draws its own part of the card.
  function renderItem({ item, index }: { item: Entry; index: number }): ReactElement {
    const besideNow = index > 0 && (item === 'now' || entries[index - 1] === 'now');
    const last = index === entries.length - 1;
    return (
      <View
        className={cx(
          'overflow-hidden border-x border-hairline bg-surface',
          !besideNow && 'border-t',
          index === 0 && cx('rounded-t-input', item === 'now' && 'pt-3'),
          last && cx('rounded-b-input border-b', item === 'now' && 'pb-3'),
        )}
      >
        {item === 'now' ? (
          <NowLine />
        ) : 'eventId' in item ? (
          <TicketRow ticket={item} {...row} />
        ) : (
          <BookingRow booking={item} {...row} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      tabIndex={0}
      data={entries}
      renderItem={renderItem}
      keyExtractor={(entry) => (entry === 'now' ? entry : entry.id)}
      getItemType={kindOf}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + sizes.gutter }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  );
}
