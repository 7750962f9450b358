import { z } from 'zod';

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm.');

// 2024 is a leap year, so 02-29 is accepted.
const monthDaySchema = z
  .string()
  .refine((monthDay) => z.iso.date().safeParse(`2024-${monthDay}`).success, 'Enter a date as MM-DD.');

export const openingHoursSchema = z
  .object({
    dayOfWeek: z.int().min(0).max(6).meta({ description: '0 is Sunday' }),
    opens: timeSchema,
    closes: timeSchema.meta({ description: 'On the next day when it is not later than `opens`' }),
    seasonStart: monthDaySchema.nullable(),
    seasonEnd: monthDaySchema.nullable(),
  })
  .meta({ id: 'OpeningHours' });

const optionalMonthDaySchema = monthDaySchema.nullish().transform((monthDay) => monthDay ?? null);

export const openingHoursInputSchema = z
  .object({ ...openingHoursSchema.shape, seasonStart: optionalMonthDaySchema, seasonEnd: optionalMonthDaySchema })
  .refine((hours) => (hours.seasonStart === null) === (hours.seasonEnd === null), {
    path: ['seasonEnd'],
    error: 'Enter both the first and the last day of the season.',
  });
