import { toRadians } from './geo.js';

export const TILE_DEGREES = 0.045;
const ROW_COUNT = 4000;
// No leading zeros, so that each tile has exactly one id.
const TILE_ID = /^(0|[1-9]\d{0,3})_(0|[1-9]\d{0,3})$/;

function getColumnCount(rowIndex) {
  const centerLatitude = (rowIndex + 0.5) * TILE_DEGREES - 90;
  return Math.max(1, Math.floor((360 * Math.cos(toRadians(centerLatitude))) / TILE_DEGREES));
}

/** Splits a `<row>_<column>` id into its two indexes. */
export function parseGridId(gridId) {
  return gridId.split('_').map(Number);
}

export function getTileId({ latitude, longitude }) {
  const rowIndex = Math.min(ROW_COUNT - 1, Math.floor((latitude + 90) / TILE_DEGREES));
  const columnCount = getColumnCount(rowIndex);
  const columnIndex = Math.floor(((longitude + 180) / 360) * columnCount) % columnCount;
  return `${rowIndex}_${columnIndex}`;
}

export function isValidTileId(tileId) {
  if (!TILE_ID.test(tileId)) return false;
  const [rowIndex, columnIndex] = parseGridId(tileId);
  return rowIndex < ROW_COUNT && columnIndex < getColumnCount(rowIndex);
}

export function getTileBounds(tileId) {
  const [rowIndex, columnIndex] = parseGridId(tileId);
  const widthDegrees = 360 / getColumnCount(rowIndex);
  return {
    south: rowIndex * TILE_DEGREES - 90,
    north: (rowIndex + 1) * TILE_DEGREES - 90,
    west: columnIndex * widthDegrees - 180,
    east: (columnIndex + 1) * widthDegrees - 180,
  };
}

export function getTileCenter(tileId) {
  const { south, north, west, east } = getTileBounds(tileId);
  return { latitude: (south + north) / 2, longitude: (west + east) / 2 };
}
