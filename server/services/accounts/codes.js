/** Mailed codes: 8 random digits, stored hashed, good once and for 5 tries. */
import { randomInt } from 'node:crypto';
import { badInput } from '../Refusal.js';
import { digest } from '../secrets.js';
import { DAY_MS, MINUTE_MS, shifted } from '../time.js';

const MAX_TRIES = 5;

export const CODE_KINDS = {
  invite: { purpose: 'signIn', lifeMs: 7 * DAY_MS, life: '7 days' },
  signIn: { purpose: 'signIn', lifeMs: 30 * MINUTE_MS, life: '30 minutes' },
  reset: { purpose: 'reset', lifeMs: 30 * MINUTE_MS, life: '30 minutes' },
};

const hashOf = (email, code) => digest(`${email} ${code}`);

/** Stores a new code and returns the lines that give it in a mail. */
export async function issueCode(db, email, { purpose, lifeMs, life }, now) {
  const code = String(randomInt(100_000_000)).padStart(8, '0');
  await db.rows(
    'INSERT INTO codes (email, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)',
    [email, purpose, hashOf(email, code), shifted(now, lifeMs)],
  );
  return `Your code is ${code}\n\nIt works once, within ${life}.`;
}

/** Uses up the code, or throws. Call it outside a transaction, so that a wrong try is counted. */
export async function spendCode({ db, now }, email, { purpose }, code) {
  const tried = await db.rows(
    `UPDATE codes SET tries = tries + 1 WHERE id IN (
       SELECT id FROM codes
       WHERE email = $1 AND purpose = $2 AND expires_at > $3 AND tries < ${MAX_TRIES}
       ORDER BY id FOR UPDATE
     ) RETURNING id, code_hash = $4 AS matches`,
    [email, purpose, now(), hashOf(email, code)],
  );
  const match = tried.find((row) => row.matches);
  if (!match || !(await db.row('DELETE FROM codes WHERE id = $1 RETURNING id', [match.id]))) {
    throw badInput('code', 'That code is wrong or too old. Check it, or ask for a new one');
  }
  await db.rows('DELETE FROM codes WHERE email = $1 AND purpose = $2', [email, purpose]);
}

export function deleteOldCodes({ db, now }) {
  return db.rows('DELETE FROM codes WHERE expires_at <= $1', [now()]);
}
