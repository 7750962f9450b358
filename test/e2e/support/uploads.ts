import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { PROJECT_ROOT } from './previewConfig';

/** Presses the button named `buttonName`, and answers the file picker that it opens. */
export async function chooseFiles(page: Page, buttonName: string | RegExp, files: Record<string, string | Buffer>) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Builds a JPEG as a phone's camera saves a portrait: landscape pixels, EXIF orientation 6 and a GPS position. */
export function buildCameraJpeg(illustrationName: string, width = 4032, height = 3024) {
  return sharp(path.join(PROJECT_ROOT, `assets/illustrations/${illustrationName}.webp`))
    .rotate(270)
    .resize(width, height)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 49/1 48/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export function buildGpx(points: [lat: number, lon: number][]) {
  const trackPoints = points.map(([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('');
  return `<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${trackPoints}</trkseg></trk></gpx>`;
}
