// Renders the illustrations, app icons and map markers that the app bundles.
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { HOOKUP_TYPES, HOOKUPS } from '@/lib/catalog/hookups';
import { MARKER_IMAGE_SIZE } from '@/lib/map/sources/features';
import { COLORS, type ColorScheme } from '@/lib/theme/colors';
import { isMaterialIconName, MATERIAL_ICON_NAMES, type IconName } from '@/lib/theme/icons';

const SOURCE_DIRECTORY = 'assets/illustrations/source';
const ICON_FONT_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const APP_ICON_FILE = 'app-icon.svg';

async function renderIllustrations(): Promise<void> {
  const fileNames = (await readdir(SOURCE_DIRECTORY)).filter((fileName) => fileName !== APP_ICON_FILE);
  for (const fileName of fileNames) {
    await sharp(path.join(SOURCE_DIRECTORY, fileName), { density: 108 })
      .webp({ quality: 86 })
      .toFile(`assets/illustrations/${path.parse(fileName).name}.webp`);
  }
}

async function renderAppIcons(): Promise<void> {
  const source = path.join(SOURCE_DIRECTORY, APP_ICON_FILE);
  await sharp(source).removeAlpha().toFile('assets/images/icon.png');
  // Android masks an adaptive icon to the central two thirds.
  await sharp(source)
    .resize(640)
    .extend({ top: 192, right: 192, bottom: 192, left: 192, background: COLORS.light.accentFill })
    .toFile('assets/images/adaptive-icon.png');
  const circleMask = '<svg width="1024" height="1024"><circle cx="512" cy="512" r="512"/></svg>';
  await sharp(source)
    .composite([{ input: Buffer.from(circleMask), blend: 'dest-in' }])
    .toFile('assets/images/splash-icon.png');
}

async function renderGlyph(icon: IconName, color: string): Promise<Buffer> {
  const [fileName, family, glyphName] = isMaterialIconName(icon)
    ? ['MaterialCommunityIcons', 'Material Design Icons', MATERIAL_ICON_NAMES[icon]]
    : ['Ionicons', 'Ionicons', icon];
  const glyphMap = JSON.parse(await readFile(`${ICON_FONT_DIRECTORY}/glyphmaps/${fileName}.json`, 'utf8'));
  const text = `<span foreground="${color}">&#${glyphMap[glyphName]};</span>`;
  const fontfile = `${ICON_FONT_DIRECTORY}/Fonts/${fileName}.ttf`;
  return sharp({ text: { text, font: `${family} 200`, fontfile, rgba: true } })
    .resize(56, 56, { fit: 'inside' })
    .png()
    .toBuffer();
}

function drawMarker(shapes: string) {
  const size = `width="${MARKER_IMAGE_SIZE}" height="${MARKER_IMAGE_SIZE}"`;
  return sharp(Buffer.from(`<svg ${size} viewBox="-64 -64 128 128">${shapes}</svg>`));
}

async function renderMarkers(scheme: ColorScheme): Promise<void> {
  const colors = COLORS[scheme];
  const outline = `stroke="${scheme === 'dark' ? colors.background : colors.surface}"`;
  await drawMarker(`
    <circle r="64" fill="${colors.text}" opacity="0.18"/>
    <circle r="50" fill="${colors.text}" ${outline} stroke-width="6"/>
  `).toFile(`assets/markers/cluster-${scheme}.png`);

  for (const hookup of HOOKUP_TYPES) {
    const { icon, tone } = HOOKUPS[hookup];
    await drawMarker(`
      <filter id="shadow"><feGaussianBlur stdDeviation="3"/></filter>
      <circle cy="2" r="55" opacity="0.3" filter="url(#shadow)"/>
      <circle r="51" fill="${colors[tone]}" ${outline} stroke-width="8"/>
    `)
      .composite([{ input: await renderGlyph(icon, colors.surface) }])
      .toFile(`assets/markers/${hookup}-${scheme}.png`);
  }
}

async function generateAssets(): Promise<void> {
  await Promise.all(['assets/images', 'assets/markers'].map((directory) => mkdir(directory, { recursive: true })));
  await Promise.all([renderIllustrations(), renderAppIcons(), renderMarkers('light'), renderMarkers('dark')]);
}

void generateAssets();
