import { defineRoute } from '../http/route.js';
import { enforceRateLimit, getClientNetwork } from '../rate-limits/service.js';
import { deleteSession } from './queries.js';
import { codeRequestSchema, codeVerificationSchema, sessionSchema } from './schemas.js';
import { sendSignInCode, verifySignInCode } from './service.js';

export const authRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/code',
      operationId: 'requestSignInCode',
      summary: 'Mail a sign-in code to a curator. The response is the same for any other address.',
      access: 'public',
      body: codeRequestSchema,
    },
    async ({ body, request }, dependencies) => {
      await enforceRateLimit(dependencies, 'codesPerIp', getClientNetwork(request));
      await enforceRateLimit(dependencies, 'codesPerEmail', body.email);
      await sendSignInCode(dependencies, body.email);
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifySignInCode',
      summary: 'Exchange a sign-in code for a bearer token. 400: `invalid_code`',
      access: 'public',
      body: codeVerificationSchema,
      response: sessionSchema,
    },
    async ({ body, request }, dependencies) => {
      await enforceRateLimit(dependencies, 'verificationsPerIp', getClientNetwork(request));
      return { token: await verifySignInCode(dependencies.pool, body.email, body.code) };
    },
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/auth/session',
      operationId: 'signOut',
      summary: 'Revoke the bearer token',
      access: 'curator',
    },
    ({ caller }, { pool }) => deleteSession(pool, caller.tokenHash),
  ),
];
