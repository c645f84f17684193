import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDominantFeeling } from '@glowworm/domain/feelings';
import { getCountOpacity } from '@glowworm/domain/feelingsMap';
import { getRegionId, listCells, listTiles, summarizeTiles } from '@glowworm/domain/mapRegions';
import { createMapShapes, getViewportRegionIds } from '@glowworm/domain/mapShapes';
import * as fc from 'fast-check';
import { assertProperty } from '../support/random.js';

function createMapData(tileIds) {
  const tiles = Object.fromEntries(tileIds.map((tileId) => [tileId, { calm: 3 }]));
  return {
    tiles: listTiles([{ tiles }]),
    cells: listCells({ regions: { any: summarizeTiles(tiles) } }),
  };
}

function createViewport(center, span) {
  return { ...center, latitudeDelta: span, longitudeDelta: span };
}

const denseMap = createMapData(
  Array.from(
    { length: 2000 },
    (_, index) => `${3120 + (index % 50)}_${2470 + Math.floor(index / 50)}`,
  ),
);

test('a tie goes to the feeling listed first', () => {
  assert.equal(getDominantFeeling({ sad: 2, tired: 2, calm: 1 }), 'tired');
});

test('opacity rises with the count', () => {
  assert.ok(getCountOpacity(3) < getCountOpacity(10));
});

test('the busiest tile stays translucent', () => {
  assert.equal(getCountOpacity(1_000_000), 0.9);
});

test('summary cells add up to the tiles', () => {
  assert.equal(
    denseMap.cells.reduce((sum, cell) => sum + cell.totalCount, 0),
    6000,
  );
});

test('2,000 lit tiles draw 1 to 300 shapes at any zoom', () => {
  const spans = fc.integer({ min: -40, max: 70 }).map((exponent) => 2 ** (exponent / 10));
  assertProperty(fc.constantFrom(...denseMap.tiles), spans, ({ center }, span) => {
    const { length } = createMapShapes({ ...denseMap, viewport: createViewport(center, span) });
    assert.ok(length >= 1 && length <= 300, `${length} shapes`);
  });
});

test('a viewport across 180° draws the tiles on both sides', () => {
  const viewport = createViewport({ latitude: -16.8, longitude: 180 }, 0.5);
  const shapes = createMapShapes({ ...createMapData(['1626_0', '1626_7657']), viewport });
  assert.deepEqual(
    shapes.map((shape) => shape.id),
    ['1626_0', '1626_7657'],
  );
});

test('the regions requested for a viewport cover every point in it', () => {
  const centers = fc.record({
    latitude: fc.integer({ min: -80, max: 80 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  });
  const offsets = fc.integer({ min: -150, max: 150 }).map((value) => value / 100);
  assertProperty(centers, offsets, offsets, (center, north, east) => {
    const point = { latitude: center.latitude + north, longitude: center.longitude + east };
    assert.ok(getViewportRegionIds(createViewport(center, 3)).includes(getRegionId(point)));
  });
});
