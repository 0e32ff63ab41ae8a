import { Platform } from 'react-native';
import { phoneMap } from '../map/phone-map';
import type { Settings } from '../settings';
import type { MapService } from './map';

/** Null where the build has no key for this platform, since Android crashes on a map without one. */
export function googleMap(settings: Partial<Settings>): MapService | null {
  const key =
    Platform.OS === 'ios' ? settings.EXPO_PUBLIC_MAPS_IOS_KEY : settings.EXPO_PUBLIC_MAPS_ANDROID_KEY;
  return key ? phoneMap : null;
}
