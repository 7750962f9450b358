import { expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';

const { anonymous } = await startTestServer();

it('reports a reachable database as healthy', async () => {
  await anonymous.get('/health').expect(200, { status: 'ok' });
});

it('answers an unknown route with a JSON 404', async () => {
  const response = await anonymous.get('/unknown').expect(404);

  expect(response.body.code).toBe('not_found');
});

it('forbids caching by default', async () => {
  await anonymous.get('/health').expect('Cache-Control', 'private, no-store');
});

it('sends security headers', async () => {
  await anonymous.get('/health').expect('X-Content-Type-Options', 'nosniff');
});
