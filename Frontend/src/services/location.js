import { jitterCoordinate } from '@glowworm/domain/geo';
import { getTileId } from '@glowworm/domain/tiles';
import { MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';
import * as Location from 'expo-location';
import { getRandomFraction } from './random';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

async function getPosition() {
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return lastKnown ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
}

export async function requestLocationPermission() {
  const { status } = await Location.requestForegroundPermissionsAsync();
  return status === 'granted';
}

/**
 * Resolves to the jittered tile id, or null if no position comes. No coordinate leaves this
 * file.
 */
export async function findCurrentTileId() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null);
  });
  const position = await Promise.race([getPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  return position && getTileId(jitterCoordinate(position.coords, getRandomFraction));
}
