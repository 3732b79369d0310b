import { codeRequestSchema, codeVerifySchema, refreshSchema } from '#rules/schemas/signInSchemas';
import { endSession, refreshSession, requestCode, verifyCode } from '../controllers/signInController.js';

export const signInRoutes = [
  {
    route: 'POST /auth/code/request',
    summary: 'Send a one-time code',
    access: 'public',
    body: codeRequestSchema,
    ownTransactions: true,
    run: requestCode,
  },
  {
    route: 'POST /auth/code/verify',
    summary: 'Sign in with a code',
    access: 'public',
    body: codeVerifySchema,
    ownTransactions: true,
    run: verifyCode,
  },
  {
    route: 'POST /auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: refreshSchema,
    run: refreshSession,
  },
  {
    route: 'POST /auth/signout',
    summary: 'End a session, given its refresh token or its signout_token',
    access: 'public',
    body: refreshSchema,
    run: endSession,
  },
];
