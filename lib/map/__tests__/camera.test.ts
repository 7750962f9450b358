import fc from 'fast-check';
import { fitCamera, getVisibleBounds, TOWN_ZOOM } from '../camera';
import { isInBounds } from '../geometry';
import { calculateScaleBar } from '../scale';

const SIZE = { width: 390, height: 760 };
const PADDING = { top: 180, right: 16, bottom: 240, left: 16 };

const buildNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

it('fits any bounds inside the padding', () => {
  const span = buildNumberArbitrary(0, 20);
  const property = fc.property(
    buildNumberArbitrary(-170, 150),
    buildNumberArbitrary(-50, 50),
    span,
    span,
    (west, south, width, height) => {
      const camera = fitCamera([west, south, west + width, south + height], SIZE, PADDING);

      const visible = getVisibleBounds(camera, SIZE, PADDING);

      const margins = [west - visible[0], south - visible[1], visible[2] - west - width, visible[3] - south - height];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-6);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('frames a single point at the town zoom', () => {
  expect(fitCamera([-90, 44, -90, 44], SIZE, PADDING).zoom).toBe(TOWN_ZOOM);
});

it('frames bounds that cross the antimeridian by their short side', () => {
  expect(fitCamera([172, 51, -130, 71], SIZE, PADDING).center[0]).toBeCloseTo(201);
});

it.each([
  [[172, 51, -130, 71], true],
  [[172, 51, 230, 71], true],
  [[-130, 51, 172, 71], false],
])('finds whether Anchorage is within %j', (bounds, expected) => {
  expect(isInBounds({ lat: 61.2, lon: -149.9 }, bounds)).toBe(expected);
});

it.each([
  ['mi', '2 mi', 58.5],
  ['km', '2 km', 36.4],
])('draws a round scale in %s', (units, label, width) => {
  expect(calculateScaleBar({ center: [-90, 44], zoom: 10 }, units)).toEqual({ label, width: expect.closeTo(width, 0) });
});
