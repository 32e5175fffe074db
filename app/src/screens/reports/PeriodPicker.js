import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import Line from '../../components/Line.js';
import RoundButton from '../../components/RoundButton.js';
import Segments from '../../components/Segments.js';
import { gap } from '../../constants/theme.js';
import { useIsNarrow } from '../../hooks/useRoom.js';
import { isoDate } from '../../utils/dates.js';
import DateButton from './DateButton.js';

const KINDS = [
  { value: 'daily', label: 'Daily' },
  { value: 'monthly', label: 'Monthly' },
];

/** `date` and `today` are the shop's calendar dates, as 'YYYY-MM-DD'. */
export default function PeriodPicker({ kind, date, today, onKind, onDate }) {
  const unit = kind === 'daily' ? 'day' : 'month';
  const isLatest = unit === 'day' ? date >= today : date.slice(0, 7) >= today.slice(0, 7);
  const otherDayPattern = date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy';
  const dayPattern = date === today ? "'Today,' d MMM" : otherDayPattern;
  const monthPattern = useIsNarrow() ? 'MMM yyyy' : 'MMMM yyyy';
  const label = format(parseISO(date), unit === 'day' ? dayPattern : monthPattern);
  const step = (by) => () => onDate(isoDate(add(parseISO(date), { [`${unit}s`]: by })));

  return (
    <View style={styles.picker}>
      <Segments label="Kind of report" choices={KINDS} value={kind} onChange={onKind} />
      <Line>
        <RoundButton icon="chevron-left" label={`Previous ${unit}`} onPress={step(-1)} />
        <DateButton unit={unit} label={label} date={date} maxDate={today} onChange={onDate} />
        <RoundButton
          icon="chevron-right"
          label={`Next ${unit}`}
          disabled={isLatest}
          onPress={step(1)}
        />
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: gap.tiny, marginTop: -gap.tiny, marginBottom: -12 },
});
