import { allInEach } from '@banquette/core/orders/bill';
import type { InviteState } from '@banquette/core/party/invite';
import type { InvitePreview } from '@banquette/core/party/schema';
import { formatDate, formatNightTime } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tableHeading } from '@/components/booking/headings';
import { TicketFrame } from '@/components/booking/TicketFrame';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { INVITE_NOTICES } from './invite-notices';

export function InviteCard({ state, booking }: { state: InviteState; booking: InvitePreview }): ReactElement {
  const { hostName, venue, date, arriveAt, partySize, shareCents, currency } = booking;
  const notice = INVITE_NOTICES[state];
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={hostName} size={52} ring />
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {hostName} invited you to a table
        </Text>
      </View>
      {notice && <Banner {...notice} />}
      <TicketFrame {...tableHeading(booking)}>
        <Facts
          className="px-5 py-3"
          items={[
            { label: 'Table', value: booking.tableName },
            { label: 'Going', value: `${booking.goingCount} of ${partySize}` },
            { label: 'All-in, each', value: formatMoney(allInEach(booking, partySize), currency) },
          ]}
        />
      </TicketFrame>
      <RowGroup>
        <Row
          icon="time-outline"
          label={formatNightTime(date, arriveAt, venue.timeZone)}
          hint={`${formatDate(date, 'long')} · ${booking.zone}`}
        />
        <Row
          icon="location-outline"
          label={venue.name}
          hint={venue.address}
          onPress={() => router.push(`/venue/${booking.venueId}`)}
        />
        <Row
          icon="wine-outline"
          label={`${formatMoney(booking.minSpendCents, currency)} minimum for the table`}
          hint={
            shareCents === null
              ? 'Joining is free. The party pays its tab at the venue.'
              : `Joining is free. The host asks each friend for ${formatMoney(shareCents, currency)} toward the deposit.`
          }
        />
      </RowGroup>
    </>
  );
}
