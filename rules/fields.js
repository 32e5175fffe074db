/** Building blocks for the schemas in inputs.js. Every message is fit to show to a shop worker. */
import { z } from 'zod';
import { LIMITS } from './limits.js';
import { plainDigits } from './typedNumbers.js';

export const grouped = (number) => number.toLocaleString('en-US');

// PostgreSQL stores neither NUL nor half a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;
const storable = (text) => !UNSTORABLE.test(text);

/** One line of text, with stray spaces removed. */
export function textField(label, max, { required = true } = {}) {
  const missing = `Enter the ${label}`;
  return z
    .string(missing)
    .overwrite((text) => text.replace(/\s+/g, ' ').trim().normalize('NFC'))
    .min(required ? 1 : 0, missing)
    .max(max, `The ${label} can be at most ${max} characters`)
    .refine(storable, `The ${label} has a character that cannot be saved`);
}

/** Text that may be left out. A blank becomes null. */
export function optionalTextField(label, max) {
  return textField(label, max, { required: false })
    .transform((text) => text || null)
    .nullish();
}

export function wholeField(label, min, max) {
  const message = `The ${label} must be a whole number from ${min} to ${grouped(max)}`;
  return z.int(message).min(min, message).max(max, message);
}

export function listField(item, label, max) {
  const tooFew = `Add at least one of the ${label}`;
  // The length goes first, so that an oversized list is refused without being read.
  return z
    .custom(Array.isArray, tooFew)
    .refine((list) => list.length > 0, tooFew)
    .refine((list) => list.length <= max, `There can be at most ${grouped(max)} ${label}`)
    .pipe(z.array(item));
}

export const choiceField = (label, values) =>
  z.enum(values, `The ${label} must be one of: ${values.join(', ')}`);

export const idField = (label) => z.guid(`The ${label} is not a valid id`).toLowerCase();

/** An ISO 8601 time, returned in UTC with milliseconds. */
export const timeField = z.iso
  .datetime({ offset: true, error: 'The time must look like 2027-01-31T18:30:00.000Z' })
  .refine((text) => text >= '1970' && text < '9999', 'The time is out of range')
  .transform((text) => new Date(text).toISOString());

const BAD_EMAIL = 'Enter an e-mail address, such as name@example.com';

export const emailField = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, `An e-mail address can be at most ${LIMITS.emailLength} characters`)
  .pipe(z.email(BAD_EMAIL));

export const newPasswordField = z
  .string('Enter a password')
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`)
  .refine(
    (text) => new TextEncoder().encode(text).length <= LIMITS.passwordMaxBytes,
    `That password is too long. The limit is ${LIMITS.passwordMaxBytes} bytes`,
  )
  .refine(storable, 'The password has a character that cannot be saved');

const BAD_CODE = 'Enter the 8 digits from the e-mail';

export const codeField = z
  .string(BAD_CODE)
  .overwrite((text) => plainDigits(text).replace(/[ -]/g, ''))
  .regex(/^\d{8}$/, BAD_CODE);

/** Checks a value. Returns `{ value }`, or `{ errors: [{ field, message }] }` with one a field. */
export function checkInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const messages = new Map();
  for (const { path, message } of result.error.issues.slice(0, 20)) {
    const field = z.core.toDotPath(path);
    if (!messages.has(field)) messages.set(field, message);
  }
  return { errors: [...messages].map(([field, message]) => ({ field, message })) };
}
