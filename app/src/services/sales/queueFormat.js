/** How the queue is stored: plain rows, one key for each sale and another for its void. */
import { z } from 'zod';
import { SALE_PAYMENT_METHODS } from '@corktally/rules/sales';

const time = z.int().min(0).max(8.64e15);

const OUTCOME = {
  syncState: z.enum(['pending', 'synced', 'rejected']),
  // The shop's version at which the server recorded it, once known.
  version: z.int().nullable(),
  message: z.string().nullable(),
  seen: z.boolean(),
};

export const UNSENT = { syncState: 'pending', version: null, message: null, seen: false };

// The order of the fields is the stored format.
function rowFormat(shape) {
  const fields = Object.keys(shape);
  return {
    pack: (record) => fields.map((field) => record[field]),
    schema: z
      .tuple(Object.values(shape))
      .transform((row) => Object.fromEntries(fields.map((field, i) => [field, row[i]]))),
  };
}

const LINE = rowFormat({
  productId: z.string(),
  qty: z.int(),
  unitPrice: z.int(),
  title: z.string(),
  sizeMl: z.int(),
});

// The names and currency are copied in, so that a sale can still be shown after a sign-out.
const SALE = rowFormat({
  seq: z.int(),
  userId: z.guid(),
  shopId: z.guid(),
  cartId: z.string(),
  at: time,
  paymentMethod: z.enum(SALE_PAYMENT_METHODS),
  lines: z.array(LINE.schema),
  sellerName: z.string(),
  shopName: z.string(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  currencyDecimals: z.int().min(0).max(4),
  ...OUTCOME,
});

// A void is timed from its sale, so it moves with it if the server corrects the sale's time.
const VOID = rowFormat({ afterMs: time, ...OUTCOME });

export const QUEUE_PREFIX = 'queue:';
export const saleKey = (id) => `${QUEUE_PREFIX}sale:${id}`;
export const voidKey = (id) => `${QUEUE_PREFIX}void:${id}`;
export const saleIdIn = (key) => key.split(':')[2];

export const packSale = (sale) => SALE.pack({ ...sale, lines: sale.lines.map(LINE.pack) });
export const packVoid = VOID.pack;

/** Both return undefined for a damaged entry. */
export const unpackSale = (row) => SALE.schema.safeParse(row).data;
export const unpackVoid = (row) => VOID.schema.safeParse(row).data;
