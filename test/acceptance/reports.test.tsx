import { fireEvent, screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { addReviewRoutes, buildReview } from '../fakes/reviewRoutes';
import { launchApp, setOnline } from '../support/createTestApp';
import { createPremiumApp } from '../support/premium';
import { press } from '../support/press';

const campground = buildCampground({ rating: 5, ratingCount: 1 });
const review = buildReview({ campgroundId: campground.id });
const content = { campgrounds: [{ ...campground, latestReviews: [review] }] };
const DETAIL_URL = `/campground/${campground.id}`;

const getReports = (app) => app.api.getRequests('post', '/reports').map(({ body }) => body);

describe('reporting a review', () => {
  async function reportReview({ isOnline = true } = {}) {
    const app = await createPremiumApp(content);
    addReviewRoutes(app.api, [review]);
    await app.launch(`${DETAIL_URL}/reviews`);
    await setOnline(isOnline);
    await press('button', 'Report the review by Sample rider');
    await press('button', 'Spam or advertising');
    return app;
  }

  it('sends the review and the reason', async () => {
    const app = await reportReview();

    expect(getReports(app)).toMatchObject([{ campgroundId: campground.id, reviewId: review.id, reason: 'spam' }]);
  });

  it('keeps the review hidden after a restart', async () => {
    const app = await reportReview();

    await app.restart(`${DETAIL_URL}/reviews`);

    expect(screen.getByText('1 review')).toBeOnTheScreen();
    expect(screen.queryByText(review.text)).toBeNull();
  });

  it('hides the review offline and says that the report was not sent', async () => {
    await reportReview({ isOnline: false });

    expect(screen.queryByText(review.text)).toBeNull();
    expect(screen.getByText('Review hidden, but your report wasn’t sent.')).toBeOnTheScreen();
  });
});

describe('reporting a campground', () => {
  async function openForm() {
    const app = await launchApp(content, DETAIL_URL);
    addReviewRoutes(app.api, []);
    await press('button', 'Report a problem');
    return app;
  }

  async function fillForm() {
    const app = await openForm();
    await press('radio', 'Can’t ride out to the trail');
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), ' Gate is locked. ');
    return app;
  }

  it('is open to a free user and returns to Detail', async () => {
    const app = await fillForm();

    await press('button', 'Send report');

    expect(getReports(app)).toMatchObject([{ reason: 'no_ride_access', message: 'Gate is locked.' }]);
    expect(screen).toHavePathname(DETAIL_URL);
  });

  it('requires a reason', async () => {
    await openForm();

    await press('button', 'Send report');

    expect(screen.getByText('Choose what’s wrong.')).toBeOnTheScreen();
  });

  it('requires details only while the reason is "Something else"', async () => {
    await openForm();
    await press('radio', 'Something else');
    await press('button', 'Send report');
    expect(screen.getByText('Tell us what’s wrong.')).toBeOnTheScreen();

    await press('radio', 'Permanently closed');

    expect(screen.queryByText('Tell us what’s wrong.')).toBeNull();
  });

  it('repeats the same report, with its id, after a failure', async () => {
    const app = await fillForm();
    app.api.setFault('post', '/reports', { isUnreachable: true });
    await press('button', 'Send report');

    await press('button', 'Send report');

    const [firstReport, secondReport] = getReports(app);
    expect(secondReport).toEqual(firstReport);
  });

  it('asks before discarding typed details', async () => {
    await fillForm();

    await press('button', 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('explains an unknown campground id', async () => {
    await launchApp(content, '/campground/unknown/report');

    expect(screen.getByRole('button', { name: 'Explore the map' })).toBeOnTheScreen();
  });
});
