import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/selectors';
import { colors, radii, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Dot } from './Dot';
import { Column } from './Layout';

const SKELETON_LINE_WIDTHS = ['40%', '90%', '65%'];

export function Aside({ children }) {
  return (
    <AppText variant="aside" isCentered style={styles.aside}>
      {children}
    </AppText>
  );
}

export function EmptyState({ title, message }) {
  return (
    <Column gap="sm" style={styles.empty}>
      <View style={styles.light}>
        <View style={styles.thread} />
        <Dot />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.soft} isCentered>
        {message}
      </AppText>
    </Column>
  );
}

/** Skeleton cards, or a plain line when nothing can load. */
export function LoadingState({ cardCount = 3 }) {
  const isOffline = useSelector(selectIsOffline);
  if (isOffline) return <Aside>More will load when you are back online.</Aside>;
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="md">
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  aside: { paddingVertical: spacing.sm },
  empty: { padding: spacing.md },
  light: { alignItems: 'center', marginBottom: spacing.sm },
  thread: { width: 1, height: 40, backgroundColor: colors.outline },
  skeletonLine: { height: 14, borderRadius: radii.pill, backgroundColor: colors.raised },
});
