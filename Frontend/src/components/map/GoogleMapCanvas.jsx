import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../../utils/tokens';

// Android stays dark if the style is unset instead of empty.
const DAY_STYLE = [];
const NIGHT_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.raised }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.soft }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.night }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.night }] },
];
// Any closer would suggest more precision than a tile has.
const MAX_ZOOM_LEVEL = 12;

// react-native-maps leaves stale polygons on Android when one is inserted before another, and on
// iOS ignores a reorder or a resize. Any such change therefore remounts them all.
function getGeometryKey(shapes) {
  return shapes.map(({ id, vertices }) => `${id}@${vertices[0].longitude.toFixed(2)}`).join();
}

/** Moves to `targetViewport` whenever that object changes, and reports where the member pans. */
export function GoogleMapCanvas({
  targetViewport,
  shapes,
  isNight,
  onShapePress,
  onViewportChange,
  onLoad,
}) {
  const mapRef = useRef(null);
  const [initialViewport] = useState(targetViewport);

  useEffect(() => {
    if (targetViewport !== initialViewport) mapRef.current.animateToRegion(targetViewport, 0);
  }, [initialViewport, targetViewport]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={initialViewport}
      customMapStyle={isNight ? NIGHT_STYLE : DAY_STYLE}
      userInterfaceStyle="light"
      maxZoomLevel={MAX_ZOOM_LEVEL}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region) => onViewportChange(region)}
    >
      <Fragment key={getGeometryKey(shapes)}>
        {shapes.map((shape) => (
          <Polygon
            key={shape.id}
            coordinates={shape.vertices}
            fillColor={shape.fillColor}
            strokeColor={shape.strokeColor}
            strokeWidth={shape.strokeWidth}
            tappable
            onPress={() => onShapePress(shape)}
          />
        ))}
      </Fragment>
    </MapView>
  );
}
