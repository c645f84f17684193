import { useEffect } from 'react';
import { Animated, Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';
import { applyOpacity, colors, radii, sizes, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Row } from './Layout';

/** Open while mounted. It covers toasts, so close it before running an action that may fail. */
export function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const entryStyle = useEntryAnimation({ durationMs: 280, fromY: spacing.xl });
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top + spacing.md }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, entryStyle]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grabber} />
              <Row isSpread>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                <IconButton label="Close" Icon={XIcon} variant="plain" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={onClose} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first in focus order and still sits at the bottom.
  backdrop: {
    flex: 1,
    flexDirection: 'column-reverse',
    backgroundColor: applyOpacity(colors.night, 0.75),
  },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxAppWidth,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.raised,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
