import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/toast';
import { useCity } from '@/hooks/discover/useCity';
import { useMapFocus } from '@/hooks/discover/useMapFocus';
import { useServices } from '@/hooks/shared/useServices';
import { CityHeader } from '../CityHeader';
import { NOT_LOCATED } from '../words';
import { NearestList } from './NearestList';
import { VenueMap } from './VenueMap';

/** The map, or the same venues by distance: by choice, or where the app was given no map. */
export function MapScreen(): ReactElement {
  const { map } = useServices();
  const browsed = useCity();
  const { focus, position, status, goToDevice } = useMapFocus(browsed);
  const [asList, setAsList] = useState(false);
  const lost = status === 'denied' || status === 'unavailable';

  async function showMe(): Promise<void> {
    if (!(await goToDevice())) toast.info(NOT_LOCATED);
  }

  const header = (
    <CityHeader
      browsed={browsed}
      eyebrow={browsed.here ? 'Around you' : lost ? 'Location is off' : 'City centre'}
      right={
        <>
          <IconButton
            icon={position ? 'navigate' : 'navigate-outline'}
            label="Go to my location"
            variant="photo"
            onPress={showMe}
          />
          {map && (
            <IconButton
              icon={asList ? 'map-outline' : 'list-outline'}
              label={asList ? 'Show the map' : 'Show as a list'}
              variant="photo"
              onPress={() => setAsList(!asList)}
            />
          )}
        </>
      }
    />
  );

  if (!map || asList) return <NearestList browsed={browsed} header={header} />;
  return <VenueMap map={map} browsed={browsed} focus={focus} userPosition={position} header={header} />;
}
