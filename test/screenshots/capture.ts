import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { waitForMaps } from '../e2e/support/map';
import { PROJECT_ROOT } from '../e2e/support/previewConfig';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const GAP = 12;
const LAYOUT_SETTLE_MS = 500;
// Covers a sheet's animation, a photo's fade and the deferred creation of a small map.
const STATE_SETTLE_MS = 1000;

const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { colorScheme: 'dark', width: 320, height: 640, textScale: 1 },
  { colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  { colorScheme: 'light', width: 390, height: 844, textScale: 2 },
] as const;

/** A browser has no system text size, so this scales each text as a phone does, up to its `maxFontSizeMultiplier`. */
function scaleText(textScale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('div[dir="auto"], h1, input, textarea')];
  for (const element of elements) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    for (let depth = 0; depth < 4 && fiber && !fiber.memoizedProps?.maxFontSizeMultiplier; depth++)
      fiber = fiber.return;
    const maxScale = fiber?.memoizedProps?.maxFontSizeMultiplier;
    if (!maxScale) continue;
    Object.assign(element.style, element.unscaledFont);
    element.unscaledFont = undefined;
    if (textScale === 1) continue;
    element.unscaledFont = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(textScale, maxScale);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

async function applyVariant(page: Page, { colorScheme, width, height, textScale }, extraHeight: number) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: height + extraHeight });
  // Text that depends on the width must render before it is scaled.
  if (textScale !== 1) await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.evaluate(scaleText, textScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await waitForMaps(page);
}

/** axe reads the wrong background for text that has scrolled off the top, which a capture before the scroll covers. */
function markTextAboveViewport() {
  for (const text of document.querySelectorAll('div[dir="auto"]')) {
    text.toggleAttribute('data-above-viewport', text.getBoundingClientRect().bottom < 0);
  }
}

async function checkAccessibility(page: Page, name: string) {
  // These rules concern a web page's keyboard focus and title, which a phone app does not have.
  const axe = new AxeBuilder({ page }).disableRules([
    'scrollable-region-focusable',
    'aria-hidden-focus',
    'document-title',
  ]);
  await page.evaluate(markTextAboveViewport);
  const findings = (await axe.exclude('[data-above-viewport]').analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`));
  expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the current state as `screenshots/<name>.png`: light and dark at 390 and 320 points, and 200% text, side by
 * side. It fails the test on a serious axe finding. `extraHeight` reveals more of a long screen.
 */
export async function capture(page: Page, name: string, { extraHeight = 0 } = {}) {
  await page.waitForTimeout(STATE_SETTLE_MS);
  const images = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, extraHeight);
    images.push({ input: await page.screenshot(), left, top: 0 });
    left += variant.width + GAP;
    if (variant.width === 390 && variant.textScale === 1)
      await checkAccessibility(page, `${name} (${variant.colorScheme})`);
  }
  await applyVariant(page, VARIANTS[0], 0);

  const size = { width: left - GAP, height: VARIANTS[0].height + extraHeight };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: '#8A8F8B' } })
    .composite(images)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
