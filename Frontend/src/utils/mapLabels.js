import { getBearingDegrees, getDistanceMeters } from '@glowworm/domain/geo';
import { getTileCenter } from '@glowworm/domain/tiles';
import { formatNumber } from './format';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

function formatDegrees(degrees, positiveSuffix, negativeSuffix) {
  return `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? negativeSuffix : positiveSuffix}`;
}

/** Describes a tile relative to `originTileId`, or by its position when there is none. */
export function describeTileLocation(tileId, originTileId) {
  if (tileId === originTileId) return 'Your last tile';
  const center = getTileCenter(tileId);
  if (!originTileId) {
    return `Near ${formatDegrees(center.latitude, 'N', 'S')}, ${formatDegrees(center.longitude, 'E', 'W')}`;
  }

  const origin = getTileCenter(originTileId);
  const kilometers = Math.round(getDistanceMeters(origin, center) / 1000);
  const pointIndex = Math.round(getBearingDegrees(origin, center) / 45) % COMPASS_POINTS.length;
  return `${formatNumber(kilometers)} km ${COMPASS_POINTS[pointIndex]} of your last tile`;
}
