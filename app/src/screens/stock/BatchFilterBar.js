import { memo, useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Chips from '../../components/Chips.js';
import Text from '../../components/Text.js';
import { CATEGORY_CHOICES } from '../../constants/choices.js';
import { corner, gap, palette } from '../../constants/theme.js';
import { useTillValue } from '../../context/TillContext.js';
import { countText } from '../../utils/words.js';
import { filterChoices } from './batchFilters.js';
import OldDraftNotice from './OldDraftNotice.js';

const CATEGORIES = [{ value: 'all', label: 'All kinds' }, ...CATEGORY_CHOICES];

/** The filters of Receive and Count, and how far a count has come. */
export default function BatchFilterBar(props) {
  // Deferred, so that a typed digit paints before the totals that it changes.
  const tally = useDeferredValue(useTillValue(props.draft.getTally));
  return <FilterBar {...props} tally={tally} />;
}

const FilterBar = memo(function FilterBar({ draft, tally, view, onChange, children }) {
  const setCategory = useCallback((category) => onChange({ ...view, category }), [onChange, view]);
  const setFilter = useCallback((filter) => onChange({ ...view, filter }), [onChange, view]);
  return (
    <View style={styles.bar}>
      <OldDraftNotice draft={draft} />
      <Chips label="Category" choices={CATEGORIES} value={view.category} onChange={setCategory} />
      <Chips
        label="Show"
        choices={filterChoices(draft.mode, tally, view.filter)}
        value={view.filter}
        onChange={setFilter}
      />
      {draft.mode === 'count' && <CountProgress countedCount={tally.validCount} />}
      {children}
    </View>
  );
});

function CountProgress({ countedCount }) {
  const activeCount = useTillValue(({ catalogue }) => catalogue.active().length);
  const total = Math.max(activeCount, countedCount);
  return (
    <View style={styles.progress}>
      <Text size="small" tone="quiet">
        {countText(countedCount)} of {countText(total)} counted. Blanks are skipped.
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * countedCount) / (total || 1)}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: gap.tiny },
  progress: { gap: gap.tiny, paddingBottom: 6 },
  track: {
    height: 6,
    borderRadius: corner.pill,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  done: { height: '100%', borderRadius: corner.pill, backgroundColor: palette.brand },
});
