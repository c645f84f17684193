import 'leaflet/dist/leaflet.css';
import { getViewportBounds } from '@glowworm/domain/mapShapes';
import { colors } from '@glowworm/frontend/src/utils/tokens';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { loadWorldOutlines } from './worldOutlines';

const DAY_PALETTE = { water: '#B7CFE2', land: '#EFEBE2', border: '#BDB7AA' };
const NIGHT_PALETTE = { water: colors.night, land: colors.raised, border: colors.outline };
const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  zoomAnimation: false,
  zoomSnap: 0.25,
  minZoom: 1,
  maxZoom: 12,
  maxBounds: [
    [-85, -200],
    [85, 200],
  ],
};

function toBounds(viewport) {
  const { south, north, west, east } = getViewportBounds(viewport);
  return Leaflet.latLngBounds([south, west], [north, east]);
}

function toViewport(bounds) {
  const { lat, lng } = bounds.getCenter();
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

function createPolygon({ vertices, fillColor, strokeColor, strokeWidth }) {
  const points = vertices.map(({ latitude, longitude }) => [latitude, longitude]);
  return Leaflet.polygon(points, {
    fillColor,
    fillOpacity: 1,
    color: strokeColor,
    weight: strokeWidth,
    smoothFactor: 0,
  });
}

/** The browser's MapCanvas. It takes the same props as GoogleMapCanvas and needs no tile server. */
export function BrowserMapCanvas({ targetViewport, shapes, isNight, ...handlers }) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [outlines, setOutlines] = useState(null);
  const palette = isNight ? NIGHT_PALETTE : DAY_PALETTE;
  const onViewportChange = useEffectEvent(handlers.onViewportChange);
  const onShapePress = useEffectEvent(handlers.onShapePress);
  const onLoad = useEffectEvent(handlers.onLoad);

  useEffect(() => {
    const map = Leaflet.map(containerRef.current, MAP_OPTIONS);
    map.on('moveend', () => onViewportChange(toViewport(map.getBounds())));
    mapRef.current = map;
    loadWorldOutlines().then(setOutlines);
    return () => map.remove();
  }, []);

  useEffect(() => {
    mapRef.current.fitBounds(toBounds(targetViewport), { animate: false });
  }, [targetViewport]);

  useEffect(() => {
    if (!outlines) return undefined;
    const style = { fillColor: palette.land, fillOpacity: 1, color: palette.border, weight: 0.7 };
    const land = Leaflet.polygon(
      outlines.map((ring) => [ring]),
      { ...style, fillRule: 'nonzero', interactive: false },
    );
    land.addTo(mapRef.current).bringToBack();
    onLoad();
    return () => land.remove();
  }, [outlines, palette]);

  useEffect(() => {
    const polygons = shapes.map((shape) =>
      createPolygon(shape).on('click', () => onShapePress(shape)),
    );
    const layer = Leaflet.layerGroup(polygons).addTo(mapRef.current);
    return () => layer.remove();
  }, [shapes]);

  return (
    <div
      ref={containerRef}
      role="region"
      aria-label="Map of feelings"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: palette.water }}
    />
  );
}
