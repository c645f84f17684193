import { getTotalCount, sumCounts } from './feelings.js';
import { getDistanceMeters, wrapLongitude } from './geo.js';
import { getTileCenter, parseGridId } from './tiles.js';

// One time zone wide: asking for a region tells the server little that a member's zone does not.
export const REGION_DEGREES = 15;
export const MAX_REGIONS_PER_QUERY = 6;
const CELL_DEGREES = 1;

function getGridId({ latitude, longitude }, stepDegrees) {
  const rowIndex = Math.floor((latitude + 90) / stepDegrees);
  const columnIndex = Math.floor((wrapLongitude(longitude) + 180) / stepDegrees);
  return `${rowIndex}_${columnIndex}`;
}

function getCellCenter(cellId) {
  const [rowIndex, columnIndex] = parseGridId(cellId);
  return {
    latitude: (rowIndex + 0.5) * CELL_DEGREES - 90,
    longitude: (columnIndex + 0.5) * CELL_DEGREES - 180,
  };
}

function sortByTotalCount(points) {
  return points.sort((a, b) => b.totalCount - a.totalCount || (a.id < b.id ? -1 : 1));
}

function createPoint(id, center, counts) {
  return { id, center, counts, totalCount: getTotalCount(counts) };
}

export function getRegionId(coordinate) {
  return getGridId(coordinate, REGION_DEGREES);
}

/** Adds up `{ tileId: counts }` into the `{ cellId: counts }` of the zoomed-out map. */
export function summarizeTiles(tiles) {
  const cells = {};
  for (const [tileId, counts] of Object.entries(tiles)) {
    const cellId = getGridId(getTileCenter(tileId), CELL_DEGREES);
    cells[cellId] = sumCounts([cells[cellId] ?? {}, counts]);
  }
  return cells;
}

/** Returns the world summary's cells as `{ id, center, counts, totalCount }`, busiest first. */
export function listCells(summary) {
  const entries = Object.values(summary?.regions ?? {}).flatMap(Object.entries);
  return sortByTotalCount(
    entries.map(([id, counts]) => createPoint(id, getCellCenter(id), counts)),
  );
}

/** Returns the regions' tiles in the same shape and order as `listCells`. */
export function listTiles(regions) {
  const entries = regions.flatMap((region) => Object.entries(region.tiles));
  return sortByTotalCount(
    entries.map(([id, counts]) => createPoint(id, getTileCenter(id), counts)),
  );
}

export function sortByDistance(points, origin) {
  return points
    .map((point) => ({ ...point, distanceMeters: getDistanceMeters(origin, point.center) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

/**
 * Returns the distinct regions of `coordinates`, earlier ones first, as many as one query
 * takes.
 */
export function selectRegionIds(coordinates) {
  return [...new Set(coordinates.map(getRegionId))].slice(0, MAX_REGIONS_PER_QUERY).sort();
}
