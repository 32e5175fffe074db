/** Renders the whole app on the in-memory backend, with stubbed responses for the calls it lacks. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../app/App.js';
import { figuresOf } from '../../server/services/reports/figures.js';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { newPhone } from '../support/phone.js';
import { shopWith } from '../support/shop.js';

// Below the 15 s sync interval, so that no test passes by waiting for a periodic sync.
const FIND_TIMEOUT_MS = 12_000;

export const PDF_URL = 'https://till.corktally.test/report.pdf';

function createStubCalls(shop, product) {
  const at = new Date().toISOString();
  const trade = {
    dates: ['2027-01-01', '2027-01-02'],
    takings: [{ day: 0, paymentMethod: 'cash', sales: 1, revenue: 3000 }],
    sold: [{ ...product, productId: product.id, units: 3, revenue: 3000, cost: 1800 }],
  };
  return {
    fetchShopOptions: async () => ({
      currencies: [{ value: 'INR', label: 'Indian Rupee (INR)' }],
      timezones: [{ value: 'Asia/Kolkata', label: 'Kolkata, India', aliases: ['Asia/Calcutta'] }],
    }),
    fetchMovements: async () => ({
      movements: [{ type: 'receive', qtyDelta: 12, balance: 12, at, userName: 'Olivia' }],
      next: null,
      version: 1,
    }),
    async fetchFigures({ kind, period }) {
      const figures = [{ ...shop, ...figuresOf(kind, [trade]) }];
      return { kind, period, shops: figures, totals: figures };
    },
    exportPdf: async (request) => ({
      ...request,
      fileUri: PDF_URL,
    }),
    fetchMemberships: async () => ({
      memberships: [{ role: 'manager', status: 'invited', invitedEmail: 'marco@corktally.test' }],
    }),
    fetchBackups: async () => ({
      backups: [{ createdAt: at, sizeBytes: 2000, status: 'ok', reason: 'nightly' }],
    }),
    restore: async () => ({
      laterSales: [{ at, total: 3000, paymentMethod: 'cash' }],
      laterDeliveries: 0,
      laterCounts: 2,
    }),
  };
}

export async function renderApp({ signedIn = true, needsCode = false } = {}) {
  const backend = createMemoryBackend();
  const { shop, product } = await shopWith(backend, 12);
  const connect = (token) => ({
    ...backend.connect(token),
    ...createStubCalls(shop, product),
    fetchAccount: async (since) => ({
      ...(await backend.connect(token).fetchAccount(since)),
      needsCode,
    }),
  });
  const phone = await newPhone({ ...backend, connect }, signedIn && shop.owner);

  const deviceListeners = {};
  function watchPhone(listeners) {
    Object.assign(deviceListeners, listeners);
    return () => {};
  }

  render(<App loadTill={async () => phone.till} watchPhone={watchPhone} />);
  await expectText(signedIn ? 'Synced' : 'Corktally');
  return { shop, product, deviceListeners };
}

const findLastText = async (text) =>
  (await screen.findAllByText(text, {}, { timeout: FIND_TIMEOUT_MS })).at(-1);

export async function expectText(text) {
  expect(await findLastText(text)).toBeOnTheScreen();
}

/** Presses the topmost element with each text in turn. */
export async function pressText(...texts) {
  for (const text of texts) {
    const element = await findLastText(text);
    // The handler's promise is not awaited: it stays pending while a dialog is open.
    await act(async () => {
      fireEvent.press(element);
    });
  }
}

export const fillInput = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
