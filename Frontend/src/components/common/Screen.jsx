import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../utils/tokens';
import { OfflineBanner } from './OfflineBanner';
import { Specks } from './Specks';

/** `footer` stays above the keyboard. `hasBottomBar` leaves the bottom inset to the tab bar. */
export function Screen({ header, footer, hasBottomBar, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: hasBottomBar ? 0 : insets.bottom },
      ]}
    >
      <Specks />
      {/* Android needs padding too: in edge-to-edge mode the window no longer resizes. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <OfflineBanner />
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollContent({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function ScrollScreen({ children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
