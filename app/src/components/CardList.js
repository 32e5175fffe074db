import { memo, useState } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { corner, gap, palette } from '../constants/theme.js';
import { usePagedItems } from '../hooks/usePagedItems.js';
import { Heading } from './Card.js';

const FIRST_SCREEN_ROW_COUNT = 9;

// react-native-web mounts rows in idle callbacks, which Chromium can withhold during wheel input.
// With a deadline, it uses timers.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);

// By position, so that a new search refills the rows on screen and does not rebuild them.
const byPosition = (_item, index) => String(index);
const isRow = (item) => item !== undefined && !item.heading;

/** The items for one card under a heading; none if it has no rows. */
export const section = (heading, rows) => (rows.length > 0 ? [{ heading }, ...rows] : []);

/**
 * A list of any length, drawn as one card or as a card for each `section`. A new `pagingKey`
 * returns it to its first page.
 */
export default memo(function CardList({
  items,
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  pagingKey,
  ...props
}) {
  const [refreshing, setRefreshing] = useState(false);
  const { pagedItems, hasMore, showNextPage } = usePagedItems(items, pagingKey);

  function handleEndReached() {
    showNextPage();
    if (!hasMore) onEndReached?.();
  }

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  const renderItem = ({ item, index }) =>
    isRow(item) ? (
      <CardRow
        item={item}
        index={index}
        isFirst={!isRow(items[index - 1])}
        isLast={!isRow(items[index + 1])}
        renderRow={renderRow}
      />
    ) : (
      <Heading>{item.heading}</Heading>
    );

  return (
    <FlatList
      data={pagedItems}
      renderItem={renderItem}
      keyExtractor={byPosition}
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      maxToRenderPerBatch={5}
      windowSize={3}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // Android would drop the keyboard whenever the field in use scrolled out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[palette.brand]} />
        )
      }
      contentContainerStyle={[styles.content, items.length > 0 && styles.filled]}
      tabIndex={0}
      {...props}
    />
  );
});

const CardRow = memo(function CardRow({ item, index, isFirst, isLast, renderRow }) {
  return (
    <View style={[styles.row, isFirst ? styles.first : styles.ruled, isLast && styles.last]}>
      {renderRow(item, index)}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gap.medium },
  // A browser lays out every child of a flex column again when one of them changes.
  filled: Platform.select({ web: { display: 'block' }, default: {} }),
  header: { paddingVertical: gap.medium, gap: gap.small },
  row: { backgroundColor: palette.card },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  first: {
    overflow: 'hidden',
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  last: {
    overflow: 'hidden',
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    marginBottom: gap.medium,
  },
});
