import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../Refusal.js';

/** Limits on tries. They are counted in PostgreSQL, so that they hold across server processes. */
export function createThrottles(pool) {
  function throttle(keyPrefix, points, minutes, what) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: minutes * 60,
    });

    function refuse(outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const wait = Math.max(1, Math.ceil(outcome.msBeforeNext / 60_000));
      const limit = `The limit is ${points} in ${minutes} minutes`;
      throw new Refusal(
        429,
        'too_many_tries',
        `Too many ${what}. ${limit}. Try again in ${wait} min`,
      );
    }

    return {
      spend: (key) => limiter.consume(key).catch(refuse),
      refund: (key) => limiter.reward(key),
    };
  }

  return {
    signUps: throttle('sign-up', 30, 60, 'new accounts'),
    codeMails: throttle('code-mail', 5, 60, 'e-mails to this address'),
    signInsFromIp: throttle('sign-in-ip', 10, 15, 'failed sign-ins'),
    signInsFromAll: throttle('sign-in', 100, 15, 'failed sign-ins'),
  };
}

export const signInKey = (email, ip) => `${email} ${ip}`;

export function forgetFailedSignIns(tx, email) {
  return tx.rows('DELETE FROM attempts WHERE key = $1 OR starts_with(key, $2)', [
    `sign-in:${email}`,
    `sign-in-ip:${signInKey(email, '')}`,
  ]);
}

export function deleteOldAttempts({ db }) {
  return db.rows('DELETE FROM attempts WHERE expire < $1', [Date.now()]);
}
