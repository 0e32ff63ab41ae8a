import type { VenueEvent } from '@banquette/core/events/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { ResultFace } from '../ResultFace';
import { dotted, eventWhen, ticketOffer } from '../words';

export function EventRow({ event, tonight }: { event: VenueEvent; tonight: string }): ReactElement {
  const photoUri = usePhotoUri();
  const detail = dotted(event.venue.name, event.lineup.join(', '));
  const highlight = dotted(eventWhen(event, tonight), ticketOffer(event));
  return (
    <Card
      label={dotted(event.title, detail, highlight)}
      onPress={() => router.push(`/event/${event.id}`)}
      className="p-2 pr-3"
    >
      <ResultFace
        photo={photoUri(event.flyerUrl ?? event.venue.photoUrl, 'thumb')}
        title={event.title}
        detail={detail}
        highlight={highlight}
        tone="accent"
      />
    </Card>
  );
}
