import { digest } from '../secrets.js';
import { findShops } from '../shops.js';
import { MEMBERSHIP_COLUMNS } from '../staff.js';
import { convertToTimeZone } from '../time.js';
import { findUser } from './users.js';

const NANOSECONDS_PER_MINUTE = 60e9;

/** The user, their memberships and their shops; only the time if the cursor is still `since`. */
export async function describeAccount({ db, now }, userId, since) {
  const user = await findUser(db, userId);
  const all = await db.rows(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE invited_email = $1 ORDER BY id`,
    [user.email],
  );
  const memberships = all.filter((membership) => membership.status === 'active');
  const shops = await findShops(
    db,
    memberships.map((membership) => membership.shopId),
  );

  const account = {
    user,
    memberships,
    shops: shops.map((shop) => {
      const shopTime = convertToTimeZone(now(), shop.timezone);
      return {
        ...shop,
        today: String(shopTime.toPlainDate()),
        utcOffsetMinutes: shopTime.offsetNanoseconds / NANOSECONDS_PER_MINUTE,
      };
    }),
    needsCode: all.some((membership) => membership.status === 'invited'),
  };
  const cursor = digest(JSON.stringify(account)).toString('base64url').slice(0, 16);
  return { ...(cursor !== since && account), cursor, serverTime: now() };
}
