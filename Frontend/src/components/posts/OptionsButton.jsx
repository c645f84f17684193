import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/tokens';
import { IconButton } from '../common/IconButton';
import { EllipsisIcon } from '../common/icons';

/** Sits in its parent's corner. `onOpen` receives the target of a PostOptionsSheet. */
export function OptionsButton({ postType, post, onOpen, style }) {
  return (
    <IconButton
      label={`Options for the ${postType} by ${post.authorHandle}`}
      Icon={EllipsisIcon}
      variant="plain"
      style={[styles.corner, style]}
      onPress={() => onOpen({ postType, post })}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm + spacing.xs, right: spacing.xs },
});
