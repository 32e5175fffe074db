/** What each form sends. The app checks these before it saves, and the server when they arrive. */
import { z } from 'zod';
import {
  choiceField,
  codeField,
  emailField,
  idField,
  listField,
  newPasswordField,
  optionalTextField,
  textField,
  timeField,
  wholeField,
} from './fields.js';
import { LIMITS } from './limits.js';
import { ROLES } from './permissions.js';
import { SALE_PAYMENT_METHODS } from './sales.js';
import { BATCH_QTY, CATEGORIES } from './stock.js';

export const signUpInput = z.object({
  displayName: textField('name', LIMITS.nameLength),
  email: emailField,
  password: newPasswordField,
});

export const signInInput = z.object({
  email: emailField,
  password: z.string('Enter your password').min(1, 'Enter your password'),
});

export const codeInput = z.object({ code: codeField });

export const resetInput = z.object({ email: emailField });

export const resetConfirmInput = resetInput.extend({ code: codeField, password: newPasswordField });

export const shopInput = z.object({
  id: idField('shop').optional(),
  name: textField('shop name', LIMITS.nameLength),
  currency: textField('currency', 3).toUpperCase(),
  timezone: textField('time zone', LIMITS.nameLength),
});

export const productFields = z.object({
  brand: textField('brand', LIMITS.nameLength),
  name: textField('name', LIMITS.nameLength),
  category: choiceField('category', CATEGORIES),
  sizeMl: wholeField('size', 0, LIMITS.sizeMl),
  salePrice: wholeField('sale price', 0, LIMITS.price),
  costPrice: wholeField('cost price', 0, LIMITS.price),
  reorderLevel: wholeField('reorder level', 0, LIMITS.reorderLevel),
  barcode: optionalTextField('barcode', LIMITS.barcodeLength),
});

export const newProductInput = productFields.extend({
  id: idField('product').optional(),
  shopId: idField('shop'),
  openingStock: wholeField('opening stock', 0, LIMITS.receiveQty).optional(),
});

export const productChangesInput = productFields
  .extend({ archived: z.boolean('Archived must be true or false'), updatedAt: timeField })
  .partial();

const saleLineInput = z.object({
  productId: idField('product'),
  qty: wholeField('quantity', 1, LIMITS.saleQty),
  unitPrice: wholeField('price', 0, LIMITS.price),
});

export const saleInput = z.object({
  id: idField('sale'),
  at: timeField,
  paymentMethod: choiceField('payment method', SALE_PAYMENT_METHODS),
  lines: listField(saleLineInput, 'lines in a sale', LIMITS.linesPerSale),
});

/** Each sale inside is checked on its own, so that a bad one holds up no other. */
export const saleQueueInput = z.object({
  shopId: idField('shop'),
  deviceId: textField('device id', LIMITS.nameLength),
  sales: listField(z.unknown(), 'sales in a request', LIMITS.salesPerRequest),
});

function batchOf(mode) {
  const item = z.object({
    productId: idField('product'),
    qty: wholeField('quantity', BATCH_QTY[mode].min, BATCH_QTY[mode].max),
    at: timeField.nullish(),
  });
  return z.object({
    id: idField('batch'),
    shopId: idField('shop'),
    mode: z.literal(mode),
    note: optionalTextField('note', LIMITS.noteLength),
    items: listField(item, 'items in a batch', LIMITS.itemsPerBatch).refine(
      (items) => new Set(items.map((row) => row.productId)).size === items.length,
      { error: 'Each product can be listed only once', when: ({ issues }) => issues.length === 0 },
    ),
  });
}

export const batchInput = z.discriminatedUnion('mode', [batchOf('receive'), batchOf('count')], {
  error: 'The mode must be receive or count',
});

export const roleInput = z.object({ role: choiceField('role', ROLES) });

export const inviteInput = roleInput
  .extend({
    email: emailField,
    shopIds: listField(idField('shop'), 'shops', LIMITS.shopsPerInvite),
  })
  .refine((invite) => invite.role !== 'salesman' || invite.shopIds.length === 1, {
    error: 'A salesman works in one shop. Choose just one',
    path: ['shopIds'],
  });

/** With no name, a restore is only previewed. */
export const restoreInput = z.object({
  confirmName: textField('shop name', LIMITS.nameLength).nullish(),
  previewedSaleCount: wholeField(
    'number of sales previewed',
    0,
    Number.MAX_SAFE_INTEGER,
  ).optional(),
});
