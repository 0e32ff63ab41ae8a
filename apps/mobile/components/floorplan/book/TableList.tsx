import { isFree } from '@banquette/core/floorplan/offers';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { OfferRow } from './OfferRow';

/** The same tables as the plan, the free ones first and cheapest on top. */
export function TableList({ floor }: { floor: BookingFloor }): ReactElement {
  const groups = [
    {
      title: 'Free, by minimum spend',
      offers: floor.offers.filter(isFree).sort((a, b) => a.minSpendCents - b.minSpendCents),
    },
    { title: 'Not available', offers: floor.offers.filter((offer) => !isFree(offer)) },
  ];

  return (
    <ScrollView
      role="group"
      aria-label="List of tables"
      className="flex-1"
      contentContainerClassName="gap-4 pt-1"
    >
      {groups.map(
        ({ title, offers }) =>
          offers.length > 0 && (
            <RowGroup key={title} title={title}>
              {offers.map((offer) => (
                <OfferRow key={offer.table.id} floor={floor} offer={offer} />
              ))}
            </RowGroup>
          ),
      )}
    </ScrollView>
  );
}
