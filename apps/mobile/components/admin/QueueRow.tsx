import { findCity } from '@banquette/core/shared/cities';
import { formatCount } from '@banquette/core/shared/format';
import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

interface QueueRowProps {
  venue: Venue;
  selected: boolean;
  onPress: () => void;
}

export function QueueRow({ venue, selected, onPress }: QueueRowProps): ReactElement {
  const uri = usePhotoUri();
  const facts = [
    findCity(venue.city)?.name,
    formatCount(venue.tableCount, 'table'),
    formatCount(venue.photos.length, 'photo'),
  ];
  return (
    <Card className="overflow-hidden p-0">
      <Row
        leading={<Photo uri={uri(venue.photos[0], 'thumb')} className="h-14 w-14 rounded-tile" />}
        label={venue.name}
        hint={facts.join(' · ')}
        selected={selected}
        onPress={onPress}
      />
    </Card>
  );
}
