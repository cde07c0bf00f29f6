import type { PlaceResult } from '../../../core/api/api.types';
import type { IconName } from '../../../shared/components';

export const PLACE_CATEGORY_ICONS: Record<PlaceResult['category'], IconName> = {
  address: 'location',
  street: 'trail-sign',
  locality: 'business',
  coordinates: 'pin',
  station: 'train',
  busStop: 'bus',
  airport: 'airplane',
  parking: 'car',
  fuel: 'speedometer',
  park: 'leaf',
  beach: 'sunny',
  nature: 'earth',
  restaurant: 'restaurant',
  cafe: 'cafe',
  nightlife: 'wine',
  shop: 'bag-handle',
  lodging: 'bed',
  health: 'medkit',
  police: 'shield',
  education: 'school',
  worship: 'book',
  culture: 'color-palette',
  sport: 'football',
  other: 'location',
};
