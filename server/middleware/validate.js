import { z } from 'zod';
import { checkInput, idField } from '@corktally/rules/fields';
import { badInputs } from '../services/Refusal.js';

function read(schema, req, part) {
  const { value, errors } = checkInput(schema, req[part] ?? {});
  if (errors) throw badInputs(errors.map((error) => ({ ...error, field: error.field || part })));
  return value;
}

/** Checks the body (or the query) and leaves the cleaned values in `req.input`. */
export function accept(schema, part = 'body') {
  return (req, _res, next) => {
    req.input = read(schema, req, part);
    next();
  };
}

/** Returns a reader for one id in a request, for use before the rest is checked. */
export function idIn(part, field, label) {
  const schema = z.object({ [field]: idField(label) });
  return (req) => read(schema, req, part)[field];
}

const BAD_CURSOR = 'The cursor is not one that this server gave';

export const cursorField = (pattern) => z.string(BAD_CURSOR).regex(pattern, BAD_CURSOR).optional();

export const sinceQuery = z.object({ since: cursorField(/^\d{1,15}$/) });
