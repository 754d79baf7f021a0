// Dresses Google's map in the theme's colours, without shops competing for taps.
import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from './palettes';

export function googleMapStyle({ map }: Theme): MapStyleElement[] {
  const paint = (
    featureType: string,
    elementType: string,
    color: string
  ): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', map.land),
    paint('all', 'labels.text.fill', map.label),
    paint('all', 'labels.text.stroke', map.land),
    paint('landscape.man_made', 'geometry.stroke', map.street),
    paint('poi.park', 'geometry', map.park),
    paint('road', 'geometry', map.street),
    paint('water', 'geometry', map.water),
    {
      featureType: 'all',
      elementType: 'labels.icon',
      stylers: [{ visibility: 'off' }],
    },
  ];
}
