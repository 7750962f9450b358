import { expect, it } from 'vitest';
import { createCampground } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, pool } = await startTestServer({
  rateLimits: { codesPerEmail: 2, codesPerIp: 2, verificationsPerIp: 2, reportsPerIp: 2 },
  trustedProxyCount: 1,
});

const requestCode = (email, ip) => anonymous.post('/auth/code').set('X-Forwarded-For', ip).send({ email });

async function sendThreeRequests(sendRequest) {
  const responses = await Promise.all([1, 2, 3].map(sendRequest));
  return responses.map((response) => response.status).sort();
}

it('limits codes for one address across IP addresses', async () => {
  const statuses = await sendThreeRequests((index) => requestCode('a@example.com', `192.0.2.${index}`));

  expect(statuses).toEqual([204, 204, 429]);
});

it('limits codes from one IP address across addresses', async () => {
  const statuses = await sendThreeRequests((index) => requestCode(`${index}@example.com`, '192.0.2.1'));

  expect(statuses).toEqual([204, 204, 429]);
});

it('counts an IPv6 /64 as one client', async () => {
  const statuses = await sendThreeRequests((index) => requestCode(`${index}@example.com`, `2001:db8::${index}`));

  expect(statuses).toEqual([204, 204, 429]);
});

it('counts unrelated clients separately', async () => {
  const statuses = await sendThreeRequests((index) => requestCode(`${index}@example.com`, `192.0.2.${index}`));

  expect(statuses).toEqual([204, 204, 204]);
});

it('limits verifications from one IP address', async () => {
  const verifyCode = () => anonymous.post('/auth/verify').send({ email: 'a@example.com', code: '123456' });

  expect(await sendThreeRequests(verifyCode)).toEqual([400, 400, 429]);
});

it('limits reports from one IP address', async () => {
  const { id } = await createCampground(pool);
  const sendReport = () => anonymous.post('/reports').send({ campgroundId: id, reason: 'closed' });

  expect(await sendThreeRequests(sendReport)).toEqual([204, 204, 429]);
});

it('allows requests again after the window', async () => {
  await sendThreeRequests(() => requestCode('a@example.com', '192.0.2.1'));
  await pool.query("UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 minutes'");

  await requestCode('a@example.com', '192.0.2.1').expect(204);
});
