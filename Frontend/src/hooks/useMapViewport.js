import { createMapShapes, getViewportRegionIds } from '@glowworm/domain/mapShapes';
import { getTileCenter } from '@glowworm/domain/tiles';
import { useMemo, useState } from 'react';
import { applyOpacity, colors, feelingColors } from '../utils/tokens';
import { useRegionTiles } from './useMapData';

const WORLD_CENTER = { latitude: 30, longitude: 0 };
const SPANS_IN_DEGREES = { continent: 50, cellCluster: 1.3, tileCluster: 0.4, tile: 0.9 };

function createViewport(center, spanName) {
  const span = SPANS_IN_DEGREES[spanName];
  return { ...center, latitudeDelta: span, longitudeDelta: span };
}

function getInitialViewport({ cells, lastDrop }) {
  return lastDrop
    ? createViewport(getTileCenter(lastDrop.tileId), 'tile')
    : createViewport(cells[0]?.center ?? WORLD_CENTER, 'continent');
}

function applyShapeStyle(shape, { isSelected, isNight }) {
  const color = feelingColors[shape.feeling];
  const selectionColor = isNight ? colors.ink : colors.night;
  return {
    ...shape,
    fillColor: applyOpacity(color, shape.opacity),
    strokeColor: isSelected ? selectionColor : applyOpacity(isNight ? color : colors.night, 0.5),
    strokeWidth: isSelected ? 3 : 1,
  };
}

/** Drives a MapCanvas. The viewport lives only in this component state. */
export function useMapViewport({ cells, lastDrop }, isNight) {
  const [targetViewport, setTargetViewport] = useState(() =>
    getInitialViewport({ cells, lastDrop }),
  );
  const [viewport, setViewport] = useState(targetViewport);
  const [selectedTileId, setSelectedTileId] = useState(null);
  const [centeredDrop, setCenteredDrop] = useState(lastDrop);
  const tiles = useRegionTiles(getViewportRegionIds(viewport));

  if (lastDrop && lastDrop !== centeredDrop) {
    setCenteredDrop(lastDrop);
    setTargetViewport(getInitialViewport({ lastDrop }));
  }

  const shapes = useMemo(
    () =>
      createMapShapes({ cells, tiles: tiles ?? [], viewport }).map((shape) =>
        applyShapeStyle(shape, { isSelected: shape.id === selectedTileId, isNight }),
      ),
    [cells, isNight, selectedTileId, tiles, viewport],
  );

  function onShapePress(shape) {
    if (shape.kind === 'tile') setSelectedTileId(shape.id);
    else setTargetViewport(createViewport(shape.center, shape.kind));
  }

  return {
    canvasProps: { targetViewport, shapes, isNight, onShapePress, onViewportChange: setViewport },
    selectedTile: tiles?.find((tile) => tile.id === selectedTileId),
    clearSelection: () => setSelectedTileId(null),
  };
}
