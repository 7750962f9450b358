import { reviewFormSchema } from '../reviewForm';

const parseReview = (fields) => reviewFormSchema.safeParse({ rating: 4, text: '', author: 'Dana', ...fields });

it('trims the text and the author', () => {
  expect(parseReview({ text: ' Quiet.\n', author: ' Dana ' }).data).toEqual({
    rating: 4,
    text: 'Quiet.',
    author: 'Dana',
  });
});

it.each([0, 6, 4.5, NaN])('rejects the rating %d', (rating) => {
  expect(parseReview({ rating }).success).toBe(false);
});

it.each([
  ['no text', '', true],
  ['1,000 characters and trailing spaces', `${'a'.repeat(1000)}  `, true],
  ['1,000 emoji', '🚲'.repeat(1000), true],
  ['1,001 characters', 'a'.repeat(1001), false],
])('validates %s', (_description, text, isValid) => {
  expect(parseReview({ text }).success).toBe(isValid);
});

it('rejects a blank author', () => {
  expect(parseReview({ author: '  ' }).error?.issues[0].message).toBe('Enter a name to show with your review.');
});
