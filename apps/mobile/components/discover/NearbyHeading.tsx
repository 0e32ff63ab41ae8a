import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { useLocation } from '@/hooks/discover/useLocation';
import { NOT_LOCATED } from './words';

export function NearbyHeading({ browsed: { city, here, choose } }: { browsed: BrowsedCity }): ReactElement {
  const { status, locate } = useLocation();

  async function followDevice(): Promise<void> {
    if (await locate()) choose(null);
    else toast.info(NOT_LOCATED);
  }

  return (
    <Section
      title={here ? 'Near you' : `Venues in ${city.name}`}
      action={
        status === 'unknown'
          ? { label: 'Use my location', onPress: followDevice }
          : { label: 'See map', onPress: () => router.navigate('/map') }
      }
    />
  );
}
