import { screen } from 'expo-router/testing-library';
import { FREE_ENTITLEMENT } from '@/lib/entitlements/types';
import { buildCampground, buildTrail } from '../factories/catalog';
import { addReviewRoutes, buildReview } from '../fakes/reviewRoutes';
import { storedValues } from '../mocks/asyncStorage';
import { advanceTime, launchApp, returnToForeground, setOnline } from '../support/createTestApp';
import { createPremiumApp, expirePremium, skipDays } from '../support/premium';
import { press } from '../support/press';

const review = buildReview();
const trail = buildTrail({ phone: '(608) 555-0111', website: 'https://trail.example.com' });
const campground = buildCampground({
  trailIds: [trail.id],
  rating: 5,
  ratingCount: 1,
  phone: '(608) 555-0142',
  website: 'https://hollow.example.com',
  hours: [{ dayOfWeek: 1, opens: '07:45', closes: '20:00', seasonStart: null, seasonEnd: null }],
  photoIds: ['photo-of-site-14'],
  ratingHistogram: [0, 0, 0, 0, 1],
  latestReviews: [review],
});
const content = { campgrounds: [campground], trails: [trail] };
const REVIEWS_URL = `/campground/${campground.id}/reviews`;
const UNCONFIRMED = 'Connect to confirm Premium';

const PREMIUM_STRINGS = [
  ...[campground.phone, campground.website, campground.timeZone, 'photo-of-site-14', '07:45', 'ratingHistogram'],
  ...[review.text, review.author, trail.description, trail.phone, trail.website, 'dev:yearly'],
];

function findStoredPremiumStrings() {
  const storedText = [...storedValues.values()].join('\n');
  return PREMIUM_STRINGS.filter((value) => storedText.includes(value));
}

async function launchOwner(kind: 'yearly' | 'lifetime' = 'yearly') {
  const app = await createPremiumApp(content, kind);
  addReviewRoutes(app.api, [review]);
  await app.launch(REVIEWS_URL);
  app.services.photoCache.cachedKeys.add('viewed-photo');
  return app;
}

async function launchOfflineOwner(offlineDayCount: number, kind: 'yearly' | 'lifetime' = 'yearly') {
  const app = await launchOwner(kind);
  await setOnline(false);
  skipDays(offlineDayCount);
  await app.restart(REVIEWS_URL);
  return app;
}

describe('stored bytes', () => {
  it('hold every premium field on a premium device', async () => {
    await launchOwner();

    expect(findStoredPremiumStrings()).toEqual(PREMIUM_STRINGS);
  });

  it('hold the catalog without any premium field on a free device', async () => {
    await launchApp(content, REVIEWS_URL);

    expect([...storedValues.values()].join()).toContain(campground.name);
    expect(findStoredPremiumStrings()).toEqual([]);
  });

  it('hold no premium field after a confirmed lapse, even when the server is unreachable', async () => {
    const app = await launchOwner();
    app.api.setFault('get', '/catalog', { isUnreachable: true });

    await expirePremium(app);

    expect(findStoredPremiumStrings()).toEqual([]);
  });
});

describe('a confirmed lapse', () => {
  it('locks the open screen', async () => {
    await expirePremium(await launchOwner());

    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  });

  it('deletes the cached photos', async () => {
    const app = await launchOwner();

    await expirePremium(app);

    expect(app.services.photoCache.cachedKeys.size).toBe(0);
  });

  it('removes the cached review pages', async () => {
    const app = await launchOwner();
    await expirePremium(app);
    app.api.setFault('get', '/catalog', { isUnreachable: true });
    app.api.setFault('get', '/campgrounds/{id}/reviews', { isUnreachable: true });

    app.services.entitlements.setOutcome('succeed');
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
    expect(screen.queryByText(review.text)).toBeNull();
  });

  it('follows from the check at launch once expiresAt has passed', async () => {
    const app = await launchOwner();
    skipDays(367);

    await app.restart(REVIEWS_URL);

    expect(findStoredPremiumStrings()).toEqual([]);
  });
});

describe('offline', () => {
  it('keeps a yearly plan for 6 days', async () => {
    await launchOfflineOwner(6);

    expect(screen.getByText(review.text)).toBeOnTheScreen();
  });

  it('keeps a lifetime purchase for years', async () => {
    await launchOfflineOwner(1000, 'lifetime');

    expect(screen.getByText(review.text)).toBeOnTheScreen();
  });

  it('locks a yearly plan on the first foreground after 7 days', async () => {
    await launchOfflineOwner(6);
    skipDays(2);

    await returnToForeground();

    expect(screen.getByText(UNCONFIRMED)).toBeOnTheScreen();
  });

  it('deletes nothing when it locks', async () => {
    const app = await launchOfflineOwner(8);

    expect(findStoredPremiumStrings()).toEqual(PREMIUM_STRINGS);
    expect(app.services.photoCache.cachedKeys.size).toBe(1);
  });

  it('unlocks by itself on reconnect', async () => {
    await launchOfflineOwner(8);

    await setOnline(true);

    expect(screen.getByText(review.text)).toBeOnTheScreen();
  });

  it('reports that a manual check failed', async () => {
    await launchOfflineOwner(8);

    await press('button', 'Try again');

    expect(screen.getByText(/Can’t reach the store/)).toBeOnTheScreen();
  });
});

it('changes nothing when a check fails', async () => {
  const app = await launchOwner();
  const storedEntitlement = storedValues.get('entitlement');
  app.services.entitlements.setOutcome('fail');

  await returnToForeground();

  expect(storedValues.get('entitlement')).toBe(storedEntitlement);
});

it('discards the answer of a check that started before a purchase', async () => {
  const app = await launchApp(content, '/paywall');
  const answerLate = () => new Promise((resolve) => setTimeout(resolve, 5000, FREE_ENTITLEMENT));
  jest.spyOn(app.services.entitlements, 'current').mockImplementation(answerLate);
  await returnToForeground();

  await press('button', /^Subscribe/);
  await advanceTime(5000);

  expect(findStoredPremiumStrings()).toEqual(PREMIUM_STRINGS);
});

describe.each([
  ['truncated', (value) => value.slice(0, 20)],
  ['corrupt in one field', (value) => value.replace(/"receipt":"[^"]+"/, '"receipt":7')],
])('a stored entitlement that is %s', (_description, corruptValue) => {
  async function restartCorrupted(outcome) {
    const app = await launchOwner();
    storedValues.set('entitlement', corruptValue(storedValues.get('entitlement')));
    app.services.entitlements.setOutcome(outcome);
    await app.restart(REVIEWS_URL);
    return app;
  }

  it('deletes nothing before a check succeeds', async () => {
    await restartCorrupted('fail');

    expect(screen.getByText(UNCONFIRMED)).toBeOnTheScreen();
    expect(findStoredPremiumStrings()).toContain(review.text);
  });

  it('is repaired by a check', async () => {
    await restartCorrupted('succeed');

    expect(screen.getByText(review.text)).toBeOnTheScreen();
  });

  it('loses the premium data once a check confirms a lapse', async () => {
    const app = await restartCorrupted('expire');

    expect(findStoredPremiumStrings()).toEqual([]);
    expect(app.services.photoCache.cachedKeys.size).toBe(0);
  });
});
