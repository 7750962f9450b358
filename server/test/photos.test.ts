import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_PHOTOS_PER_CAMPGROUND } from '../src/photos/schemas.js';
import { createCampground } from './support/factories.js';
import { createImage, SMALL_JPEG, uploadPhoto } from './support/images.js';
import { startTestServer } from './support/test-server.js';

const { curator, premium, pool } = await startTestServer();

let campground;
let galleryPath;
beforeEach(async () => {
  campground = await createCampground(pool);
  galleryPath = `/curator/campgrounds/${campground.id}/photos`;
});

const addPhoto = async (content = SMALL_JPEG, fields = {}) =>
  (await uploadPhoto(curator, campground.id, content, fields).expect(201)).body;
const readMetadata = async (photo, size) =>
  sharp((await premium.get(`/photos/${photo.id}/${size}`).expect(200)).body).metadata();
const getCampground = async () => (await curator.get(`/curator/campgrounds/${campground.id}`)).body;

describe('a 4032×3024 photo with orientation 6 and GPS tags', async () => {
  const phonePhoto = await createImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();

  it.each([
    ['full', { width: 1200, height: 1600 }],
    ['thumbnail', { width: 360, height: 480 }],
  ])('is stored upright as %s', async (size, expectedDimensions) => {
    expect(await readMetadata(await addPhoto(phonePhoto), size)).toMatchObject(expectedDimensions);
  });

  it('is stored without EXIF', async () => {
    expect((await readMetadata(await addPhoto(phonePhoto), 'full')).exif).toBeUndefined();
  });
});

describe('upload', () => {
  it.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const photo = await addPhoto(await createImage().toFormat(format).toBuffer());

    expect((await readMetadata(photo, 'full')).format).toBe('jpeg');
  });

  it.each([
    ['text', async () => Buffer.from('not an image'), 'JPEG, PNG or WebP'],
    ['an empty file', async () => Buffer.alloc(0), 'JPEG, PNG or WebP'],
    ['a GIF', () => createImage().gif().toBuffer(), 'JPEG, PNG or WebP'],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'JPEG, PNG or WebP',
    ],
    ['a truncated JPEG', async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1500), 'damaged'],
    ['51 megapixels', () => createImage(8500, 6000).jpeg({ optimizeCoding: false }).toBuffer(), '50 megapixels'],
    ['16 MB', async () => Buffer.alloc(16 * 1024 * 1024), '15 MB'],
  ])('refuses %s with the reason', async (_name, createContent, expectedReason) => {
    const response = await uploadPhoto(curator, campground.id, await createContent());

    expect(response.body.fieldErrors.file).toContain(expectedReason);
  });

  it('refuses a request without a file', async () => {
    await curator.post(galleryPath).expect(400);
  });

  it('adds one photo when it is repeated', async () => {
    const id = crypto.randomUUID();

    await Promise.all([addPhoto(SMALL_JPEG, { id }), addPhoto(SMALL_JPEG, { id })]);

    expect((await getCampground()).photoIds).toEqual([id]);
  });

  it('is refused when the gallery is full', async () => {
    await Promise.all(Array.from({ length: MAX_PHOTOS_PER_CAMPGROUND }, () => addPhoto()));

    await uploadPhoto(curator, campground.id).expect(409);
  });

  it("keeps the campground's revision, so that an open form can still be saved", async () => {
    await addPhoto();

    expect((await getCampground()).revision).toBe(1);
  });
});

describe('gallery', () => {
  it('is reordered', async () => {
    const photoIds = [(await addPhoto()).id, (await addPhoto()).id, (await addPhoto()).id].reverse();

    await curator.put(galleryPath).send({ photoIds }).expect(200);

    expect((await getCampground()).photoIds).toEqual(photoIds);
  });

  it('refuses an order that leaves a photo out', async () => {
    const [photo] = [await addPhoto(), await addPhoto()];

    await curator
      .put(galleryPath)
      .send({ photoIds: [photo.id] })
      .expect(409);
  });

  it('changes a caption', async () => {
    const photo = await addPhoto(SMALL_JPEG, { caption: 'Site 4' });

    await curator.put(`${galleryPath}/${photo.id}`).send({ caption: ' Site 14 ' }).expect(200);

    expect((await getCampground()).photos).toMatchObject([{ caption: 'Site 14' }]);
  });

  it('deletes a photo', async () => {
    const photo = await addPhoto();

    await curator.delete(`${galleryPath}/${photo.id}`).expect(204);

    await premium.get(photo.url).expect(404);
  });
});

describe('download', () => {
  it('may be cached by the device only', async () => {
    await premium.get((await addPhoto()).url).expect('Cache-Control', /^private, max-age/);
  });

  it('is limited to curators once the campground is unpublished', async () => {
    const photo = await addPhoto();

    await curator.post(`/curator/campgrounds/${campground.id}/unpublish`);

    await premium.get(photo.url).expect(404);
    await curator.get(photo.url).expect(200);
  });
});
