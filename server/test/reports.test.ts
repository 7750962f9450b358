import { beforeEach, expect, it } from 'vitest';
import { createCampground, createReview } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, curator, pool } = await startTestServer();

let campground;
beforeEach(async () => {
  campground = await createCampground(pool, { name: 'Riverbend' });
});

const postReport = (fields = {}) =>
  anonymous.post('/reports').send({ campgroundId: campground.id, reason: 'other', ...fields });
const listReports = async (query = {}) => (await curator.get('/curator/reports').query(query).expect(200)).body;

it("queues a report with its campground's name", async () => {
  await postReport({ reason: 'no_ride_access', message: 'The gate is locked.' }).expect(204);

  expect(await listReports()).toMatchObject({
    openCount: 1,
    reports: [{ campgroundName: 'Riverbend', reason: 'no_ride_access', message: 'The gate is locked.', review: null }],
  });
});

it('queues a report with the review that it is about', async () => {
  const review = await createReview(pool, campground.id, { text: 'Buy watches' });

  await postReport({ reviewId: review.id, reason: 'spam' }).expect(204);

  expect((await listReports()).reports).toMatchObject([{ review: { id: review.id, text: 'Buy watches' } }]);
});

it('queues a repeated report once', async () => {
  const id = crypto.randomUUID();

  await Promise.all([postReport({ id }).expect(204), postReport({ id }).expect(204)]);

  expect((await listReports()).openCount).toBe(1);
});

it('refuses a report about a campground that is not published', async () => {
  const draft = await createCampground(pool, { state: 'draft' });

  await postReport({ campgroundId: draft.id }).expect(404);
});

it("refuses a report about another campground's review", async () => {
  const review = await createReview(pool, (await createCampground(pool)).id);

  await postReport({ reviewId: review.id }).expect(404);
});

it('moves a resolved report out of the queue', async () => {
  const id = crypto.randomUUID();
  await postReport({ id });

  await curator.post(`/curator/reports/${id}/resolve`).expect(204);

  expect(await listReports({ status: 'resolved' })).toMatchObject({ openCount: 0, reports: [{ id }] });
});

it('removes the reports of a deleted review', async () => {
  const review = await createReview(pool, campground.id);
  await postReport({ reviewId: review.id });

  await curator.delete(`/curator/reviews/${review.id}`);

  expect((await listReports()).reports).toEqual([]);
});
