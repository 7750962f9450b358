import { constrainZoom, getPageStep, isCloseSwipe, NO_ZOOM, scaleZoom } from '@/lib/photos/viewerGeometry';

const CENTER = { x: 0, y: 0 };
const FRAME = { width: 400, height: 800 };

it('keeps the content under the fingers while scaling', () => {
  const focus = { x: 100, y: -50 };

  expect(scaleZoom(NO_ZOOM, 2, focus, focus)).toEqual({ scale: 2, x: -100, y: 50 });
});

it.each([
  [0.2, 1],
  [10, 4],
])('limits a pinch by the factor %d to the scale %d', (factor, expected) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, CENTER).scale).toBe(expected);
});

it('pans a landscape photo only along the axis on which it overflows', () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 900 }, FRAME, 1.5)).toEqual({ scale: 2, x: 200, y: 0 });
});

it('stops a tall photo at its edges', () => {
  expect(constrainZoom({ scale: 4, x: -900, y: -9000 }, FRAME, 0.25)).toEqual({ scale: 4, x: -200, y: -1200 });
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a flick to the right', 30, 900, -1],
  ['a short drag', -60, 0, 0],
  ['a drag that is flicked back', -200, 900, 0],
])('pages after %s', (_description, translationX, velocityX, expected) => {
  expect(getPageStep(translationX, velocityX, FRAME.width)).toBe(expected);
});

it.each([
  [200, 0, true],
  [30, 1200, true],
  [60, 0, false],
])('a vertical swipe of %d at the velocity %d closes: %s', (translationY, velocityY, expected) => {
  expect(isCloseSwipe(translationY, velocityY)).toBe(expected);
});
