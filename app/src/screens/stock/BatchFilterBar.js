import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Chips from '../../components/Chips.js';
import Text from '../../components/Text.js';
import { CATEGORY_CHOICES } from '../../constants/choices.js';
import { corner, gap, palette } from '../../constants/theme.js';
import { useTillValue } from '../../context/TillContext.js';
import { countText } from '../../utils/words.js';
import { filterChoices, tallyOf } from './batchFilters.js';
import OldDraftNotice from './OldDraftNotice.js';

const CATEGORIES = [{ value: 'all', label: 'All kinds' }, ...CATEGORY_CHOICES];

/** The filters of Receive and Count, and how far a count has come. */
export default function BatchFilterBar({ draft, view, onChange, children }) {
  const tally = useTillValue(() => tallyOf(draft));
  const total = useTillValue(({ catalogue }) => Math.max(catalogue.active().length, tally.entered));
  const setCategory = useCallback((category) => onChange({ ...view, category }), [onChange, view]);

  return (
    <View style={styles.bar}>
      <OldDraftNotice draft={draft} />
      <Chips label="Category" choices={CATEGORIES} value={view.category} onChange={setCategory} />
      <Chips
        label="Show"
        choices={filterChoices(draft.mode, tally, view.filter)}
        value={view.filter}
        onChange={(filter) => onChange({ ...view, filter })}
      />
      {draft.mode === 'count' && (
        <View style={styles.progress}>
          <Text size="small" tone="quiet">
            {countText(tally.entered)} of {countText(total)} counted. Blanks are skipped.
          </Text>
          <View style={styles.track}>
            <View style={[styles.done, { width: `${(100 * tally.entered) / (total || 1)}%` }]} />
          </View>
        </View>
      )}
      {children}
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
