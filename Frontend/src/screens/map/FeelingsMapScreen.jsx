import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { TitleHeader } from '../../components/common/Headers';
import { IconButton } from '../../components/common/IconButton';
import { ListIcon, MapIcon } from '../../components/common/icons';
import { Column } from '../../components/common/Layout';
import { LoadingState } from '../../components/common/Placeholders';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { DropControl } from '../../components/map/DropControl';
import { MapLegend } from '../../components/map/MapLegend';
import { MapPanel } from '../../components/map/MapPanel';
import { TileList } from '../../components/map/TileList';
import { useMapOverview } from '../../hooks/useMapData';
import { useMapMode } from '../../hooks/useMapMode';
import { spacing } from '../../utils/tokens';

function MapContent({ mode }) {
  const overview = useMapOverview();
  if (!overview) {
    return (
      <ScrollContent>
        <LoadingState cardCount={1} />
      </ScrollContent>
    );
  }
  if (mode.isListShown) return <TileList overview={overview} isFallback={mode.hasMapFailed} />;
  return <MapPanel overview={overview} onFailure={mode.reportMapFailure} />;
}

// Unmounting behind another screen closes the listeners and unloads Google's map.
function FocusedMapContent({ mode }) {
  // Deferred, so that a tab change paints before the map is built or torn down.
  const isShown = useDeferredValue(useIsFocused(), false);
  return isShown && <MapContent mode={mode} />;
}

export function FeelingsMapScreen() {
  const mode = useMapMode();
  const toggleButton = mode.isMapAvailable && (
    <IconButton
      label={mode.isListShown ? 'Show the map' : 'Show the list'}
      Icon={mode.isListShown ? MapIcon : ListIcon}
      onPress={mode.toggleMode}
    />
  );

  return (
    <Screen
      header={<TitleHeader title="Feelings Map" subtitle="Last 24 hours" action={toggleButton} />}
      hasBottomBar
    >
      <MapLegend />
      <Column fills>
        <FocusedMapContent mode={mode} />
      </Column>
      <Column style={styles.footer}>
        <DropControl />
      </Column>
    </Screen>
  );
}

// The bottom padding clears the raised Compose button.
const styles = StyleSheet.create({
  footer: { padding: spacing.md, paddingTop: spacing.sm + spacing.xs, paddingBottom: spacing.xl },
});
