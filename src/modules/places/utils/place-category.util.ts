import type { PlaceResult } from '../../../core/api/api.types';
import type { IconName } from '../../../shared/components';

export const CATEGORY_APPEARANCES: Record<
  PlaceResult['category'],
  { label: string; icon: IconName }
> = {
  address: { label: 'Address', icon: 'location' },
  street: { label: 'Street', icon: 'trail-sign' },
  locality: { label: 'Area', icon: 'business' },
  coordinates: { label: 'Coordinates', icon: 'pin' },
  station: { label: 'Station', icon: 'train' },
  busStop: { label: 'Bus stop', icon: 'bus' },
  airport: { label: 'Airport', icon: 'airplane' },
  parking: { label: 'Parking', icon: 'car' },
  fuel: { label: 'Fuel', icon: 'speedometer' },
  park: { label: 'Park', icon: 'leaf' },
  beach: { label: 'Beach', icon: 'sunny' },
  nature: { label: 'Nature', icon: 'earth' },
  restaurant: { label: 'Restaurant', icon: 'restaurant' },
  cafe: { label: 'Café', icon: 'cafe' },
  nightlife: { label: 'Nightlife', icon: 'wine' },
  shop: { label: 'Shop', icon: 'bag-handle' },
  lodging: { label: 'Place to stay', icon: 'bed' },
  health: { label: 'Health', icon: 'medkit' },
  police: { label: 'Police', icon: 'shield' },
  education: { label: 'Education', icon: 'school' },
  worship: { label: 'Place of worship', icon: 'book' },
  culture: { label: 'Culture', icon: 'color-palette' },
  sport: { label: 'Sport', icon: 'football' },
  other: { label: 'Place', icon: 'location' },
};
