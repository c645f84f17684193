const MAX_JITTER_METERS = 500;
const EARTH_RADIUS_METERS = 6_371_000;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Wraps into [-180, 180). */
export function wrapLongitude(longitude) {
  return ((((longitude + 180) % 360) + 360) % 360) - 180;
}

export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from, to) {
  const fromLatitude = toRadians(from.latitude);
  const toLatitude = toRadians(to.latitude);
  const longitudeDelta = toRadians(to.longitude - from.longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

// Works on a unit vector, because the usual asin formula loses precision at the poles.
function offsetCoordinate(origin, bearingRadians, distanceMeters) {
  const latitude = toRadians(origin.latitude);
  const angle = distanceMeters / EARTH_RADIUS_METERS;
  const north = Math.sin(angle) * Math.cos(bearingRadians);
  const x = Math.cos(angle) * Math.cos(latitude) - north * Math.sin(latitude);
  const y = Math.sin(angle) * Math.sin(bearingRadians);
  const z = Math.cos(angle) * Math.sin(latitude) + north * Math.cos(latitude);
  return {
    latitude: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    longitude: wrapLongitude(origin.longitude + toDegrees(Math.atan2(y, x))),
  };
}

/** `random` returns a number in [0, 1). */
export function jitterCoordinate(coordinate, random) {
  return offsetCoordinate(coordinate, random() * 2 * Math.PI, random() * MAX_JITTER_METERS);
}
