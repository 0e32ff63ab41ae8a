import { MINUTE, SECOND } from '@banquette/core/shared/dates';
import * as Location from 'expo-location';
import type { Position } from '../services/map';

export type Whereabouts =
  { status: 'found'; position: Position } | { status: 'unknown' | 'denied' | 'unavailable'; position: null };

const RECENT = 5 * MINUTE;
/** Indoors a fix can take a minute, and the home city will do. */
const PATIENCE = 6 * SECOND;

function freshFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No location fix in time.')), PATIENCE);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Where the device is. Without `ask`, it uses only a permission that was already given. */
export async function findDevice({ ask }: { ask: boolean }): Promise<Whereabouts> {
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== 'granted') return { status: status === 'denied' ? 'denied' : 'unknown', position: null };
    const { coords } = (await Location.getLastKnownPositionAsync({ maxAge: RECENT })) ?? (await freshFix());
    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable', position: null };
  }
}
