import type { Size } from '@/lib/map/types';

const MAX_SCALE = 4;
/** A swipe is judged by where its release velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.2;
const PAGE_THRESHOLD = 0.35;
const CLOSE_DISTANCE = 140;

/** Coordinates relative to the center of the frame. */
interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns `zoom` scaled by `factor`, with the content that was under `fromFocus` now under `toFocus`. */
export function scaleZoom(zoom: Zoom, factor: number, fromFocus: Point, toFocus: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: toFocus.x - (fromFocus.x - zoom.x) * ratio, y: toFocus.y - (fromFocus.y - zoom.y) * ratio };
}

/** Limits the translation, so that no edge of a photo with `aspectRatio` moves inside `frame`. */
export function constrainZoom({ scale, x, y }: Zoom, frame: Size, aspectRatio: number): Zoom {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspectRatio) * scale;
  const maxX = Math.max(0, (width - frame.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns the change of index, -1, 0 or 1, after a horizontal swipe. */
export function getPageStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const distance = translationX + velocityX * PROJECTION_SECONDS;
  return Math.abs(distance) < pageWidth * PAGE_THRESHOLD ? 0 : -Math.sign(distance);
}

export function isCloseSwipe(translationY: number, velocityY: number): boolean {
  'worklet';
  return Math.abs(translationY + velocityY * PROJECTION_SECONDS) > CLOSE_DISTANCE;
}
