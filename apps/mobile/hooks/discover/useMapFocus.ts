import type { MapArea, Position } from '@banquette/core/discover/geo';
import { useEffect, useState } from 'react';
import { CITY_SPAN } from '@/lib/map/look';
import type { BrowsedCity } from './useCity';
import { useLocation, type DeviceLocation } from './useLocation';

interface MapFocus extends Omit<DeviceLocation, 'locate'> {
  focus: MapArea;
  /** Resolves to whether the device was found. */
  goToDevice: () => Promise<boolean>;
}

function around({ lat, lng }: Position): MapArea {
  return { lat, lng, latSpan: CITY_SPAN, lngSpan: CITY_SPAN };
}

/** Where the map looks: at the city until the device is found, then around the device. */
export function useMapFocus({ city, here, isChosen, choose }: BrowsedCity): MapFocus {
  const { position, status, locate } = useLocation();
  useEffect(() => void locate(), [locate]);

  const device = isChosen ? here : position;
  // A fresher fix is no reason to pull the map from where it was left.
  const subject = `${city.slug} ${device ? 'device' : 'centre'}`;
  const [view, setView] = useState({ subject, focus: around(device ?? city) });
  if (view.subject !== subject) setView({ subject, focus: around(device ?? city) });

  async function goToDevice(): Promise<boolean> {
    const found = await locate();
    if (!found) return false;
    choose(null);
    setView((current) => ({ ...current, focus: around(found) }));
    return true;
  }

  return { focus: view.focus, position, status, goToDevice };
}
