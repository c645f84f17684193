import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { colors, sizes } from '../../utils/tokens';

export function AppFrame({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="light" />
      <View style={styles.column}>{children}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: colors.night },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxAppWidth },
});
