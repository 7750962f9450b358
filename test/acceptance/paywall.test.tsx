import { screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { advanceTime, createTestApp, launchApp, setOnline } from '../support/createTestApp';
import { launchPremiumApp } from '../support/premium';
import { press } from '../support/press';

const campground = buildCampground();
const SUBSCRIBE = 'Subscribe for $19.99 a year';
const FAILURE = 'The purchase didn’t go through.';

async function openPaywallFromLockedScreen() {
  const app = await launchApp({ campgrounds: [campground] }, `/campground/${campground.id}/reviews`);
  await press('button', 'Unlock with Premium');
  return app;
}

function expectUnlockedScreen() {
  expect(screen.getByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
}

async function launchWithOffers(offers) {
  const app = createTestApp();
  jest.spyOn(app.services.entitlements, 'getOffers').mockResolvedValue(offers);
  await app.launch('/paywall');
}

it('shows the prices that the store offers', async () => {
  await launchWithOffers([
    { kind: 'yearly', price: '18,99 €' },
    { kind: 'lifetime', price: '54,99 €' },
  ]);

  expect(screen.getByRole('radio', { name: /^Yearly, 18,99 €/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Lifetime, 54,99 €/ })).not.toBeChecked();
});

it('selects the lifetime plan when it is the only offer', async () => {
  await launchWithOffers([{ kind: 'lifetime', price: '$5' }]);

  expect(screen.getByRole('button', { name: 'Buy for $5' })).toBeOnTheScreen();
});

it('says that purchases are not available yet when there are no offers', async () => {
  await launchWithOffers([]);

  expect(screen.getByText(/Purchases are not available yet/)).toBeOnTheScreen();
});

it('states the renewal terms of the yearly plan', async () => {
  await launchApp({}, '/paywall');

  expect(screen.getByText('Renews automatically until you cancel.')).toBeOnTheScreen();
});

it('loads the offers by itself on reconnect', async () => {
  await launchApp({ campgrounds: [campground] }, `/campground/${campground.id}/reviews`);
  await setOnline(false);
  await press('button', 'Unlock with Premium');
  expect(await screen.findByText(/Can’t reach the store/)).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
});

it('returns to the previous screen, unlocked, after a purchase', async () => {
  await openPaywallFromLockedScreen();

  await press('button', SUBSCRIBE);

  expectUnlockedScreen();
});

it('buys the selected plan', async () => {
  const app = await openPaywallFromLockedScreen();

  await press('radio', /^Lifetime/);
  await press('button', 'Buy for $49.99');

  expect(await app.services.entitlements.current()).toMatchObject({ kind: 'lifetime' });
});

it('stays open without an error after a canceled purchase', async () => {
  const app = await openPaywallFromLockedScreen();
  app.services.entitlements.setOutcome('cancel');

  await press('button', SUBSCRIBE);

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  expect(screen.queryByText(FAILURE)).toBeNull();
});

it('retries a failed purchase', async () => {
  const app = await openPaywallFromLockedScreen();
  app.services.entitlements.setOutcome('fail');
  await press('button', SUBSCRIBE);
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();

  app.services.entitlements.setOutcome('succeed');
  await press('button', 'Try again');

  expectUnlockedScreen();
});

it('keeps a purchase that completes after the paywall was closed', async () => {
  const { entitlements } = (await openPaywallFromLockedScreen()).services;
  const purchaseSlowly = (kind) => new Promise((resolve) => setTimeout(() => resolve(entitlements.grant(kind)), 5000));
  jest.spyOn(entitlements, 'purchase').mockImplementation(purchaseSlowly);
  await press('button', SUBSCRIBE);

  await press('button', 'Close');
  await advanceTime(5000);

  expectUnlockedScreen();
});

it('restores a purchase made on another phone', async () => {
  const app = await openPaywallFromLockedScreen();
  await app.services.entitlements.grant('lifetime');

  await press('button', 'Restore purchases');

  expectUnlockedScreen();
});

it.each([
  ['succeed', 'No active purchase to restore.'],
  ['fail', 'Can’t reach the store. Check your signal and try again.'],
] as const)('explains a restore without a purchase when the store outcome is %s', async (outcome, message) => {
  const app = await openPaywallFromLockedScreen();
  app.services.entitlements.setOutcome(outcome);

  await press('button', 'Restore purchases');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('shows an owner the plan instead of the offers', async () => {
  await launchPremiumApp({}, '/paywall');

  expect(screen.getByText(/^Yearly · Paid through/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it.each(['Terms', 'Privacy'])('opens the %s page', async (name) => {
  await launchApp({}, '/paywall');

  await press('button', name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
