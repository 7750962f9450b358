import { describe, expect, it } from 'vitest';
import { devReceiptVerifier } from '../dev/receipt-verifier.js';
import { insertCurator } from '../src/auth/queries.js';
import { createSession, hashSecret } from '../src/auth/sessions.js';
import { routes } from '../src/routes.js';
import { createClient } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const UNANSWERED_RECEIPT = 'vendor-outage';
const { anonymous, premium, pool, url } = await startTestServer({
  keepsData: true,
  receiptVerifier: {
    verifyReceipt: (receipt) =>
      receipt === UNANSWERED_RECEIPT ? Promise.reject(new Error('timeout')) : devReceiptVerifier.verifyReceipt(receipt),
  },
});

const curatorId = await insertCurator(pool, 'robin@example.com');
const createBearerClient = (token) => createClient(url, { Authorization: `Bearer ${token}` });
const callRoute = (client, route) => client[route.method](route.path.replaceAll(/\{\w+\}/g, crypto.randomUUID()));

// Selected by path too, so that a /curator route declared with the wrong access level fails here.
const curatorRoutes = routes.filter((route) => route.access === 'curator' || route.path.startsWith('/curator'));
const premiumRoutes = routes.filter((route) => route.access === 'premium' || route.access === 'premiumOrCurator');

describe.each(curatorRoutes)('curator route $method $path', (route) => {
  it('refuses a missing token', async () => {
    await callRoute(anonymous, route).expect(401);
  });

  it('refuses an expired token', async () => {
    const token = await createSession(pool, curatorId);
    await pool.query('UPDATE curator_sessions SET expires_at = now() WHERE token_hash = $1', [hashSecret(token)]);

    await callRoute(createBearerClient(token), route).expect(401);
  });

  it('refuses a revoked token', async () => {
    const client = createBearerClient(await createSession(pool, curatorId));
    await client.delete('/auth/session').expect(204);

    await callRoute(client, route).expect(401);
  });

  it('refuses a receipt', async () => {
    await callRoute(premium, route).expect(401);
  });
});

describe.each(premiumRoutes)('premium route $method $path', (route) => {
  it('refuses a missing receipt', async () => {
    await callRoute(anonymous, route).expect(403);
  });

  it('refuses an invalid receipt', async () => {
    await callRoute(createClient(url, { 'X-Receipt': 'forged' }), route).expect(403);
  });

  it('answers 503 when the verifier fails', async () => {
    await callRoute(createClient(url, { 'X-Receipt': UNANSWERED_RECEIPT }), route).expect(503);
  });
});

it('answers /catalog with 503, not with the summary tier, when the verifier fails', async () => {
  await anonymous.get('/catalog').set('X-Receipt', UNANSWERED_RECEIPT).expect(503);
});

it('opens only these routes to everyone, besides the map', () => {
  const publicPaths = routes.filter((route) => route.access === 'public').map((route) => route.path);
  const expectedPaths = ['/health', '/auth/code', '/auth/verify', '/reports', '/search', '/geocode'];

  expect(publicPaths.filter((path) => !path.startsWith('/map/') && !expectedPaths.includes(path))).toEqual([]);
});
