import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { useListedCity } from '@/hooks/discover/useListedCity';

export function NoVenues({ browsed: { city, choose } }: { browsed: BrowsedCity }): ReactElement {
  const other = useListedCity(city);
  return (
    <EmptyState
      icon="moon-outline"
      title="No venues near you yet"
      message={`Nothing is listed in ${city.name} so far. Tap its name above to look at another city.`}
      action={
        other
          ? { label: `See ${other.name}`, onPress: () => choose(other.slug) }
          : { label: 'List your venue', onPress: () => router.push('/ops/new') }
      }
    />
  );
}
