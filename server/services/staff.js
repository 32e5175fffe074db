import { can } from '@corktally/rules/permissions';
import { markLostAccess } from './accounts/sessions.js';
import { againstRule, notAllowed } from './Refusal.js';
import { writeToShop } from './shopVersion.js';

export const MEMBERSHIP_COLUMNS = 'id, user_id, shop_id, role, status, invited_email';

export async function listMemberships({ db }, { shopId }) {
  const memberships = await db.rows(
    `SELECT ${MEMBERSHIP_COLUMNS}, (SELECT display_name FROM users WHERE users.id = user_id)
     FROM memberships WHERE shop_id = $1 ORDER BY invited_email`,
    [shopId],
  );
  return { memberships };
}

export function setRole(deps, actor, id, role) {
  return changeStaff(deps, actor, async (tx) => {
    const membership = await tx.row(
      `UPDATE memberships SET role = $2 WHERE id = $1 RETURNING ${MEMBERSHIP_COLUMNS}`,
      [id, role],
    );
    if (membership.status === 'revoked') {
      throw againstRule('revoked', 'This person’s access was removed. Invite them again');
    }
    await requireOneShopForSalesman(tx, actor.userId, membership);
    return membership;
  });
}

export function revokeMembership(deps, actor, id) {
  return changeStaff(deps, actor, async (tx) => {
    const before = await tx.row('SELECT status FROM memberships WHERE id = $1 FOR NO KEY UPDATE', [
      id,
    ]);
    const membership = await tx.row(
      `UPDATE memberships SET status = 'revoked' WHERE id = $1 RETURNING ${MEMBERSHIP_COLUMNS}`,
      [id],
    );
    if (before.status === 'active') await markLostAccess(tx, membership.userId);
    return membership;
  });
}

/** Runs a change under the shop's lock, so that two super admins cannot demote each other. */
function changeStaff(deps, actor, change) {
  return writeToShop(deps, actor, async ({ tx, shopId, userId }) => {
    const activeStaff = () =>
      tx.rows("SELECT user_id, role FROM memberships WHERE shop_id = $1 AND status = 'active'", [
        shopId,
      ]);
    const caller = (await activeStaff()).find((member) => member.userId === userId);
    if (!can(caller?.role, 'manageStaff')) throw notAllowed();

    const membership = await change(tx);
    if (!(await activeStaff()).some((member) => member.role === 'superAdmin')) {
      throw againstRule(
        'last_super_admin',
        'A shop needs a super admin. Make someone else one first',
      );
    }
    return membership;
  });
}

/** Looks only at the shops that `adminId` runs: other businesses' staff lists are private. */
export async function requireOneShopForSalesman(tx, adminId, { role, invitedEmail, shopId }) {
  if (role !== 'salesman') return;
  const other = await tx.row(
    `SELECT shops.name FROM memberships theirs
     JOIN memberships mine USING (shop_id) JOIN shops ON shops.id = shop_id
     WHERE theirs.invited_email = $1 AND theirs.role = 'salesman' AND theirs.status <> 'revoked'
       AND shop_id <> $2 AND mine.user_id = $3 AND mine.role = 'superAdmin' AND mine.status = 'active'`,
    [invitedEmail, shopId, adminId],
  );
  if (other) {
    throw againstRule(
      'one_shop',
      `A salesman works in one shop. Remove them from ${other.name} first`,
    );
  }
}
