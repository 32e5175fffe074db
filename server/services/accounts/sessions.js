import { digest, newToken } from '../secrets.js';
import { DAY_MS, MINUTE_MS, shifted } from '../time.js';

const IDLE_LIMIT_MS = 30 * DAY_MS;

export async function startSession(tx, userId, now) {
  const token = newToken();
  await tx.rows('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    digest(token),
    userId,
    now,
  ]);
  return token;
}

/** The live session for a token, with the user's role in each shop. */
export async function findSession({ db, now }, token) {
  const tokenHash = digest(token);
  const session = await db.row(
    `SELECT user_id, last_used_at, lost_access, (
       SELECT coalesce(json_object_agg(shop_id, role), '{}') FROM memberships m
       WHERE m.user_id = s.user_id AND m.status = 'active' AND NOT s.lost_access
     ) AS roles
     FROM sessions s WHERE token_hash = $1 AND last_used_at > $2`,
    [tokenHash, shifted(now(), -IDLE_LIMIT_MS)],
  );
  // Noting every use would add a commit to every call.
  if (session && now() - session.lastUsedAt > MINUTE_MS) {
    await db.rows('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
      tokenHash,
      now(),
    ]);
  }
  return session;
}

export async function endSession({ db }, token) {
  await db.rows('DELETE FROM sessions WHERE token_hash = $1', [digest(token)]);
}

export function endAllSessions(tx, userId) {
  return tx.rows('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

/** Marks the sessions of a user who has just lost their last shop. */
export async function markLostAccess(tx, userId) {
  // Two shops may revoke the same person at once; the second must see the first.
  await tx.rows('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  await tx.rows(
    `UPDATE sessions SET lost_access = true WHERE user_id = $1
     AND NOT EXISTS (SELECT FROM memberships WHERE user_id = $1 AND status = 'active')`,
    [userId],
  );
}

/** For someone taken back on: their phone gets a 401 and keeps its sales, where a 403 would not. */
export function endLostSessions(tx, userId) {
  return tx.rows('DELETE FROM sessions WHERE user_id = $1 AND lost_access', [userId]);
}

export function deleteIdleSessions({ db, now }) {
  return db.rows('DELETE FROM sessions WHERE last_used_at <= $1', [shifted(now(), -IDLE_LIMIT_MS)]);
}
