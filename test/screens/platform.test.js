/** Behaviour that exists only on iOS and Android, so that the browser tests cannot cover it. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, Platform, ScrollView, TextInput } from 'react-native';
import { expectText, fillInput, PDF_URL, pressText, renderApp } from './renderApp.js';

const PDF_FILE_URI = 'file:///cache/reports/report.pdf';
const PICKED_DATE = new Date(2020, 2, 10);

async function exportPdf() {
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({ uri: PDF_FILE_URI });
  await renderApp();
  await pressText('Reports', 'Export PDF');
  await expectText('Your PDF is ready');
}

beforeEach(() => jest.clearAllMocks());

test('the sign-in password supports autofill', async () => {
  await renderApp({ signedIn: false });

  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

test('prices use the decimal keypad', async () => {
  await renderApp();
  await pressText('More', 'Products', 'Add product');

  expect(screen.getByLabelText('Sale price')).toHaveProp('inputMode', 'decimal');
});

test('count rows use the number pad with a Next key', async () => {
  await renderApp();
  await pressText('Stock', 'Count');

  const { props } = screen.getByLabelText(/^Counted/);
  expect(props).toMatchObject({ inputMode: 'numeric', returnKeyType: 'next' });
});

test('the scroll views on Sell pass the first tap through while the keyboard is open', async () => {
  await renderApp();

  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView))
    expect(scrollView.props.keyboardShouldPersistTaps).toBe('handled');
});

test('returning to the foreground starts a sync', async () => {
  const { shop, product, deviceListeners } = await renderApp();
  deviceListeners.onForeground(false);
  await shop.sell(product, 2);

  deviceListeners.onForeground(true);

  await expectText('10 in stock');
});

test('Share passes the downloaded PDF to the share sheet', async () => {
  await exportPdf();
  await pressText('Share');

  const expectedOptions = expect.objectContaining({ mimeType: 'application/pdf' });
  expect(shareAsync).toHaveBeenCalledWith(PDF_FILE_URI, expectedOptions);
});

test('Print passes the downloaded PDF to the print dialog', async () => {
  await exportPdf();
  printAsync.mockClear();
  await pressText('Print');

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_FILE_URI });
});

if (Platform.OS === 'ios') {
  test('Export PDF opens the in-app browser', async () => {
    await exportPdf();

    expect(openBrowserAsync).toHaveBeenCalledWith(PDF_URL);
  });

  test('the inline calendar sets the report date', async () => {
    await renderApp();
    await pressText('Reports', /^Today/);

    const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => onValueChange({}, PICKED_DATE));
    await pressText('Show report');

    await expectText('10 Mar 2020');
  });
}

if (Platform.OS === 'android') {
  test('Export PDF opens the print preview', async () => {
    await exportPdf();

    expect(printAsync).toHaveBeenCalledWith({ uri: PDF_FILE_URI });
  });

  test('the date dialog sets the report date', async () => {
    await renderApp();
    await pressText('Reports', /^Today/);

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, PICKED_DATE));

    await expectText('10 Mar 2020');
  });

  test('the Back button closes the receipt', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await pressText('Jameson Irish Whiskey', 'Complete sale');
    await expectText('Sale recorded');

    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());

    await expectText('11 in stock');
  });

  test('a closed receipt releases the Back button', async () => {
    const removeListener = jest.fn();
    await renderApp();
    await pressText('Jameson Irish Whiskey');
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove: removeListener });
    await pressText('Complete sale');
    await expectText('Sale recorded');

    await pressText('New sale');

    expect(removeListener).toHaveBeenCalledTimes(1);
  });

  test('a number field selects its text on focus without selectTextOnFocus', async () => {
    TextInput.prototype.setSelection = jest.fn();
    await renderApp();
    await pressText('Stock', 'Count');
    await fillInput(/^Counted/, '24');
    const input = screen.getByLabelText(/^Counted/);

    await act(async () => fireEvent(input, 'focus'));

    expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 2);
    expect(input).toHaveProp('selectTextOnFocus', false);
  });
}
