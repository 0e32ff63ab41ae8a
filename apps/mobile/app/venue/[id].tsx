import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VenueScreen } from '@/components/discover/venue/VenueScreen';

export default function VenueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VenueScreen venueId={id} />;
}
