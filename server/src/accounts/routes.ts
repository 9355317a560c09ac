import { Router } from 'express';

import {
  forgotPasswordSchema,
  loginSchema,
  resetPasswordSchema,
  signUpSchema,
  updateAccountSchema,
} from '@/domain/account';
import { parseInput } from '@/domain/errors';

import type { ServerContext } from '../context';
import { getSession } from '../http/authentication';
import { getBody, parseJsonBody } from '../http/jsonBody';
import { getNetworkKey } from '../http/networkKey';
import { deleteAccount, updateAccount } from './account';
import { resetPassword, sendResetCode } from './passwordReset';
import { endSession } from './sessions';
import { logIn, signUp } from './signIn';
import { readUser, resolveEmail } from './users';

/** The routes that need no session. */
export function createSignInRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/signup', parseJsonBody, async (request, response) => {
    const input = parseInput(signUpSchema, getBody(request));
    await context.rateLimits.signUpsPerNetwork.countRequest(getNetworkKey(request.ip));
    response.json(await signUp(context, input));
  });

  router.post('/auth/login', parseJsonBody, async (request, response) => {
    const input = parseInput(loginSchema, getBody(request));
    const email = await resolveEmail(context.database, input.email);
    response.json(await logIn(context, { ...input, email }));
  });

  router.post('/auth/forgot', parseJsonBody, async (request, response) => {
    const input = parseInput(forgotPasswordSchema, getBody(request));
    await sendResetCode(context, await resolveEmail(context.database, input.email));
    response.sendStatus(204);
  });

  router.post('/auth/reset', parseJsonBody, async (request, response) => {
    const input = parseInput(resetPasswordSchema, getBody(request));
    const email = await resolveEmail(context.database, input.email);
    response.json(await resetPassword(context, { ...input, email }));
  });

  return router;
}

export function createAccountRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/logout', async (request, response) => {
    await endSession(context.database, getSession(request));
    response.sendStatus(204);
  });

  router.get('/account', async (request, response) => {
    response.json({ user: await readUser(context.database, getSession(request).userId) });
  });

  router.patch('/account', parseJsonBody, async (request, response) => {
    const input = parseInput(updateAccountSchema, getBody(request));
    response.json({ user: await updateAccount(context, getSession(request), input) });
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, getSession(request).userId);
    response.sendStatus(204);
  });

  return router;
}
