import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCallable } from '../../hooks/useAction';
import { selectIsOffline } from '../../store/selectors';
import { formatTimeAgo } from '../../utils/format';
import { colors, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Dot } from '../common/Dot';
import { Touchable } from '../common/Touchable';
import { Byline } from '../posts/Byline';

export function NotificationCard({ notification }) {
  const { id, pulseId, replyId, replyAuthorHandle, replyText, read, createdAt } = notification;
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const markRead = useCallable('markNotificationsRead');

  function openReply() {
    if (!read && !isOffline) markRead.run({ ids: [id] });
    navigation.navigate('PulseDetail', { pulseId, replyId });
  }

  return (
    <Card role="article" edgeColor={read ? null : colors.glow} isPadded={false}>
      <Touchable style={styles.body} onPress={openReply}>
        <Byline
          handle={replyAuthorHandle}
          createdAt={createdAt}
          formatAge={(ageMs) => `replied ${formatTimeAgo(ageMs)}`}
        />
        <AppText
          variant={replyText ? 'body' : 'aside'}
          color={read ? colors.soft : colors.ink}
          numberOfLines={3}
        >
          {replyText ?? 'This reply is hidden while a moderator looks at it.'}
        </AppText>
        {!read && (
          <View collapsable={false} role="img" aria-label="Unread" style={styles.unread}>
            <Dot />
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.md },
  unread: { position: 'absolute', top: spacing.lg, right: spacing.md },
});
