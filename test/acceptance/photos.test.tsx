import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildCampground } from '../factories/catalog';
import { addPhotos } from '../factories/photos';
import { advanceTime, launchApp, setOnline } from '../support/createTestApp';
import { launchPremiumApp } from '../support/premium';
import { press } from '../support/press';

const campground = addPhotos(buildCampground(), ['Riverside sites', 'The trail gate', null]);
const content = { campgrounds: [campground] };
const DETAIL_URL = `/campground/${campground.id}`;
const VIEWER_URL = `${DETAIL_URL}/photos`;

async function swipe(gestureTestId, translation) {
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), [{}, translation]));
  await advanceTime();
}

async function launchViewer(query = '') {
  const app = await launchPremiumApp(content, VIEWER_URL + query);
  await advanceTime();
  await advanceTime();
  return app;
}

const getPhotoUri = (label) => screen.getByLabelText(label).props.source[0].uri;

it('caches only the photo that the header shows', async () => {
  const { services } = await launchPremiumApp(content, DETAIL_URL);

  expect([...services.photoCache.cachedKeys]).toEqual(['photo-1-full.jpg']);
});

it('requests a photo with the receipt', async () => {
  const { services } = await launchPremiumApp(content, DETAIL_URL);

  expect(services.photoCache.load.mock.lastCall[0]).toMatchObject({
    url: 'https://api.example.com/photos/photo-1/full',
    headers: { 'X-Receipt': expect.stringMatching(/^dev:yearly:/) },
  });
});

it('advances the counter when the header is swiped', async () => {
  await launchPremiumApp(content, DETAIL_URL);

  const contentOffset = { x: Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(screen.getByRole('button', { name: /^Photo 1/ }), { nativeEvent: { contentOffset } });
  await advanceTime();

  expect(screen.getByText('2 / 3', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens the viewer at the pressed photo, with its caption', async () => {
  await launchPremiumApp(content, DETAIL_URL);

  await press('button', /^Photo 2 of 3/);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('The trail gate')).toBeOnTheScreen();
});

it.each([
  ['99', '3 of 3'],
  ['-1', '1 of 3'],
  ['abc', '1 of 3'],
])('opens a link with the index %s at %s', async (index, expected) => {
  await launchViewer(`?index=${index}`);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the next photo after a swipe to the left', async () => {
  await launchViewer();

  await swipe('viewer-page-swipe', { translationX: -250 });

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('shows the photo of a pressed thumbnail', async () => {
  await launchViewer();

  await press('radio', 'Show photo 3');
  await advanceTime();

  expect(getPhotoUri('Photo 3 of 3')).toBe('file:///photos/photo-3-full.jpg');
});

it('closes the viewer after a swipe down', async () => {
  await launchPremiumApp(content, DETAIL_URL);
  await press('button', /^Photo 1 of 3/);

  await swipe('viewer-close-swipe', { translationY: 250 });

  expect(screen).toHavePathname(DETAIL_URL);
});

it('shows a viewed photo offline after a restart', async () => {
  const app = await launchPremiumApp(content, DETAIL_URL);
  await setOnline(false);

  await app.restart(VIEWER_URL);
  await advanceTime();

  expect(getPhotoUri(/^Photo 1 of 3/)).toBe('file:///photos/photo-1-full.jpg');
});

it('loads a photo that failed offline when the connection returns', async () => {
  await launchViewer();
  await setOnline(false);
  await press('radio', 'Show photo 2');
  await advanceTime();
  expect(screen.getByText(/This photo needs a connection/)).toBeOnTheScreen();

  await setOnline(true);

  expect(getPhotoUri(/^Photo 2 of 3/)).toBe('file:///photos/photo-2-full.jpg');
});

it('retries a failed photo on request', async () => {
  const { services } = await launchViewer();
  services.photoCache.load.mockRejectedValueOnce(new Error('The response has status 500'));
  await press('radio', 'Show photo 2');

  await press('button', 'Try again');

  expect(getPhotoUri(/^Photo 2 of 3/)).toBe('file:///photos/photo-2-full.jpg');
});

it('locks the viewer for a free user who follows a link', async () => {
  await launchApp(content, VIEWER_URL);

  expect(screen.getByRole('button', { name: 'Photos, locked. 3 photos' })).toBeOnTheScreen();
});

it('shows the first photo on the card of a premium user', async () => {
  await launchPremiumApp(content, '/list');
  await advanceTime();

  expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'source', 'uri'])).toContain('photo-1-thumbnail.jpg');
});

it('requests no photo for the card of a free user', async () => {
  const { services } = await launchApp(content, '/list');

  expect(services.photoCache.load).not.toHaveBeenCalled();
});
