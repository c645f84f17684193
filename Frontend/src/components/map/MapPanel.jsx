import { isNightTime } from '@glowworm/domain/feelingsMap';
import { SECOND_MS } from '@glowworm/domain/time';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useMapViewport } from '../../hooks/useMapViewport';
import { useNow } from '../../hooks/useNow';
import { selectIsForeground, selectTimezone } from '../../store/selectors';
import { colors, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NO_TILES_MESSAGE } from './TileList';
import { TileDetails } from './TileDetails';

// The map library has no failure event, so a map that never loads counts as failed.
const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** `onFailure` must be memoized. */
export function MapPanel({ overview, onFailure }) {
  const { MapCanvas } = useServices();
  const isNight = isNightTime(useNow(), useSelector(selectTimezone));
  const isForeground = useSelector(selectIsForeground);
  const { canvasProps, selectedTile, clearSelection } = useMapViewport(overview, isNight);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    if (hasLoaded || !isForeground) return undefined;
    const timer = setTimeout(onFailure, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, isForeground, onFailure]);

  return (
    <View style={styles.panel}>
      <ErrorBoundary fallback={null} onError={onFailure}>
        <MapCanvas {...canvasProps} onLoad={() => setHasLoaded(true)} />
      </ErrorBoundary>
      <ScrollView style={styles.overlay}>
        {selectedTile && <TileDetails counts={selectedTile.counts} onClose={clearSelection} />}
        {overview.cells.length === 0 && (
          <Card>
            <AppText isCentered>Nothing glows yet. {NO_TILES_MESSAGE}</AppText>
          </Card>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.card },
  // The bottom margin keeps Google's logo visible, as its terms require.
  overlay: { flexGrow: 0, marginHorizontal: spacing.md, marginBottom: spacing.xl },
});
