import { findSession } from '../services/accounts/sessions.js';
import { signedOut } from '../services/Refusal.js';

/** Sets `req.caller` to `{ token, userId, lostAccess, roles }`, with roles by shop id. */
export function requireSession(deps) {
  return async (req, _res, next) => {
    const token = /^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1];
    const session = token && (await findSession(deps, token));
    if (!session) throw signedOut();
    req.caller = { token, ...session };
    next();
  };
}

/** For calls outside any shop, where no role check would stop a revoked user's old session. */
export function refuseLostAccess(req, _res, next) {
  if (req.caller.lostAccess) throw signedOut('Your access to the shop was removed');
  next();
}
