import { beforeEach, describe, expect, it, vi } from 'vitest';
import { deleteCurator, insertCurator } from '../src/auth/queries.js';
import { createClient } from './support/client.js';
import { startTestServer } from './support/test-server.js';

const EMAIL = 'robin@example.com';
const { anonymous, pool, mails, url } = await startTestServer();

async function requestCode(email = EMAIL) {
  const mailCount = mails.length;
  await anonymous.post('/auth/code').send({ email }).expect(204);
  await vi.waitUntil(() => mails.length > mailCount, { timeout: 10_000 });
  return mails[0].text.match(/\d{6}/)[0];
}

const verifyCode = (code, email = EMAIL) => anonymous.post('/auth/verify').send({ email, code });
const createWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function signIn() {
  const { body } = await verifyCode(await requestCode()).expect(200);
  return { token: body.token, client: createClient(url, { Authorization: `Bearer ${body.token}` }) };
}

beforeEach(async () => {
  await deleteCurator(pool, EMAIL);
  await insertCurator(pool, EMAIL);
});

describe('sign-in code', () => {
  it('is exchanged for a token that opens curator routes', async () => {
    const { client } = await signIn();

    await client.get('/curator/campgrounds').expect(200);
  });

  it('ignores the case and the surrounding spaces of the address', async () => {
    const code = await requestCode(' Robin@Example.com ');

    await verifyCode(code, 'ROBIN@example.com').expect(200);
  });

  it('is not mailed to an unknown address, which gets the same response', async () => {
    await anonymous.post('/auth/code').send({ email: 'stranger@example.com' }).expect(204);
    await requestCode();

    expect(mails.map((mail) => mail.to)).toEqual([EMAIL]);
  });

  it('fails alike for a wrong code and for an unknown address', async () => {
    const code = await requestCode();

    const wrongCodeResponse = await verifyCode(createWrongCode(code)).expect(400);

    await verifyCode(code, 'stranger@example.com').expect(400, wrongCodeResponse.body);
  });

  it('works once, even for concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    { ageMinutes: 9, expectedStatus: 200 },
    { ageMinutes: 10, expectedStatus: 400 },
  ])('gives $expectedStatus after $ageMinutes minutes', async ({ ageMinutes, expectedStatus }) => {
    const code = await requestCode();
    await pool.query('UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)', [ageMinutes]);

    await verifyCode(code).expect(expectedStatus);
  });

  it.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 400 },
  ])('gives $expectedStatus after $wrongAttemptCount wrong attempts', async ({ wrongAttemptCount, expectedStatus }) => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: wrongAttemptCount }, () => verifyCode(createWrongCode(code))));

    await verifyCode(code).expect(expectedStatus);
  });

  it('is replaced by a resend', async () => {
    const firstCode = await requestCode();
    await requestCode();

    await verifyCode(firstCode).expect(400);
  });

  it('is stored only as a hash', async () => {
    const code = await requestCode();

    const { rows } = await pool.query('SELECT code_hash FROM sign_in_codes');

    expect(rows[0].code_hash.includes(code)).toBe(false);
  });

  it('refuses an address that would add a mail header', async () => {
    const email = `${EMAIL}\r\nBcc: other@example.com`;

    const response = await anonymous.post('/auth/code').send({ email }).expect(400);

    expect(response.body.fieldErrors).toEqual({ email: 'Enter a valid email address.' });
  });
});

describe('session', () => {
  it('is stored only as a hash', async () => {
    const { token } = await signIn();

    const { rows } = await pool.query('SELECT token_hash FROM curator_sessions');

    expect(rows.some((row) => row.token_hash.includes(token))).toBe(false);
  });

  it('survives a sign-out on another device', async () => {
    const phone = await signIn();
    const tablet = await signIn();

    await tablet.client.delete('/auth/session').expect(204);

    await phone.client.get('/curator/campgrounds').expect(200);
  });

  it('ends when the curator is removed', async () => {
    const { client } = await signIn();

    await deleteCurator(pool, EMAIL);

    await client.get('/curator/campgrounds').expect(401);
  });
});
