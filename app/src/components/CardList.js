import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '../constants/theme.js';
import { Heading } from './Card.js';

export const FIRST_SCREEN_ROW_COUNT = 9;

// By position, so that a new search refills the rows on screen and does not rebuild them.
const byPosition = (_item, index) => String(index);
const isRow = (item) => item !== undefined && !item.heading;

/** The items for one card under a heading; none if it has no rows. */
export const section = (heading, rows) => (rows.length > 0 ? [{ heading }, ...rows] : []);

/** A list of any length, drawn as one card or as a card for each `section`. */
export default function CardList({ items, renderRow, header, footer, empty, onRefresh, ...props }) {
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  const renderItem = ({ item, index }) =>
    isRow(item) ? (
      <View
        style={[
          styles.row,
          isRow(items[index - 1]) ? styles.ruled : styles.first,
          !isRow(items[index + 1]) && styles.last,
        ]}
      >
        {renderRow(item, index)}
      </View>
    ) : (
      <Heading>{item.heading}</Heading>
    );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={byPosition}
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      maxToRenderPerBatch={5}
      windowSize={5}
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
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gap.medium },
  header: { paddingVertical: gap.medium, gap: gap.small },
  row: { backgroundColor: palette.card, overflow: 'hidden' },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: {
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    marginBottom: gap.medium,
  },
});
