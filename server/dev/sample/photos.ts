import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createPhotoImages } from '../../src/photos/images.js';
import type { Random } from './random.js';
import type { Scenery } from './trails.js';

const ILLUSTRATIONS_URL = new URL('../../../assets/illustrations/source/', import.meta.url);

/** The first illustration of each list is the cover. */
const ILLUSTRATIONS: Record<Scenery, string[]> = {
  alpine: ['alpine', 'lake', 'night'],
  autumn: ['autumn', 'river', 'night'],
  desert: ['desert', 'desert', 'night'],
  lake: ['lake', 'river', 'night'],
  river: ['river', 'autumn', 'night'],
};

/** View boxes within the 1200 × 800 illustrations. */
const CROPS = [
  { viewBox: '0 0 1200 800', captions: ['The path runs past the sites', 'Looking out from the back loop'] },
  { viewBox: '120 200 840 560', captions: ['Leaving camp by bike', 'Where the campground meets the trail'] },
  { viewBox: '150 340 540 360', captions: ['A back-in site', 'One of the trailside sites'] },
  { viewBox: '540 340 600 400', captions: ['Riders on the trail', 'The first mile from camp'] },
];

const ALL_VARIANTS = [...new Set(Object.values(ILLUSTRATIONS).flat())].flatMap((illustration) =>
  CROPS.flatMap((crop) =>
    [false, true].map((isMirrored) => ({
      ...crop,
      illustration,
      isMirrored,
      key: `${illustration} ${crop.viewBox} ${isMirrored}`,
    })),
  ),
);

export function selectPhotos(scenery: Scenery, photoCount: number, random: Random) {
  const illustrations = ILLUSTRATIONS[scenery];
  const usedKeys = new Set<string>();
  return Array.from({ length: photoCount }, (_, position) => {
    const illustration = illustrations[position % illustrations.length];
    const candidates = ALL_VARIANTS.filter(({ key }) => key.startsWith(`${illustration} `) && !usedKeys.has(key));
    // Variants are ordered by crop, and a cover takes one of the two widest.
    const { key, captions } = random.pickItem(position === 0 ? candidates.slice(0, 4) : candidates);
    usedKeys.add(key);
    const caption = random.nextBoolean(0.75) ? random.pickItem(captions) : null;
    return { id: random.nextUuid(), position, variantKey: key, caption };
  });
}

/** Renders each variant once; the photos of all campgrounds are copies of these. */
export function renderPhotoVariants() {
  return Promise.all(
    ALL_VARIANTS.map(async ({ key, illustration, viewBox, isMirrored }) => {
      const svg = await readFile(new URL(`${illustration}.svg`, ILLUSTRATIONS_URL), 'utf8');
      const croppedSvg = Buffer.from(svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`));
      const upload = await sharp(croppedSvg).flop(isMirrored).png({ compressionLevel: 0 }).toBuffer();
      return { key, ...(await createPhotoImages(upload)) };
    }),
  );
}
