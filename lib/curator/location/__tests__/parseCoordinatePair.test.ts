import { parseCoordinatePair } from '../parseCoordinatePair';

it.each([
  '43.7167, -91.9771',
  '43.7167,-91.9771',
  ' 43.7167\t-91.9771\n',
  '(43.7167, −91.9771)',
  '43,7167; -91,9771',
  '43,7167, -91,9771',
  '43.7167° N, 91.9771° W',
  '91.9771 W 43.7167 N',
  `43°43'00.1"N 91°58'37.6"W`,
  'geo:43.7167,-91.9771',
  'https://maps.apple.com/?ll=43.7167,-91.9771&q=Camp',
  'https://www.google.com/maps/search/?api=1&query=43.7167%2C-91.9771',
  'https://www.google.com/maps/@43.7167,-91.9771,15z',
])('parses %j', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ lat: expect.closeTo(43.7167, 4), lon: expect.closeTo(-91.9771, 4) });
});

it('prefers the marker of a Google Maps link to its viewport', () => {
  const url = 'https://www.google.com/maps/place/Camp/@43.5,-91.5,12z/data=!3d43.7167!4d-91.9771';

  expect(parseCoordinatePair(url)).toEqual({ lat: 43.7167, lon: -91.9771 });
});

it.each(['', '43.7167', '43,7167', '-91,9771', '43.7167,', 'Lanesboro, MN', '1, 2, 3'])(
  'finds no pair in %j',
  (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  },
);
