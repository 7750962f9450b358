import { expect, it, vi } from 'vitest';
import { DEV_RATE_LIMITS } from '../../dev/rate-limits.js';
import { insertCurator } from '../../src/auth/queries.js';
import { createCampground } from '../support/factories.js';
import { uploadPhoto } from '../support/images.js';
import { startTestServer } from '../support/test-server.js';

const rateLimits = { ...DEV_RATE_LIMITS, codesPerEmail: 1 };
const first = await startTestServer({ rateLimits });
const second = await startTestServer({ rateLimits, databaseUrl: first.databaseUrl });
const email = 'robin@example.com';

it('accepts a code that the other instance mailed', async () => {
  await insertCurator(first.pool, email);
  await first.anonymous.post('/auth/code').send({ email });
  const mail = await vi.waitUntil(() => first.mails[0], { timeout: 10_000 });

  await second.anonymous
    .post('/auth/verify')
    .send({ email, code: mail.text.match(/\d{6}/)[0] })
    .expect(200);
});

it('shares rate limits', async () => {
  await first.anonymous.post('/auth/code').send({ email }).expect(204);

  await second.anonymous.post('/auth/code').send({ email }).expect(429);
});

it('serves a photo that the other instance stored', async () => {
  const { id } = await createCampground(first.pool);
  const { body: photo } = await uploadPhoto(first.curator, id);

  await second.premium.get(photo.url).expect(200);
});

it("serves a snapshot that includes the other instance's last write", async () => {
  const { id } = await createCampground(first.pool);
  await second.anonymous.get('/catalog');

  await first.curator.post(`/curator/campgrounds/${id}/unpublish`);

  expect((await second.anonymous.get('/catalog')).body.campgrounds).toEqual([]);
});
