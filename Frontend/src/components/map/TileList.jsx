import { getDominantFeeling } from '@glowworm/domain/feelings';
import { getRegionId, selectRegionIds, sortByDistance } from '@glowworm/domain/mapRegions';
import { getTileCenter } from '@glowworm/domain/tiles';
import { useMemo } from 'react';
import { useRegionTiles } from '../../hooks/useMapData';
import { describeTileLocation } from '../../utils/mapLabels';
import { feelingColors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FeelingCounts } from '../common/Feelings';
import { Column } from '../common/Layout';
import { LiveList } from '../common/LiveList';
import { Aside, EmptyState } from '../common/Placeholders';

export const NO_TILES_MESSAGE =
  'A tile lights up once three different people have dropped a feeling on it in a day.';

function sortFromTile(points, tileId) {
  return tileId ? sortByDistance(points, getTileCenter(tileId)) : points;
}

function TileRow({ tile, lastTileId }) {
  const feeling = getDominantFeeling(tile.counts);
  return (
    <Card role="article" accessible edgeColor={feelingColors[feeling]} gap="sm">
      <Column>
        <AppText variant="pulse">Mostly {feeling}</AppText>
        <AppText variant="caption">{describeTileLocation(tile.id, lastTileId)}</AppText>
      </Column>
      <FeelingCounts counts={tile.counts} />
    </Card>
  );
}

/** Lists the tiles nearest to the member's last one, or else the busiest. */
export function TileList({ overview: { cells, lastDrop }, isFallback }) {
  const lastTileId = lastDrop?.tileId;
  const cellCenters = useMemo(
    () => sortFromTile(cells, lastTileId).map((cell) => cell.center),
    [cells, lastTileId],
  );
  const regionIds = selectRegionIds(cellCenters);
  const tiles = useRegionTiles(regionIds);
  const sortedTiles = useMemo(() => sortFromTile(tiles ?? [], lastTileId), [tiles, lastTileId]);

  const isEmpty = cells.length === 0;
  const hasEveryRegion = cellCenters.every((center) => regionIds.includes(getRegionId(center)));
  return (
    <LiveList
      list={{ items: isEmpty ? [] : sortedTiles, isComplete: isEmpty || sortedTiles.length > 0 }}
      renderItem={({ item }) => <TileRow tile={item} lastTileId={lastTileId} />}
      ListHeaderComponent={
        isFallback && <Aside>The map could not load, so here is the list.</Aside>
      }
      emptyState={<EmptyState title="Nothing glows yet" message={NO_TILES_MESSAGE} />}
      endMessage={
        hasEveryRegion ? 'That is every lit tile.' : 'More tiles glow in other parts of the world.'
      }
    />
  );
}
