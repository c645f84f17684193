import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/tokens';
import { Aside, LoadingState } from './Placeholders';

function Separator() {
  return <View style={styles.separator} />;
}

function ListStatus({ list, emptyState, endMessage }) {
  const isEmpty = list.items.length === 0;
  if (!list.isComplete) return <LoadingState cardCount={isEmpty ? 3 : 1} />;
  if (isEmpty) return emptyState;
  return endMessage && <Aside>{endMessage}</Aside>;
}

/** Draws a `{ items, isComplete }` list, with its loading, empty and end states. */
export function LiveList({ list, emptyState, endMessage, footer, ...listProps }) {
  return (
    <FlatList
      data={list.items}
      onViewableItemsChanged={list.onViewableItemsChanged}
      initialNumToRender={5}
      windowSize={5}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={
        <View style={[styles.footer, list.items.length > 0 && styles.footerAfterRows]}>
          {footer}
          <ListStatus list={list} emptyState={emptyState} endMessage={endMessage} />
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  separator: { height: spacing.sm + spacing.xs },
  footer: { gap: spacing.sm },
  footerAfterRows: { paddingTop: spacing.sm + spacing.xs },
});
