/** Invites are joined only from an address that its user has proven with a mailed code. */
import { tryToMail } from '../mail.js';
import { Refusal } from '../Refusal.js';
import { CODE_KINDS, issueCode, spendCode } from './codes.js';
import { endLostSessions } from './sessions.js';
import { findUser } from './users.js';

export async function mailSignInCode(deps, userId) {
  const { email } = await findUser(deps.db, userId);
  await deps.throttles.codeMails.spend(email);
  const text = await issueCode(deps.db, email, CODE_KINDS.signIn, deps.now());
  if (!(await tryToMail(deps, { to: email, subject: 'Your Corktally code', text }))) {
    throw new Refusal(503, 'mail_failed', 'The e-mail could not be sent. Try again later');
  }
}

export async function verifySignInCode(deps, userId, code) {
  const { email } = await findUser(deps.db, userId);
  await spendCode(deps, email, CODE_KINDS.signIn, code);
  await deps.db.transaction((tx) => proveAddress(tx, email));
}

export async function proveAddress(tx, email) {
  await tx.rows('UPDATE users SET email_proven = true WHERE email = $1', [email]);
  await joinInvites(tx, email);
}

/** Turns an address's invites into memberships, if a proven account holds it. */
export async function joinInvites(tx, email) {
  const user = await tx.row('SELECT id, email_proven FROM users WHERE email = $1 FOR SHARE', [
    email,
  ]);
  if (!user?.emailProven) return;
  const joined = await tx.rows(
    `UPDATE memberships SET status = 'active', user_id = $2
     WHERE invited_email = $1 AND status = 'invited' RETURNING id`,
    [email, user.id],
  );
  if (joined.length > 0) await endLostSessions(tx, user.id);
}
