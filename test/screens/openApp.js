/** Renders the whole app on the in-memory backend, with set answers for the plain screens. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../app/App.js';
import { figuresOf } from '../../server/services/reports/figures.js';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { newPhone } from '../support/phone.js';
import { shopWith } from '../support/shop.js';

function plainAnswers(shop, product) {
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
      fileUri: 'https://till.corktally.test/report.pdf',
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

export async function openApp({ signedIn = true } = {}) {
  const backend = createMemoryBackend();
  const { shop, product } = await shopWith(backend, 12);
  const connect = (token) => ({ ...backend.connect(token), ...plainAnswers(shop, product) });
  const phone = await newPhone({ ...backend, connect }, signedIn && shop.owner);

  const device = {};
  const watchPhone = (events) => Object.assign(device, events) && (() => {});
  render(<App loadTill={async () => phone.till} watchPhone={watchPhone} />);
  await sees(signedIn ? 'Synced' : 'Corktally');
  return { shop, product, device };
}

export const sees = async (text) =>
  expect((await screen.findAllByText(text, {}, { timeout: 20_000 }))[0]).toBeOnTheScreen();

export async function tap(text) {
  await sees(text);
  await act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));
}

export const goBack = () => act(async () => fireEvent.press(screen.getByLabelText('Back')));

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
