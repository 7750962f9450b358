import { z } from 'zod';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email('Enter a valid email address.'));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code.'),
});

export const sessionSchema = z.object({ token: z.string() }).meta({ id: 'Session' });
