import type { MapStyleElement } from 'react-native-maps';
import { mapColors } from './look';

const hidden = [{ visibility: 'off' }];

export const googleStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: hidden },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: hidden },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: mapColors.highway }] },
  { featureType: 'transit', stylers: hidden },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
