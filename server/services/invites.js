import { ROLE_DISPLAY_NAMES } from '@corktally/rules/permissions';
import { joinInvites } from './accounts/addressProof.js';
import { CODE_KINDS, issueCode } from './accounts/codes.js';
import { findUser } from './accounts/users.js';
import { tryToMail } from './mail.js';
import { againstRule } from './Refusal.js';
import { findShops } from './shops.js';
import { MEMBERSHIP_COLUMNS, requireOneShopForSalesman } from './staff.js';

/** Saves the invites and mails them; `mailed` says whether that worked. A repeat mails again. */
export async function inviteStaff(deps, inviterId, { email, role, shopIds }) {
  const { db, now, throttles } = deps;
  await throttles.codeMails.spend(email);
  const shops = await findShops(db, shopIds);

  const memberships = await db.transaction(async (tx) => {
    for (const shop of shops) {
      await requireOneShopForSalesman(tx, inviterId, await saveInvite(tx, shop, email, role));
    }
    await joinInvites(tx, email);
    return tx.rows(
      `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE invited_email = $1 AND shop_id = ANY($2)`,
      [email, shopIds],
    );
  });

  const { displayName } = await findUser(db, inviterId);
  const shopNames = new Intl.ListFormat('en').format(shops.map((shop) => shop.name));
  const text = [
    await issueCode(db, email, CODE_KINDS.invite, now()),
    `${displayName} invited you to ${shopNames} as a ${ROLE_DISPLAY_NAMES[role].toLowerCase()}.`,
    'Open the Corktally app. Sign in or create an account with this e-mail address, and type the code if it asks for one.',
  ].join('\n\n');
  const mailed = await tryToMail(deps, {
    to: email,
    subject: 'You are invited to a shop on Corktally',
    text,
  });
  return { memberships, mailed };
}

async function saveInvite(tx, shop, email, role) {
  const membership = await tx.row(
    `INSERT INTO memberships (shop_id, invited_email, role, status) VALUES ($1, $2, $3, 'invited')
     ON CONFLICT (shop_id, invited_email) DO UPDATE SET role = $3, status = 'invited'
       WHERE memberships.status <> 'active'
     RETURNING ${MEMBERSHIP_COLUMNS}`,
    [shop.id, email, role],
  );
  if (!membership) throw againstRule('already_staff', `This person already works at ${shop.name}`);
  return membership;
}
