import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPoint } from '../../../src/domain/__tests__/detection.factory.ts';
import { loadRecordings } from '../recordings.ts';

const INDEX = [{ file: 'trip.json', mode: 'stationary' }];

function createDirectory(files) {
  const directory = mkdtempSync(join(tmpdir(), 'waylight-replay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(
      join(directory, name),
      typeof content === 'string' ? content : JSON.stringify(content),
    );
  }
  return directory;
}

const loadTrip = content =>
  loadRecordings(
    createDirectory({ 'index.json': INDEX, 'trip.json': content }),
  );

describe('loadRecordings', () => {
  it('loads a stationary recording as a walk', () => {
    expect(loadTrip([createPoint(0)])).toMatchObject([
      { name: 'trip', mode: 'walk', fixes: [createPoint(0)] },
    ]);
  });

  it('accepts a byte order mark', () => {
    expect(loadTrip(`\uFEFF${JSON.stringify([createPoint(0)])}`)).toHaveLength(
      1,
    );
  });

  it('names a missing directory', () => {
    expect(() => loadRecordings(join(createDirectory({}), 'absent'))).toThrow(
      /absent is not a directory/,
    );
  });

  it.each([
    ['a missing index', {}, /index\.json.*no such file/],
    [
      'a missing recording',
      { 'index.json': INDEX },
      /trip\.json.*no such file/,
    ],
    [
      'the allowed modes',
      { 'index.json': [{ file: 'trip.json', mode: 'boat' }] },
      /0\/mode.*walk, rideHail/,
    ],
  ])('names %s', (_name, files, expected) => {
    expect(() => loadRecordings(createDirectory(files))).toThrow(expected);
  });

  it.each([
    ['truncated JSON', '[{"lat":', /trip\.json as JSON/],
    ['an empty list', [], /trip\.json: the top level/],
    [
      'an invalid field',
      [createPoint(0), createPoint(1, { lat: 91 })],
      /trip\.json: \/1\/lat/,
    ],
    [
      'no usable point',
      [createPoint(0, { lat: 0, lng: 0 })],
      /trip\.json has no usable point/,
    ],
  ])('names a recording with %s', (_name, content, expected) => {
    expect(() => loadTrip(content)).toThrow(expected);
  });
});
