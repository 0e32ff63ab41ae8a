import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookScreen } from '@/components/floorplan/book/BookScreen';

export default function BookRoute(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <BookScreen venueId={venueId} />;
}
