import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventScreen } from '@/components/events/EventScreen';

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventScreen eventId={id} />;
}
