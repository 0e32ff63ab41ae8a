import type { Reservation } from '@banquette/core/booking/schema';
import { canMove } from '@banquette/core/booking/states';
import { reservationAdmission } from '@banquette/core/door/admission';
import { doorStateOf, hasTab } from '@banquette/core/door/tonight';
import { showCode } from '@banquette/core/shared/codes';
import { formatTime } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MinimumProgress } from '@/components/orders/MinimumProgress';
import { RefundDepositButton } from '@/components/orders/RefundDepositButton';
import { GuestList } from '@/components/party/GuestList';
import { Banner } from '@/components/ui/Banner';
import { Facts } from '@/components/ui/Facts';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Arrivals } from './Arrivals';
import { BookingActions } from './BookingActions';
import { tagOf } from './looks';

const SOURCES: Record<Reservation['source'], string> = {
  app: 'Booked in the app',
  waitlist: 'From the waitlist',
  'walk-in': 'Walked in',
  phone: 'Booked by phone',
};

interface BookingDetailsProps {
  booking: Reservation;
  now: number;
  onCheckIn: (code: string) => void;
  onClose: () => void;
}

export function BookingDetails({ booking, now, onCheckIn, onClose }: BookingDetailsProps): ReactElement {
  const { checkinCode, currency, note } = booking;
  const state = doorStateOf(booking, now);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Tag {...tagOf(booking, state, now)} />
        <Text variant="caption" className="flex-1">
          {`${SOURCES[booking.source]}\n${showCode(checkinCode)}`}
        </Text>
        {hasTab(state) && <MinimumProgress reservation={booking} compact />}
      </View>
      <Facts
        boxed
        items={[
          { label: 'Arrival', value: formatTime(booking.arriveAt, booking.venue.timeZone) },
          { label: 'Party', value: booking.partySize },
          { label: 'Minimum', value: formatMoney(booking.minSpendCents, currency) },
          { label: 'Deposit', value: formatMoney(booking.depositHeldCents, currency) },
        ]}
      />
      {note !== '' && <Banner tone="info" icon="chatbubble-ellipses-outline" title="Note" message={note} />}
      <Arrivals
        admission={reservationAdmission(booking)}
        code={checkinCode}
        now={now}
        canUndo={canMove(booking, 'confirmed', now)}
        onCheckIn={onCheckIn}
      />
      <BookingActions booking={booking} now={now} onLeave={onClose} />
      {booking.partyIds.length > 0 && <GuestList reservation={booking} />}
      <RefundDepositButton reservation={booking} />
    </>
  );
}
