import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../components/common/AppText';
import { Dot } from '../components/common/Dot';
import { IconButton } from '../components/common/IconButton';
import { HandIcon, MapIcon, PlusIcon, SparklesIcon, UserIcon } from '../components/common/icons';
import { Touchable } from '../components/common/Touchable';
import { useHasOpenReports } from '../hooks/useHasOpenReports';
import { selectIsOffline } from '../store/selectors';
import { applyOpacity, colors, MAX_DISPLAY_FONT_SCALE, spacing } from '../utils/tokens';

const TABS = {
  Colony: { label: 'Colony', Icon: SparklesIcon },
  Map: { label: 'Map', Icon: MapIcon },
  RollCall: { label: 'Roll Call', Icon: HandIcon },
  Me: { label: 'Me', Icon: UserIcon },
};
// iOS has no trait for a tab.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
const COMPOSE_SIZE = 56;
const COMPOSE_RISE = 18;
const PRELOAD_DELAY_MS = 1000;

function Tab({ route, isSelected, hasDot, navigation, style }) {
  const { label, Icon } = TABS[route.name];
  const color = isSelected ? colors.glow : colors.soft;

  function selectTab() {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={hasDot ? `${label}, reports are waiting` : label}
      aria-selected={isSelected}
      style={[styles.tab, style]}
      onPress={selectTab}
    >
      <View>
        <Icon size={22} color={color} />
        {hasDot && <Dot style={styles.dot} />}
      </View>
      <AppText
        variant="tab"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Renders the other tabs once the start is over, so that a first tap only has to show one. */
function useTabPreloading(navigation) {
  useEffect(() => {
    const timer = setTimeout(
      () =>
        Object.keys(TABS)
          .slice(1)
          .forEach((name) => navigation.preload(name)),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);
}

export function TabBar({ state, navigation, insets }) {
  useTabPreloading(navigation);
  const isOffline = useSelector(selectIsOffline);
  const hasOpenReports = useHasOpenReports();
  return (
    <View role="navigation" style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            route={route}
            navigation={navigation}
            isSelected={index === state.index}
            hasDot={route.name === 'Me' && hasOpenReports}
            style={route.name === 'RollCall' && styles.afterCompose}
          />
        ))}
      </View>
      <IconButton
        label="New pulse"
        Icon={PlusIcon}
        iconSize={26}
        variant="primary"
        disabled={isOffline}

        style={[styles.compose, !isOffline && styles.composeHalo]}
        onPress={() => navigation.navigate('Compose')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The raised button stays inside this view's bounds, where Android delivers touches.
  container: { marginTop: -COMPOSE_RISE, paddingTop: COMPOSE_RISE, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm + spacing.xs },
  afterCompose: { marginLeft: COMPOSE_SIZE + spacing.sm },
  dot: { position: 'absolute', top: -2, right: -4 },
  compose: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: COMPOSE_SIZE,
    height: COMPOSE_SIZE,
  },
  composeHalo: { boxShadow: `0 0 14px 4px ${applyOpacity(colors.glow, 0.3)}` },
});
