/** Every screen, rendered with React Native's own components for iOS and for Android. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, Platform } from 'react-native';
import { goBack, openApp, sees, tap, type } from './openApp.js';

const isAndroid = Platform.OS === 'android';

test('sign-in, reset, sign-up and the first shop', async () => {
  await openApp({ signedIn: false });
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
  await tap('Forgot password?');
  await sees('Send code');
  await goBack();

  await tap('Create an account');
  await type('Your name', 'Ana');
  await type('E-mail', 'ana@corktally.test');
  await type('Password', 'long enough');
  await tap('Create account');
  await sees('Indian Rupee (INR)');
  await sees('Kolkata, India');
  await type('Shop name', 'North');
  await tap('Create shop');
  await tap('Add your first product');
  expect(screen.getByLabelText('Sale price')).toHaveProp('inputMode', 'decimal');
});

test('Sell, the cart, the receipt and My sales; Back on Android closes the receipt', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openApp();
  await tap('Jameson Irish Whiskey');
  await tap(/^Edit.cart/);
  await type(/^Quantity/, '3');
  await tap('Complete sale');
  await sees('Sale recorded');

  if (isAndroid) await act(async () => expect(listening.mock.calls.at(-1)[1]()).toBe(true));
  else await tap('New sale');
  await sees('9 in stock');
  await tap('Synced');
  await sees('3 × Jameson Irish Whiskey · 750 ml');
});

test('Stock, history, Count this, Receive, Count and Review', async () => {
  await openApp();
  await tap('Stock');
  await tap('Jameson Irish Whiskey');
  await sees('12 left');
  await tap('Count this');
  await sees('How many are there now?');
  await goBack();
  await goBack();

  for (const [button, field, after] of [
    ['Receive', /^Received/, '19'],
    ['Count', /^Counted/, '7'],
  ]) {
    await tap(button);
    expect(screen.getByLabelText(field).props).toMatchObject({
      inputMode: 'numeric',
      returnKeyType: 'next',
    });
    await type(field, '7');
    await tap(/^Review/);
    await tap(/^Confirm/);
    await sees(after);
  }
});

test('Reports, the date picker and the PDF’s viewer, Share and Print', async () => {
  const uri = 'file:///cache/reports/report.pdf';
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({ uri });
  await openApp();
  await tap('Reports');
  await sees('By brand');
  await tap(/^Today/);
  await act(async () =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2026, 2, 10)),
  );
  if (!isAndroid) await tap('Show report');
  await tap('Monthly');
  await sees(/^Mar.* 2026/);
  await sees(/^Best day/);

  await tap('Export PDF');
  await sees('Your PDF is ready');
  expect(isAndroid ? printAsync : openBrowserAsync).toHaveBeenCalledTimes(1);
  await tap('Share');
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  await tap('Print');
  expect(printAsync).toHaveBeenLastCalledWith({ uri });
});

test('More and the screens under it', async () => {
  await openApp();
  await tap('More');
  for (const [shown, ...path] of [
    ['Margin $4.00 (40%)', 'Products', 'Jameson Irish Whiskey'],
    ['Send invite', 'Staff', 'Invite someone'],
    ['Revoke access', 'Staff', 'marco@corktally.test'],
    [/1 sale, 0 deliveries and 2 counts/, 'Backups', 'Nightly · 2 KB'],
    ['Create shop', 'Add a shop'],
  ]) {
    for (const step of path) await tap(step);
    await sees(shown);
    for (let depth = path.length; depth > 0; depth -= 1) await goBack();
  }
});

test('returning to the foreground syncs', async () => {
  const { shop, product, device } = await openApp();
  device.onForeground(false);
  await shop.sell(product, 2);
  device.onForeground(true);
  await screen.findByText('10 in stock', {}, { timeout: 10_000 });
});
