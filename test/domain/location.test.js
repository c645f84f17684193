import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getBearingDegrees,
  getDistanceMeters,
  jitterCoordinate,
  toRadians,
} from '@glowworm/domain/geo';
import { getTileBounds, getTileCenter, getTileId, isValidTileId } from '@glowworm/domain/tiles';
import * as fc from 'fast-check';
import { loadCases, testEach } from '../support/cases.js';
import { assertProperty, createRandom } from '../support/random.js';

const KILOMETERS_PER_DEGREE = 111.195;
const LONDON = { latitude: 51.5072, longitude: -0.1276 };
const BUCKET_COUNT = 10;
// The 0.1% critical value of chi-squared with nine degrees of freedom.
const MAX_CHI_SQUARED = 27.88;

function createDegreesArbitrary(max) {
  return fc.oneof(
    fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((value) => value / 1e4),
    fc.constantFrom(-max, max, 0.001 - max, max - 0.001),
  );
}
const coordinates = fc.record({
  latitude: createDegreesArbitrary(90),
  longitude: createDegreesArbitrary(180),
});

function assertUniformJitter(getFraction) {
  const random = createRandom('jitter');
  const expectedCount = 2000;
  const counts = Array(BUCKET_COUNT).fill(0);
  for (let index = 0; index < expectedCount * BUCKET_COUNT; index += 1) {
    counts[Math.floor(getFraction(jitterCoordinate(LONDON, random)) * BUCKET_COUNT)] += 1;
  }
  const chiSquared = counts.reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  assert.ok(chiSquared < MAX_CHI_SQUARED, `bucket counts ${counts}`);
}

for (const { place, lat, lon, tileId, widthKm } of loadCases('tiles')) {
  test(`${place} is on tile ${tileId}`, () => {
    assert.equal(getTileId({ latitude: lat, longitude: lon }), tileId);
  });

  test(`the tile of ${place} is ${widthKm} km wide`, () => {
    const { west, east } = getTileBounds(tileId);
    const width =
      (east - west) * KILOMETERS_PER_DEGREE * Math.cos(toRadians(getTileCenter(tileId).latitude));
    assert.ok(Math.abs(width - widthKm) < 0.01, `width ${width}`);
  });
}

testEach('isValidTileId', isValidTileId, [
  ['0_2', true],
  ['0_3', false],
  ['4000_0', false],
  ['2000_7999', false],
  ['03144_2487', false],
  ['-1_0', false],
  ['51.5_0.1', false],
  ['3144_2487\n', false],
]);

test('jitter stays within 500 m', () => {
  assertProperty(coordinates, fc.integer(), (origin, seed) => {
    assert.ok(getDistanceMeters(origin, jitterCoordinate(origin, createRandom(seed))) <= 500);
  });
});

test('jitter gives a valid tile, at the poles and across 180° too', () => {
  assertProperty(coordinates, fc.integer(), (origin, seed) => {
    assert.ok(isValidTileId(getTileId(jitterCoordinate(origin, createRandom(seed)))));
  });
});

test('jitter is uniform in distance', () => {
  assertUniformJitter((point) => getDistanceMeters(LONDON, point) / 500);
});

test('jitter is uniform in bearing', () => {
  assertUniformJitter((point) => getBearingDegrees(LONDON, point) / 360);
});

test('the centre of a tile is on that tile', () => {
  assertProperty(coordinates.map(getTileId), (tileId) => {
    assert.equal(getTileId(getTileCenter(tileId)), tileId);
  });
});
