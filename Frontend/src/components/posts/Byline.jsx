import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatTimeAgo } from '../../utils/format';
import { colors, radii, sizes } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

/** Its own component, so that a passing minute re-renders only this text. */
export function PostAge({ createdAt, formatAge = formatTimeAgo }) {
  return <AppText variant="caption">{formatAge(useNow() - createdAt)}</AppText>;
}

export function Byline({ handle, ...ageProps }) {
  return (
    <Row style={styles.byline}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="strong" color={colors.glow}>
          {handle[0].toUpperCase()}
        </AppText>
      </View>
      <Column fills>
        <AppText variant="strong">{handle}</AppText>
        <PostAge {...ageProps} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the options button.
  byline: { paddingRight: sizes.avatar },
  avatar: {
    minWidth: sizes.avatar,
    minHeight: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
