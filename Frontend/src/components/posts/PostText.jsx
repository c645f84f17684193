import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

export function PostText({ post, ...textProps }) {
  return (
    <>
      <AppText style={styles.text} {...textProps}>
        {post.text}
      </AppText>
      {post.status === 'hidden' && <Chip label="Under review. Hidden from others for now." />}
    </>
  );
}

// Clipping keeps stacked combining marks from drawing over other rows.
const styles = StyleSheet.create({ text: { overflow: 'hidden' } });
