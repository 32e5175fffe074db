/**
 * Opens the platform's date picker. `date` and `maxDate` are 'YYYY-MM-DD', and `unit` is 'day' or
 * 'month'. The native pickers have no month mode, so any day selects its month.
 */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import Sheet from '../../components/Sheet.js';
import { gap, palette } from '../../constants/theme.js';
import { isoDate } from '../../utils/dates.js';

const HIDDEN_INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
};

export default Platform.select({
  android: AndroidDateButton,
  ios: IosDateButton,
  web: WebDateButton,
});

function getNativePickerProps({ date, maxDate, onChange }) {
  return {
    mode: 'date',
    value: parseISO(date),
    maximumDate: parseISO(maxDate),
    onValueChange: (_event, selectedDate) => onChange(isoDate(selectedDate)),
  };
}

function AndroidDateButton(props) {
  // The component form of the picker reopens its dialog on each render.
  const openDialog = () => DateTimePickerAndroid.open(getNativePickerProps(props));
  return <DatePickerTrigger {...props} onPress={openDialog} />;
}

function IosDateButton(props) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const title = props.unit === 'day' ? 'Choose a day' : 'Choose any day of the month';

  return (
    <DatePickerTrigger {...props} onPress={() => setIsOpen(true)}>
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <DateTimePicker
            {...getNativePickerProps(props)}
            display="inline"
            accentColor={palette.brand}
            themeVariant="light"
            style={styles.calendar}
          />
          <ActionButton label="Show report" onPress={closeSheet} style={styles.closeButton} />
        </Sheet>
      )}
    </DatePickerTrigger>
  );
}

function WebDateButton({ unit, label, date, maxDate, onChange }) {
  const inputRef = useRef(null);
  const toInputValue = (isoDay) => (unit === 'day' ? isoDay : isoDay.slice(0, 7));

  function handleChange({ target: { value } }) {
    if (value) onChange(unit === 'day' ? value : `${value}-01`);
  }

  return (
    <DatePickerTrigger unit={unit} label={label} onPress={() => inputRef.current.showPicker()}>
      <input
        ref={inputRef}
        type={unit === 'day' ? 'date' : 'month'}
        aria-label={`Report ${unit}`}
        tabIndex={-1}
        value={toInputValue(date)}
        max={toInputValue(maxDate)}
        onChange={handleChange}
        style={HIDDEN_INPUT_STYLE}
      />
    </DatePickerTrigger>
  );
}

function DatePickerTrigger({ unit, label, onPress, children }) {
  return (
    <View style={styles.container}>
      <ActionButton
        kind="text"
        icon="calendar-blank-outline"
        textColor={palette.text}
        label={label}
        spokenLabel={`${label}. Choose a ${unit}`}
        onPress={onPress}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  calendar: { alignSelf: 'center' },
  closeButton: { marginHorizontal: gap.medium },
});
