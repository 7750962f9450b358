import { fireEvent, screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { addReviewRoutes, buildReview, OWN_REVIEW_PATH } from '../fakes/reviewRoutes';
import { advanceTime, setOnline } from '../support/createTestApp';
import { createPremiumApp } from '../support/premium';
import { press } from '../support/press';

const PAGES_PATH = '/campgrounds/{id}/reviews';
const unrated = buildCampground();
const reviews = Array.from({ length: 25 }, (_, index) =>
  buildReview({ campgroundId: unrated.id, author: `Rider ${index}`, text: `Review ${index}`, isCurator: index === 1 }),
);
const campground = {
  ...unrated,
  rating: 4.6,
  ratingCount: 25,
  ratingHistogram: [1, 0, 0, 6, 18],
  latestReviews: reviews.slice(0, 3),
};
const ownReview = buildReview({ campgroundId: campground.id, rating: 3, text: 'Fine.', author: 'Dana' });
const DETAIL_URL = `/campground/${campground.id}`;
const REVIEWS_URL = `${DETAIL_URL}/reviews`;

async function launch(url: string, { listed = campground, own = null } = {}) {
  const app = await createPremiumApp({ campgrounds: [listed] });
  addReviewRoutes(app.api, reviews, own);
  await app.launch(url);
  await advanceTime();
  return app;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

async function fillNewReview(text = 'Level pads.') {
  const app = await launch(REVIEWS_URL);
  await press('button', 'Write a review');
  await press('radio', '4 stars');
  await typeText('Review (optional)', text);
  await typeText('Display name', 'Dana');
  return app;
}

async function scrollTo(y: number) {
  const layoutMeasurement = { width: 390, height: 900 };
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize: { width: 390, height: 2600 }, layoutMeasurement };
  fireEvent.scroll(screen.getByTestId('review-list'), { nativeEvent });
  await advanceTime(500);
}

describe('the reviews section', () => {
  it('shows the histogram', async () => {
    await launch(DETAIL_URL);

    expect(screen.getByRole('img', { name: /^18 with 5 stars, 6 with 4 stars, .* 1 with 1 star$/ })).toBeOnTheScreen();
  });

  it('shows the newest three reviews offline', async () => {
    const app = await launch(DETAIL_URL);
    await setOnline(false);

    await app.restart(DETAIL_URL);

    expect(screen.getAllByText(/^Review \d/)).toHaveLength(3);
  });

  it("marks a curator's review", async () => {
    await launch(DETAIL_URL);

    expect(screen.getAllByText('Curator')).toHaveLength(1);
  });

  it('shows no average without ratings', async () => {
    await launch(DETAIL_URL, { listed: unrated });

    expect(screen.getByText(/^Stayed here/)).toBeOnTheScreen();
    expect(screen.queryByText('0.0')).toBeNull();
  });

  it('opens all reviews', async () => {
    await launch(DETAIL_URL);

    await press('button', 'See all 25 reviews');

    expect(await screen.findByText('Review 3')).toBeOnTheScreen();
  });
});

describe('all reviews', () => {
  it('loads the next page at the end of the list', async () => {
    await launch(REVIEWS_URL);

    await scrollTo(1200);
    await scrollTo(1700);

    expect(screen.getByText('Review 24')).toBeOnTheScreen();
  });

  it('retries a failed page', async () => {
    const app = await launch(REVIEWS_URL);
    app.api.setFault('get', PAGES_PATH, { isUnreachable: true });
    await scrollTo(1200);

    app.api.setFault('get', PAGES_PATH, {});
    await press('button', 'Try again');
    await scrollTo(1700);

    expect(screen.getByText('Review 24')).toBeOnTheScreen();
  });

  it('shows the cached reviews with an explanation offline', async () => {
    const app = await launch(REVIEWS_URL);
    await setOnline(false);

    await app.restart(REVIEWS_URL);

    expect(screen.getByText('Review 2')).toBeOnTheScreen();
    expect(screen.getByText('More reviews need a connection.')).toBeOnTheScreen();
  });
});

describe('writing a review', () => {
  it('sends the trimmed review', async () => {
    const app = await fillNewReview('  Level pads.\n');

    await press('button', 'Post review');

    const [{ body }] = app.api.getRequests('put', OWN_REVIEW_PATH);
    expect(body).toEqual({ rating: 4, text: 'Level pads.', author: 'Dana' });
  });

  it('returns to a list that shows the review and the new rating', async () => {
    const app = await fillNewReview();
    app.catalog.campgrounds.put({ ...campground, rating: 4.5, ratingCount: 26 });

    await press('button', 'Post review');

    expect(await screen.findByText('Level pads.')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Rated 4.5 out of 5 from 26 reviews' })).toBeOnTheScreen();
  });

  it('requires a rating', async () => {
    await launch(`${DETAIL_URL}/review`);

    await press('button', 'Post review');

    expect(screen.getByText('Choose a rating from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('counts an emoji as one character', async () => {
    await fillNewReview('Fun 🚲');

    expect(screen.getByText('5 / 1,000')).toBeOnTheScreen();
  });

  it('keeps and refuses text past the limit', async () => {
    await fillNewReview('a'.repeat(1001));

    await press('button', 'Post review');

    expect(screen.getByText('Shorten your review to 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  });

  it.each([
    [{ isUnreachable: true }, /Can’t reach Rackless/],
    [{ delayMs: 60_000 }, /That took too long/],
    [{ rejection: { status: 403, code: 'review_removed', message: 'A curator removed it.' } }, 'A curator removed it.'],
    [{ rejection: { status: 400, code: 'invalid', message: 'Invalid.', fieldErrors: { text: 'No NUL.' } } }, 'No NUL.'],
  ])('keeps the text and names the cause after the fault %j', async (fault, message) => {
    const app = await fillNewReview();
    app.api.setFault('put', OWN_REVIEW_PATH, fault);

    await press('button', 'Post review');
    await advanceTime(10_000);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Review (optional)')).toHaveDisplayValue('Level pads.');
  });

  it('asks before discarding unsaved text', async () => {
    await fillNewReview();

    await press('button', 'Back');
    await press('button', 'Keep editing');

    expect(screen.getByLabelText('Review (optional)')).toHaveDisplayValue('Level pads.');
  });

  it('leaves an untouched form without asking', async () => {
    await launch(REVIEWS_URL);
    await press('button', 'Write a review');

    await press('button', 'Back');

    expect(screen).toHavePathname(REVIEWS_URL);
  });

  it('starts the next review with the last display name', async () => {
    const app = await fillNewReview();
    await press('button', 'Post review');
    addReviewRoutes(app.api, reviews);

    await app.restart(`${DETAIL_URL}/review`);

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Dana');
  });
});

describe('an existing review', () => {
  async function openOwnReview() {
    const app = await launch(REVIEWS_URL, { own: ownReview });
    await press('button', 'Edit this review');
    return app;
  }

  it('can be edited', async () => {
    const app = await openOwnReview();

    await press('radio', '5 stars');
    await press('button', 'Save changes');

    expect(app.api.getRequests('put', OWN_REVIEW_PATH)[0].body).toEqual({ rating: 5, text: 'Fine.', author: 'Dana' });
  });

  it('is deleted after a confirmation', async () => {
    await openOwnReview();

    await press('button', 'Delete review');
    await press('button', 'Delete');

    expect(await screen.findByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
    expect(screen.queryByText('Fine.')).toBeNull();
  });

  it('shows why a deletion failed', async () => {
    const app = await openOwnReview();
    app.api.setFault('delete', OWN_REVIEW_PATH, { isUnreachable: true });

    await press('button', 'Delete review');
    await press('button', 'Delete');

    expect(screen.getByText(/Can’t reach Rackless/)).toBeOnTheScreen();
  });
});
