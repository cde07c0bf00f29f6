import { beforeAll, describe, expect, it } from 'vitest';
import { describeLocation } from '../reverse-lookup.service.ts';
import {
  createAddressTags,
  createLine,
  createPoint,
  createRectangle,
  getLocation,
  importFeatures,
} from '../../../../test/support/place.factory.ts';
import { createFileDatabase } from '../../../../test/support/test-database.ts';

const database = await createFileDatabase();

beforeAll(async () => {
  await importFeatures(database, [
    createLine(
      { highway: 'residential', name: 'Orchard Road' },
      [0, 0],
      [2000, 0],
    ),
    createPoint(createAddressTags('Orchard Road', '12'), [100, 20]),
    createRectangle(
      { leisure: 'park', name: 'Victoria Park' },
      [0, 1000],
      [1000, 2000],
    ),
    createRectangle(
      { leisure: 'garden', name: 'Rose Garden' },
      [700, 1700],
      [900, 1900],
    ),
    createPoint({ amenity: 'cafe', name: 'Park Café' }, [100, 1100]),
  ]);
});

async function getLabel(eastM: number, northM: number) {
  return (await describeLocation(database, getLocation(eastM, northM))).label;
}

describe('describeLocation', () => {
  it('names a pin at a house after its address', async () => {
    expect(await getLabel(102, 18)).toBe('12 Orchard Road');
  });

  it('names a pin between two distant vertices after the street', async () => {
    expect(await getLabel(1000, 10)).toBe('Orchard Road');
  });

  it('names a pin in the corner of a park after the park', async () => {
    expect(await getLabel(950, 1050)).toBe('Victoria Park');
  });

  it('prefers the smaller of two areas that contain the pin', async () => {
    expect(await getLabel(720, 1720)).toBe('Rose Garden');
  });

  it('prefers a place at the pin to the area around it', async () => {
    expect(await getLabel(105, 1100)).toBe('Park Café');
  });

  it('says "Near" from more than 50 m away', async () => {
    expect(await getLabel(1000, 55)).toBe('Near Orchard Road');
  });

  it('keeps the coordinates of the pin', async () => {
    const location = getLocation(102, 18);

    expect(await describeLocation(database, location)).toMatchObject(location);
  });

  it('gives the coordinates where nothing is near', async () => {
    expect(
      await describeLocation(database, { lat: -48.87667, lng: -123.39333 }),
    ).toMatchObject({
      label: 'Dropped pin',
      formatted: '-48.87667, -123.39333',
      category: 'coordinates',
    });
  });
});
