import { Router } from 'express';
import { resetConfirmInput, resetInput, signInInput, signUpInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { smallBody } from '../middleware/bodies.js';
import { accept } from '../middleware/validate.js';
import { confirmReset, requestReset } from '../services/accounts/reset.js';
import { signIn, signUp } from '../services/accounts/users.js';

/** The account calls that need no session. */
export function signInRoutes(deps) {
  const run = (schema, service, status) => [
    smallBody,
    accept(schema),
    answer(({ input, ip }) => service(deps, input, ip), status),
  ];
  return Router()
    .post('/auth/sign-up', run(signUpInput, signUp, 201))
    .post('/auth/sign-in', run(signInInput, signIn))
    .post('/auth/reset', run(resetInput, requestReset))
    .post('/auth/reset/confirm', run(resetConfirmInput, confirmReset));
}
