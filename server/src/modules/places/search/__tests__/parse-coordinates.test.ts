import { describe, expect, it } from 'vitest';
import { parseCoordinates } from '../parse-coordinates.ts';

describe('parseCoordinates', () => {
  it.each([
    '28.1235, -15.4363',
    '28.1235,-15.4363',
    ' 28.1235\t-15.43630\n',
    '28,1235, -15,4363',
    '28,1235;-15,4363',
    '(28.1235, -15.4363)',
    '+28.1235°, −15.4363°',
    '\u200e28.1235, -15.4363',
    'Lat: 28.1235, Long: -15.4363',
    'lng: -15.4363, lat: 28.1235',
    'Longitude -15.4363\r\nLatitude 28.1235',
    'Lat. 28.1235 Long. -15.4363',
    'Latitude : 28,1235 | Longitude : -15,4363',
    '{"lon":-15.4363,"lat":28.1235}',
    '"28.1235, -15.4363"',
    '28.1235, -15.4363.',
    '28.1235, - 15.4363',
    '28.1235, —15.4363',
    '２８．１２３５，－１５．４３６３',
    '📍 28.1235, -15.4363',
    'meet me at 28.12350, -15.43630 ok?',
    '28.1235N, -15.4363W',
    '28.12350° N, 15.43630° W',
    '28,12350° N, 15,43630° W',
    '15.4363w 28.1235n',
    `28°07'24.6"N 15°26'10.7"W`,
    '28° 07′ 24.6″ N, 15° 26′ 10.7″ W',
    '28º07’24.6”N 15º26’10.7”W',
    'N 28° 07.410 W 015° 26.178',
    'geo:28.1235,-15.4363?z=17',
    'geo:0,0?q=28.1235,-15.4363(Home)',
    'https://maps.google.com/?q=28.1235,-15.4363',
    'https://www.google.com/maps/search/?api=1&query=28.1235%2C-15.4363',
    'https://www.google.com/maps/@28.1235,-15.4363,17z',
    'https://www.google.com/maps/place/Cafe/@28.2,-15.5,17z/data=!3m1!3d28.1235!4d-15.4363',
    'https://www.google.com/maps/dir/28.2,-15.5/28.1235,-15.4363/@28.15,-15.45,14z',
    'https://www.google.com/maps/dir/A/B/@28.15,-15.45,14z/data=!1m2!1d-15.5!2d28.2!1m2!1d-15.4363!2d28.1235',
    'https://maps.google.com/maps?ll=28.2,-15.5&q=28.1235,-15.4363',
    'https://yandex.com/maps/?ll=-15.4363%2C28.1235&z=16',
    'https://maps.apple.com/?ll=28.2,-15.5&daddr=28.1235,-15.4363',
    'https://maps.apple.com/?q=Cafe&ll=28.1235,-15.4363',
    'https://www.openstreetmap.org/?mlat=28.1235&mlon=-15.4363#map=12/28.2/-15.5',
    'https://www.openstreetmap.org/#map=17/28.1235/-15.4363',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(28.1235, 4),
      lng: expect.closeTo(-15.4363, 4),
    });
  });

  it('keeps the sign of a value between -1 and 0', () => {
    expect(parseCoordinates('-0.5, -0.25')).toEqual({ lat: -0.5, lng: -0.25 });
  });

  it('reads the southern and eastern hemispheres', () => {
    expect(parseCoordinates(`33°30'S 151°15'E`)).toEqual({
      lat: -33.5,
      lng: 151.25,
    });
  });

  it.each([
    '',
    '12 34',
    '12, 14',
    '28.1235',
    'Calle 12.5, 14.5',
    '90.1, 10.0',
    '10.0, 180.1',
    `28°61'N 15°26'W`,
    '28.1 N 15.4 S',
    '28.1235, 15.4363 W',
    '10.30 - 11.45',
    '50 N 100 W',
    'geo:0,0?q=Orchard+Road',
    'https://maps.example/?center=-15.4363,28.1235',
  ])('does not read %j as coordinates', text => {
    expect(parseCoordinates(text)).toBeUndefined();
  });
});
