import { listCells, listTiles } from '@glowworm/domain/mapRegions';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { queries } from '../services/queries';
import { selectUserId } from '../store/selectors';
import { useLiveDocument, useLiveQuery } from './useLiveData';

/** The world's lit cells and the member's last tile, or undefined until both have loaded. */
export function useMapOverview() {
  const summary = useLiveDocument('mapSummaries/world');
  const drops = useLiveQuery(queries.getLastDrop({ userId: useSelector(selectUserId) }));
  const cells = useMemo(() => listCells(summary), [summary]);
  return summary === undefined || !drops ? undefined : { cells, lastDrop: drops[0] };
}

/** The lit tiles of the last regions loaded, or undefined before the first have. */
export function useRegionTiles(regionIds) {
  const regions = useLiveQuery(queries.getMapRegions({ regionIds }), regionIds.length > 0);
  return useMemo(() => regions && listTiles(regions), [regions]);
}
