import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildCuratorCampground } from '../factories/curatorCampground';
import { addTrailRoutes } from '../fakes/trailRoutes';
import { advanceTime } from '../support/createTestApp';
import { createCuratorApp, fillField } from '../support/curator';
import { press } from '../support/press';

const mockImage = {
  width: 3024,
  height: 4032,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/downscaled.jpg' })),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: jest.fn(async () => mockImage),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const GALLERY_PATH = '/curator/campgrounds/{id}/photos';
const PHOTO_PATH = '/curator/campgrounds/{id}/photos/{photoId}';

async function openPhotos(captions: string[] = []) {
  const campground = buildCuratorCampground();
  const buildPhoto = (id: string, caption: string | null) => ({ id, campgroundId: campground.id, url: '', caption });
  const findPhoto = (id: string) => campground.photos.find((photo) => photo.id === id);
  campground.photos = captions.map((caption) => buildPhoto(caption, caption));

  const app = createCuratorApp([campground]);
  addTrailRoutes(app.api, app.catalog);
  app.api.handle('post', GALLERY_PATH, ({ body }) => {
    campground.photos.push(buildPhoto(body.id, null));
    return findPhoto(body.id);
  });
  app.api.handle('put', GALLERY_PATH, ({ body }) => ({ photos: (campground.photos = body.photoIds.map(findPhoto)) }));
  app.api.handle('put', PHOTO_PATH, ({ params, body }) => Object.assign(findPhoto(params.photoId), body));
  app.api.handle('delete', PHOTO_PATH, ({ params }) => {
    campground.photos = campground.photos.filter((photo) => photo.id !== params.photoId);
  });
  await app.launch(`/curator/campground/${campground.id}`);
  return app;
}

async function addPhotos(photoCount = 1) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///${index}.heic`,
    width: 1,
    height: 1,
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press('button', 'Add photos');
  await advanceTime();
}

it('uploads a JPEG whose long edge is 1,600 pixels', async () => {
  const app = await openPhotos();

  await addPhotos();

  expect(mockContext.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(app.services.uploader.upload.mock.calls[0][0].file).toMatchObject({
    uri: 'file:///cache/downscaled.jpg',
    type: 'image/jpeg',
  });
});

it('shows each uploaded photo', async () => {
  await openPhotos();

  await addPhotos(2);

  expect(screen.getByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('uploads one photo at a time, with its progress', async () => {
  const app = await openPhotos();
  app.api.setFault('post', GALLERY_PATH, { delayMs: 5000 });

  await addPhotos(2);

  expect(screen.getAllByRole('progressbar', { name: /^Uploading/ }).map((bar) => bar.props['aria-valuenow'])).toEqual([
    50, 0,
  ]);
});

it('retries a failed upload under the same id', async () => {
  const app = await openPhotos();
  app.api.setFault('post', GALLERY_PATH, { isUnreachable: true });
  await addPhotos();
  app.api.setFault('post', GALLERY_PATH, {});

  await press('button', 'Try again');

  const [first, second] = app.api.getRequests('post', GALLERY_PATH);
  expect(second.body).toEqual(first.body);
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('uploads the other photos when one image is unreadable', async () => {
  await openPhotos();
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not decode the image'));

  await addPhotos(2);

  expect(screen.getByText('This image couldn’t be read. Choose another.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('offers no upload at 30 photos', async () => {
  await openPhotos(Array.from({ length: 30 }, (_, index) => `Site ${index}`));

  await screen.findByRole('button', { name: 'Photo 30 of 30: Site 29' });

  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

it('makes a photo the cover', async () => {
  await openPhotos(['Gate', 'Sites', 'Tunnel']);
  await press('button', 'Photo 3 of 3: Tunnel');

  await press('button', 'Make cover');

  expect(screen.getByRole('button', { name: 'Photo 1 of 3: Tunnel' })).toBeOnTheScreen();
});

it('saves a caption when its field loses focus', async () => {
  await openPhotos(['Gate']);
  await press('button', 'Photo 1 of 1: Gate');
  await fillField('Caption', 'Trail gate');

  fireEvent(screen.getByLabelText('Caption'), 'blur');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1: Trail gate' })).toBeOnTheScreen();
});

it('saves a typed caption when another photo is chosen', async () => {
  await openPhotos(['Gate', 'Sites']);
  await press('button', 'Photo 1 of 2: Gate');
  await fillField('Caption', 'Trail gate');

  await press('button', 'Photo 2 of 2: Sites');

  expect(screen.getByRole('button', { name: 'Photo 1 of 2: Trail gate' })).toBeOnTheScreen();
});

it('retries a failed caption from the toast after its field has closed', async () => {
  const app = await openPhotos(['Gate', 'Sites']);
  await press('button', 'Photo 1 of 2: Gate');
  await fillField('Caption', 'Trail gate');
  app.api.setFault('put', PHOTO_PATH, { isUnreachable: true });
  await press('button', 'Photo 2 of 2: Sites');
  app.api.setFault('put', PHOTO_PATH, {});

  await press('button', 'Try again');

  expect(screen.getByRole('button', { name: 'Photo 1 of 2: Trail gate' })).toBeOnTheScreen();
});

it('removes a photo after a confirmation', async () => {
  await openPhotos(['Gate', 'Sites']);
  await press('button', 'Photo 1 of 2: Gate');
  await press('button', 'Remove photo');

  await press('button', 'Remove');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1: Sites' })).toBeOnTheScreen();
});
