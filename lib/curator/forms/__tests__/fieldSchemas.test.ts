import { parseDecimal, phoneSchema, websiteSchema } from '../fieldSchemas';

it.each(['', ' www.example.com ', 'HTTP://example.com/rates?rv=1'])('accepts the website %j', (text) => {
  expect(websiteSchema.parse(text)).toBe(text.trim());
});

it.each(['info@example.com', 'javascript:x@example.com', 'ftp://example.com', 'aspen siding'])(
  'rejects the website %j',
  (text) => {
    expect(websiteSchema.safeParse(text).success).toBe(false);
  },
);

it.each(['', '(507) 467-2525', '507.467.2525', '1-800-555-0199 ext. 12', '+1 507 467 2525 x3'])(
  'accepts the phone number %j',
  (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(true);
  },
);

it.each(['608-555-0123; 608-555-0199', 'call the office'])('rejects the phone number %j', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});

it.each([
  ['43.7167', 43.7167],
  ['43,7167', 43.7167],
  [' −91.5 ', -91.5],
  ['.5', 0.5],
  ['43,7,1', NaN],
  ['43 north', NaN],
  ['1e2', NaN],
  ['', NaN],
])('parses the decimal %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
