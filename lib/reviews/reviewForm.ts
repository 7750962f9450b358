import { z } from 'zod';

export const STAR_VALUES = [1, 2, 3, 4, 5];
export const MAX_REVIEW_LENGTH = 1000;
const MAX_AUTHOR_LENGTH = 60;

/** A `rating` of 0 means that no star is chosen yet. */
export const reviewFormSchema = z.object({
  rating: z.number().refine((rating) => STAR_VALUES.includes(rating), 'Choose a rating from 1 to 5 stars.'),
  text: z.string().trim().max(MAX_REVIEW_LENGTH, 'Shorten your review to 1,000 characters.'),
  author: z
    .string()
    .trim()
    .min(1, 'Enter a name to show with your review.')
    .max(MAX_AUTHOR_LENGTH, `Shorten the name to ${MAX_AUTHOR_LENGTH} characters.`),
});

export type ReviewFormValues = z.infer<typeof reviewFormSchema>;
