import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoVenues({ cityName }: { cityName: string }): ReactElement {
  return (
    <EmptyState
      icon="moon-outline"
      title="No venues near you yet"
      message={`Nothing is listed in ${cityName} so far. Tap its name above to look at another city.`}
      action={{ label: 'List your venue', onPress: () => router.push('/ops/new') }}
    />
  );
}
