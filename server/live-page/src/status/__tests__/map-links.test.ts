import { expect, it } from 'vitest';
import { getMapLinks } from '../map-links.ts';

const LOCATION = { lat: 28.137021, lng: -15.433109 };

it('links to Apple Maps on an iPhone', () => {
  const links = getMapLinks(
    LOCATION,
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0)',
  );

  expect(links).toEqual({
    locationUrl:
      'https://maps.apple.com/?ll=28.13702,-15.43311&q=28.13702,-15.43311',
    directionsUrl: 'https://maps.apple.com/?daddr=28.13702,-15.43311',
  });
});

it('links to Google Maps on Android', () => {
  const links = getMapLinks(LOCATION, 'Mozilla/5.0 (Linux; Android 15)');

  expect(links).toEqual({
    locationUrl:
      'https://www.google.com/maps/search/?api=1&query=28.13702,-15.43311',
    directionsUrl:
      'https://www.google.com/maps/dir/?api=1&destination=28.13702,-15.43311',
  });
});
