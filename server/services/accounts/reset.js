import { tryToMail } from '../mail.js';
import { proveAddress } from './addressProof.js';
import { CODE_KINDS, issueCode, spendCode } from './codes.js';
import { endAllSessions, startSession } from './sessions.js';
import { forgetFailedSignIns } from './throttles.js';
import { scramblePassword, USER_COLUMNS } from './users.js';

export async function requestReset(deps, { email }) {
  await deps.throttles.codeMails.spend(email);
  if (!(await deps.db.row('SELECT FROM users WHERE email = $1', [email]))) return;

  const code = await issueCode(deps.db, email, CODE_KINDS.reset, deps.now());
  const text = `${code}\nType it into Corktally with your new password.\n\nIf you did not ask for this, ignore it.`;
  // Not awaited: a slow or failing mail server would give away that the address is known.
  tryToMail(deps, { to: email, subject: 'Reset your Corktally password', text });
}

export async function confirmReset(deps, { email, code, password }) {
  await spendCode(deps, email, CODE_KINDS.reset, code);
  const passwordHash = await scramblePassword(password);
  return deps.db.transaction(async (tx) => {
    const user = await tx.row(
      `UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING ${USER_COLUMNS}`,
      [email, passwordHash],
    );
    await endAllSessions(tx, user.id);
    await proveAddress(tx, email);
    await forgetFailedSignIns(tx, email);
    return { token: await startSession(tx, user.id, deps.now()), user };
  });
}
