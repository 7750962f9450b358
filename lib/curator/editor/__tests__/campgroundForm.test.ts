import { campgroundFormSchema, toFormValues } from '../campgroundForm';

const parseForm = (values) => campgroundFormSchema.safeParse({ ...toFormValues({ name: 'Aspen Siding' }), ...values });
const listInvalidFields = (values) => parseForm(values).error?.issues.map((issue) => issue.path.join('.'));

it('accepts a draft that has only a name', () => {
  expect(parseForm({}).data).toMatchObject({ name: 'Aspen Siding', hookup: null, lat: null, lon: null });
});

it('reads a decimal comma in a coordinate', () => {
  expect(parseForm({ lat: '43,7167', lon: '-91,9771' }).data).toMatchObject({ lat: 43.7167, lon: -91.9771 });
});

it.each([
  [{ name: '  ' }, 'name'],
  [{ lat: '91', lon: '-91' }, 'lat'],
  [{ lat: '43', lon: '-181' }, 'lon'],
  [{ lat: '0', lon: '0' }, 'lat'],
  [{ lat: '43' }, 'lon'],
  [{ lon: '-91' }, 'lat'],
  [{ lat: 'north', lon: '-91' }, 'lat'],
  [{ country: 'USA' }, 'country'],
  [{ hookupNote: 'x'.repeat(281) }, 'hookupNote'],
])('reports the invalid value of case %#', (values, expectedField) => {
  expect(listInvalidFields(values)).toEqual([expectedField]);
});

it('reports a coordinate error together with the errors of other fields', () => {
  expect(listInvalidFields({ name: '', lat: '0', lon: '0' })).toEqual(['name', 'lat']);
});
