import type { MapStyleElement } from 'react-native-maps';
import type { ColorName, Theme } from '../../../shared/theme';

const COLOR_RULES: [featureType: string, elementType: string, ColorName][] = [
  ['all', 'geometry', 'mapLand'],
  ['all', 'labels.text.fill', 'mapLabel'],
  ['all', 'labels.text.stroke', 'mapLand'],
  ['landscape.man_made', 'geometry.stroke', 'controlBorder'],
  ['poi.park', 'geometry', 'mapPark'],
  ['road', 'geometry.fill', 'mapRoad'],
  ['road', 'geometry.stroke', 'mapBuilding'],
  ['transit.line', 'geometry', 'controlBorder'],
  ['water', 'geometry', 'mapWater'],
];

/** Apple Maps takes no style, and follows `userInterfaceStyle`. */
export function buildGoogleMapStyle({ colors }: Theme): MapStyleElement[] {
  return [
    ...COLOR_RULES.map(([featureType, elementType, colorName]) => ({
      featureType,
      elementType,
      stylers: [{ color: colors[colorName] }],
    })),
    {
      featureType: 'poi',
      elementType: 'labels.icon',
      stylers: [{ visibility: 'off' }],
    },
  ];
}
