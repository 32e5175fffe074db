import { Router } from 'express';
import { inviteInput, roleInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { permit, requireRole, shopInQuery, shopOfRecord } from '../middleware/permit.js';
import { accept } from '../middleware/validate.js';
import { inviteStaff } from '../services/invites.js';
import { listMemberships, revokeMembership, setRole } from '../services/staff.js';

export function staffRoutes(deps) {
  const ownsMembership = permit('manageStaff', shopOfRecord(deps, 'person'));

  function invite({ caller, input }) {
    for (const shopId of input.shopIds) requireRole(caller, shopId, 'manageStaff');
    return inviteStaff(deps, caller.userId, input);
  }

  return Router()
    .get(
      '/staff',
      permit('manageStaff', shopInQuery),
      answer(({ actor }) => listMemberships(deps, actor)),
    )
    .post('/staff/invites', accept(inviteInput), answer(invite, 201))
    .patch(
      '/staff/:id',
      ownsMembership,
      accept(roleInput),
      answer(({ actor, params, input }) => setRole(deps, actor, params.id, input.role)),
    )
    .post(
      '/staff/:id/revoke',
      ownsMembership,
      answer(({ actor, params }) => revokeMembership(deps, actor, params.id)),
    );
}
