import { z } from 'zod';
import { CAMPGROUND_REPORT_REASONS } from './reasons';

export const MAX_REPORT_LENGTH = 1000;

export const reportFormSchema = z
  .object({
    reason: z.enum(CAMPGROUND_REPORT_REASONS, 'Choose what’s wrong.'),
    message: z.string().trim().max(MAX_REPORT_LENGTH, 'Shorten the details to 1,000 characters.'),
  })
  .refine(({ reason, message }) => reason !== 'other' || message !== '', {
    path: ['message'],
    message: 'Tell us what’s wrong.',
  });

export type ReportFormValues = z.infer<typeof reportFormSchema>;
