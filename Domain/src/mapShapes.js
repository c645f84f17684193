import { getDominantFeeling, getTotalCount, sumCounts } from './feelings.js';
import { getCountOpacity } from './feelingsMap.js';
import { toRadians, wrapLongitude } from './geo.js';
import { REGION_DEGREES, selectRegionIds } from './mapRegions.js';
import { getTileBounds, TILE_DEGREES } from './tiles.js';

// A viewport is `{ latitude, longitude, latitudeDelta, longitudeDelta }`, as in react-native-maps.

// Google's map lags beyond about this many polygons.
const MAX_SHAPE_COUNT = 300;
const MAX_TILE_VIEW_DEGREES = 3;
const CLUSTERS_PER_VIEWPORT_WIDTH = 9;
const CIRCLE_VERTEX_COUNT = 24;

function getCorners({ south, north, west, east }) {
  return [
    { latitude: south, longitude: west },
    { latitude: south, longitude: east },
    { latitude: north, longitude: east },
    { latitude: north, longitude: west },
  ];
}

function isTileZoom({ latitudeDelta, longitudeDelta }) {
  return latitudeDelta <= MAX_TILE_VIEW_DEGREES && longitudeDelta <= REGION_DEGREES;
}

/** The margin keeps a shape whose centre has just left the viewport. */
function filterByViewport(points, viewport, marginDegrees) {
  const longitudeMargin = marginDegrees / Math.cos(toRadians(viewport.latitude));
  return points.filter(
    ({ center }) =>
      Math.abs(center.latitude - viewport.latitude) <= viewport.latitudeDelta / 2 + marginDegrees &&
      Math.abs(wrapLongitude(center.longitude - viewport.longitude)) <=
        viewport.longitudeDelta / 2 + longitudeMargin,
  );
}

/** The distance on a Mercator projection, in degrees of longitude. */
function getProjectedDistance(from, to) {
  return Math.hypot(
    wrapLongitude(to.longitude - from.longitude),
    (to.latitude - from.latitude) / Math.cos(toRadians(from.latitude)),
  );
}

function getCircleVertices(center, radiusDegrees) {
  const latitudeRadius = radiusDegrees * Math.cos(toRadians(center.latitude));
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      latitude: center.latitude + latitudeRadius * Math.sin(angle),
      longitude: center.longitude + radiusDegrees * Math.cos(angle),
    };
  });
}

function getFill(counts) {
  return { feeling: getDominantFeeling(counts), opacity: getCountOpacity(getTotalCount(counts)) };
}

function createTileShape({ id, center, counts }) {
  return { id, kind: 'tile', center, vertices: getCorners(getTileBounds(id)), ...getFill(counts) };
}

/** `points` is sorted busiest first, so each cluster is centred on its busiest point. */
function createClusterShapes(points, viewport, kind) {
  const spacing = viewport.longitudeDelta / CLUSTERS_PER_VIEWPORT_WIDTH;
  const clusters = [];
  for (const point of points) {
    const cluster = clusters.find(
      ([first]) => getProjectedDistance(first.center, point.center) < spacing,
    );
    if (cluster) cluster.push(point);
    else if (clusters.length < MAX_SHAPE_COUNT) clusters.push([point]);
  }
  return clusters.map((cluster) => {
    const [{ id, center }] = cluster;
    const fill = getFill(sumCounts(cluster.map((point) => point.counts)));
    const vertices = getCircleVertices(center, (spacing / 2) * fill.opacity);
    return { id: `${kind}:${id}`, kind, center, vertices, ...fill };
  });
}

export function getViewportBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

export function getViewportRegionIds(viewport) {
  if (!isTileZoom(viewport)) return [];
  return selectRegionIds(getCorners(getViewportBounds(viewport)));
}

/** Returns at most MAX_SHAPE_COUNT polygons, of kind 'tile', 'tileCluster' or 'cellCluster'. */
export function createMapShapes({ cells, tiles, viewport }) {
  if (!isTileZoom(viewport)) {
    const visibleCells = filterByViewport(cells, viewport, viewport.latitudeDelta / 4);
    return createClusterShapes(visibleCells, viewport, 'cellCluster');
  }
  const visibleTiles = filterByViewport(tiles, viewport, TILE_DEGREES);
  return visibleTiles.length <= MAX_SHAPE_COUNT
    ? visibleTiles.map(createTileShape)
    : createClusterShapes(visibleTiles, viewport, 'tileCluster');
}
