import { beforeEach, describe, expect, it } from 'vitest';
import { createCampground, createReview } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { curator, premium, pool, createPremiumClient } = await startTestServer();

let campground;
let listPath;
beforeEach(async () => {
  campground = await createCampground(pool);
  listPath = `/campgrounds/${campground.id}/reviews`;
});

const saveReview = (fields = {}, client = premium) =>
  client.put(`${listPath}/mine`).send({ rating: 4, author: 'Pat', ...fields });
const listReviews = async (query = {}) => (await premium.get(listPath).query(query).expect(200)).body;
const getCatalogCampground = async () => (await premium.get('/catalog')).body.campgrounds[0];

describe("a purchaser's review", () => {
  it('is null before it is written', async () => {
    await premium.get(`${listPath}/mine`).expect(200, { review: null });
  });

  it('is stored with trimmed text', async () => {
    await saveReview({ text: '  Level sites.\n' }).expect(200);

    const response = await premium.get(`${listPath}/mine`);

    expect(response.body.review).toMatchObject({ text: 'Level sites.', isCurator: false });
  });

  it.each([
    ['rating', { rating: 0 }],
    ['rating', { rating: 6 }],
    ['rating', { rating: 4.5 }],
    ['text', { text: 'x'.repeat(1001) }],
    ['author', { author: ' ' }],
  ])('is refused with an error on %s', async (field, fields) => {
    const response = await saveReview(fields).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('is replaced by an edit', async () => {
    const { body: review } = await saveReview({ rating: 2 });

    await saveReview({ rating: 5 }).expect(200);

    expect((await listReviews()).reviews).toMatchObject([{ id: review.id, rating: 5 }]);
  });

  it("is deleted without another purchaser's", async () => {
    await saveReview();
    await saveReview({ author: 'Lee' }, createPremiumClient('purchaser-2'));

    await premium.delete(`${listPath}/mine`).expect(204);

    expect((await listReviews()).reviews).toMatchObject([{ author: 'Lee' }]);
  });

  it('can be written again after its author deleted it', async () => {
    await saveReview();
    await premium.delete(`${listPath}/mine`);

    await saveReview().expect(200);
  });

  it('cannot be written again after a curator deleted it', async () => {
    const { body: review } = await saveReview();
    await curator.delete(`/curator/reviews/${review.id}`).expect(204);

    await saveReview().expect(403);
  });

  it('is refused on a campground that is not published', async () => {
    await curator.post(`/curator/campgrounds/${campground.id}/unpublish`);

    await saveReview().expect(404);
  });

  it('never reveals the purchaser id', async () => {
    const saveResponse = await saveReview({}, createPremiumClient('secret-purchaser'));

    const responses = [saveResponse, await premium.get(listPath), await premium.get('/catalog')];

    expect(responses.map((response) => response.text).join()).not.toContain('secret-purchaser');
  });
});

describe("a curator's review", () => {
  const postReview = (id) =>
    curator.post('/curator/reviews').send({ id, campgroundId: campground.id, rating: 5, author: 'Robin' });

  it('is marked, and is added once when the request is repeated', async () => {
    const id = crypto.randomUUID();

    await postReview(id).expect(201);
    await postReview(id).expect(201);

    expect((await listReviews()).reviews).toMatchObject([{ id, isCurator: true }]);
  });

  it("cannot overwrite a traveller's", async () => {
    const { id } = await createReview(pool, campground.id);

    await postReview(id).expect(400);
  });
});

describe('list', () => {
  it('pages through reviews with equal timestamps without a gap or a repeat', async () => {
    const createdAt = '2026-07-01T12:00:00.123Z';
    const reviews = await Promise.all([1, 2, 3, 4].map(() => createReview(pool, campground.id, { createdAt })));

    const firstPage = await listReviews({ limit: 2 });
    const lastPage = await listReviews({ limit: 2, cursor: firstPage.nextCursor });

    const pagedIds = [...firstPage.reviews, ...lastPage.reviews].map((review) => review.id);
    expect(pagedIds.sort()).toEqual(reviews.map((review) => review.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor', async () => {
    await premium.get(listPath).query({ cursor: 'yesterday' }).expect(400);
  });

  it('is limited to curators once the campground is unpublished', async () => {
    await curator.post(`/curator/campgrounds/${campground.id}/unpublish`);

    await premium.get(listPath).expect(404);
    await curator.get(listPath).expect(200);
  });
});

describe('rating', () => {
  it('is 0 without reviews', async () => {
    expect(await getCatalogCampground()).toMatchObject({ rating: 0, ratingCount: 0 });
  });

  it('is exact after concurrent and duplicated submissions', async () => {
    const ratings = [5, 5, 5, 5, 4, 4, 4, 3, 1, 1];
    const submitAll = () =>
      ratings.map((rating, index) => saveReview({ rating }, createPremiumClient(index)).expect(200));

    await Promise.all([...submitAll(), ...submitAll()]);

    expect(await getCatalogCampground()).toMatchObject({
      rating: 3.7,
      ratingCount: 10,
      ratingHistogram: [2, 0, 1, 3, 4],
    });
  });

  it('comes with the three newest reviews', async () => {
    for (const year of ['2023', '2026', '2024', '2025']) {
      await createReview(pool, campground.id, { text: year, createdAt: `${year}-01-01T00:00:00Z` });
    }

    const { latestReviews } = await getCatalogCampground();

    expect(latestReviews.map((review) => review.text)).toEqual(['2026', '2025', '2024']);
  });
});
