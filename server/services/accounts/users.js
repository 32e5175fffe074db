import bcrypt from 'bcryptjs';
import { againstRule, Refusal } from '../Refusal.js';
import { startSession } from './sessions.js';
import { signInKey } from './throttles.js';

export const USER_COLUMNS = 'id, email, display_name, created_at';

export const scramblePassword = (password) => bcrypt.hash(password, 10);

export const findUser = (db, id) => db.row(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);

export async function signUp({ db, now, throttles }, { email, password, displayName }, ip) {
  await throttles.signUps.spend(ip);
  const passwordHash = await scramblePassword(password);
  return db.transaction(async (tx) => {
    const user = await tx.row(
      `INSERT INTO users (email, display_name, password_hash, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
      [email, displayName, passwordHash, now()],
    );
    if (!user) {
      const message = 'This e-mail already has an account. Sign in, or reset the password';
      throw againstRule('email_taken', message, { errors: [{ field: 'email', message }] });
    }
    return { token: await startSession(tx, user.id, now()), user };
  });
}

export async function signIn({ db, now, throttles }, { email, password }, ip) {
  // A try is counted before it is checked, or many at once would all slip under the limit.
  await throttles.signInsFromIp.spend(signInKey(email, ip));
  await throttles.signInsFromAll.spend(email);

  const wrong = new Refusal(401, 'wrong_password', 'Wrong e-mail or password');
  const stored = await db.row('SELECT password_hash FROM users WHERE email = $1', [email]);
  if (!stored || bcrypt.truncates(password)) throw wrong;
  if (!(await bcrypt.compare(password, stored.passwordHash))) throw wrong;

  const session = await db.transaction(async (tx) => {
    // A reset may have landed during the slow comparison; the old password must not outlive it.
    const user = await tx.row(
      `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE`,
      [email, stored.passwordHash],
    );
    if (!user) throw wrong;
    return { token: await startSession(tx, user.id, now()), user };
  });
  await throttles.signInsFromIp.refund(signInKey(email, ip));
  await throttles.signInsFromAll.refund(email);
  return session;
}
