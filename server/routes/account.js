import { Router } from 'express';
import { z } from 'zod';
import { codeInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { refuseLostAccess } from '../middleware/session.js';
import { accept, cursorField } from '../middleware/validate.js';
import { mailSignInCode, verifySignInCode } from '../services/accounts/addressProof.js';
import { describeAccount } from '../services/accounts/overview.js';
import { endSession } from '../services/accounts/sessions.js';

const accountQuery = z.object({ since: cursorField(/^[\w-]{1,64}$/) });

export function accountRoutes(deps) {
  return Router()
    .get(
      '/me',
      refuseLostAccess,
      accept(accountQuery, 'query'),
      answer(({ caller, input }) => describeAccount(deps, caller.userId, input.since)),
    )
    .post(
      '/auth/sign-out',
      answer(({ caller }) => endSession(deps, caller.token)),
    )
    .post(
      '/auth/code',
      refuseLostAccess,
      answer(({ caller }) => mailSignInCode(deps, caller.userId)),
    )
    .post(
      '/auth/verify',
      refuseLostAccess,
      accept(codeInput),
      answer(({ caller, input }) => verifySignInCode(deps, caller.userId, input.code)),
    );
}
