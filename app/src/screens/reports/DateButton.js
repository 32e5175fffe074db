/** Opens the platform's date picker. Phones have no month picker, so any day picks its month. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import Sheet from '../../components/Sheet.js';
import { gap, palette } from '../../constants/theme.js';
import { isoDate } from '../../utils/dates.js';

// The browser's picker opens from this input, which is itself never seen.
const UNSEEN = { position: 'absolute', inset: 0, width: '100%', opacity: 0, pointerEvents: 'none' };

export default function DateButton({ unit, label, date, latest, onChange }) {
  const input = useRef(null);
  const [isOpen, setOpen] = useState(false);
  const inBrowser = Platform.OS === 'web';
  const length = unit === 'day' ? 10 : 7;

  return (
    <View style={styles.fill}>
      <ActionButton
        kind="text"
        icon="calendar-blank-outline"
        textColor={palette.text}
        label={label}
        spokenLabel={`${label}. Choose a ${unit}`}
        onPress={() => (inBrowser ? input.current.showPicker() : setOpen(true))}
      />
      {inBrowser && (
        <input
          ref={input}
          type={unit === 'day' ? 'date' : 'month'}
          aria-label={`Report ${unit}`}
          tabIndex={-1}
          value={date.slice(0, length)}
          max={latest.slice(0, length)}
          onChange={({ target }) => target.value && onChange(`${target.value}-01`.slice(0, 10))}
          style={UNSEEN}
        />
      )}
      {isOpen && (
        <PhonePicker
          unit={unit}
          date={date}
          latest={latest}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

function PhonePicker({ unit, date, latest, onChange, onClose }) {
  const isDialog = Platform.OS === 'android';
  const picker = (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      accentColor={palette.brand}
      themeVariant="light"
      value={parseISO(date)}
      maximumDate={parseISO(latest)}
      onDismiss={onClose}
      onValueChange={(_event, chosen) => {
        if (isDialog) onClose();
        onChange(isoDate(chosen));
      }}
      style={styles.calendar}
    />
  );
  if (isDialog) return picker;
  return (
    <Sheet
      title={unit === 'day' ? 'Choose a day' : 'Choose any day of the month'}
      onClose={onClose}
    >
      {picker}
      <ActionButton label="Show report" onPress={onClose} style={styles.done} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  calendar: { alignSelf: 'center' },
  done: { marginHorizontal: gap.medium },
});
