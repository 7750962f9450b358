import { listContactLinks } from '@/lib/contact/contactLinks';

it.each([
  ['(507) 467-2525', 'tel:+15074672525'],
  ['(800) 555-0199 ext. 12', 'tel:+18005550199'],
  ['+44 20 7946 0958 x12', 'tel:+442079460958'],
])('shows %s and dials %s', (phone, url) => {
  expect(listContactLinks({ phone })).toEqual([{ kind: 'phone', label: phone, url }]);
});

it.each([
  ['https://www.example.com/', 'example.com'],
  ['http://parks.example.com/trails/elroy/?utm_source=x#map', 'parks.example.com/trails/elroy'],
])('opens %s under the label %s', (website, label) => {
  expect(listContactLinks({ website })).toEqual([{ kind: 'website', label, url: website }]);
});
