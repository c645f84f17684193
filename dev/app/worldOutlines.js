import { feature } from 'topojson-client';

// Leaflet would draw a ring that crosses 180° as a band around the world.
function unwrapRing(ring) {
  const longitudes = ring.map(([longitude]) => longitude);
  const isCrossing = Math.max(...longitudes) - Math.min(...longitudes) > 350;
  return ring.map(([longitude, latitude]) => [
    latitude,
    isCrossing && longitude < 0 ? longitude + 360 : longitude,
  ]);
}

/** Resolves to the countries' outer rings, as [latitude, longitude] pairs. */
export async function loadWorldOutlines() {
  const { default: world } = await import('world-atlas/countries-50m.json');
  return feature(world, world.objects.countries)
    .features.filter(({ properties }) => properties.name !== 'Antarctica')
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map(([outerRing]) => unwrapRing(outerRing));
}
