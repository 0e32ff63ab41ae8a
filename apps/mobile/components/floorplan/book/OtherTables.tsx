import { isFree, similarOffers, type Offer } from '@banquette/core/floorplan/offers';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { JoinWaitlist } from '@/components/waitlist/JoinWaitlist';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { OfferRow } from './OfferRow';
import { TableHeading } from './TableHeading';

interface OtherTablesProps {
  floor: BookingFloor;
  /** The table that the guest cannot have. */
  offer: Offer;
  /** It was free when they chose it. */
  justLost: boolean;
}

function verdictOn({ state }: Offer, justLost: boolean): string {
  if (state === 'too-small') return 'is too small';
  return justLost ? 'was just taken' : `is ${state}`;
}

export function OtherTables({ floor, offer, justLost }: OtherTablesProps): ReactElement {
  const { venue, offers, partySize } = floor;
  const { table, state, minSpendCents } = offer;
  const similar = similarOffers(offer, offers);
  const worthWaiting =
    table.capacity >= partySize &&
    !offers.some((other) => isFree(other) && other.minSpendCents <= minSpendCents);

  return (
    <View className="gap-3">
      <TableHeading
        table={table}
        title={`${tableTitle(table.name)} ${verdictOn(offer, justLost)}`}
        right={<IconButton icon="close" label="Close" onPress={() => floor.choose({ table: undefined })} />}
      />
      <Text variant="caption">
        {`Its minimum spend is ${formatMoney(minSpendCents, venue.currency)}.`}
        {state === 'held' && ' Someone is at checkout. It comes back in minutes if they do not pay.'}
        {similar.length === 0 && ' No other free table seats your party.'}
      </Text>
      {similar.length > 0 && (
        <RowGroup title="Free, and most like it">
          {similar.map((other) => (
            <OfferRow key={other.table.id} floor={floor} offer={other} />
          ))}
        </RowGroup>
      )}
      {worthWaiting && <JoinWaitlist floor={floor} ceilingCents={minSpendCents} quiet={similar.length > 0} />}
    </View>
  );
}
