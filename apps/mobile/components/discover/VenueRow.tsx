import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ResultFace } from './ResultFace';
import { useVenueCard, type VenueCardProps } from './useVenueCard';
import { dotted } from './words';

/** On a sheet, which is a card already, a button opens the venue. */
export function VenueRow({ onSheet, ...props }: VenueCardProps & { onSheet?: boolean }): ReactElement | null {
  const card = useVenueCard(props);
  if (!card) return null;
  const face = (
    <ResultFace
      photo={card.photo}
      title={props.listing.name}
      aside={card.rating}
      detail={card.place}
      highlight={dotted(card.tables?.label, card.from && `from\u00a0${card.from}`)}
      tone={card.tables?.tone}
    />
  );
  return onSheet ? (
    <>
      {face}
      <Button label="View venue" onPress={card.open} className="mt-1" />
    </>
  ) : (
    <Card label={card.label} onPress={card.open} className="p-2 pr-3">
      {face}
    </Card>
  );
}
