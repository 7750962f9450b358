import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createTextSchema, nameSchema, phoneSchema, websiteSchema } from '@/lib/curator/forms/fieldSchemas';
import { formatDistance } from '@/lib/format/distance';
import { useUnits, type Units } from '@/lib/preferences/preferencesStore';
import { SURFACES } from '@/lib/trails/surfaces';
import { formatLengthInput, MAX_LENGTH_MILES, MIN_LENGTH_MILES, parseLengthMiles } from './trailLength';
import type { TrailFields } from './types';

function createTrailSchema(units: Units) {
  return z.object({
    name: nameSchema,
    description: createTextSchema(4000),
    lengthMiles: z
      .string()
      .transform((text) => parseLengthMiles(text, units))
      .refine(
        (miles) => miles >= MIN_LENGTH_MILES && miles <= MAX_LENGTH_MILES,
        `Enter a length like 12.5, up to ${formatDistance(MAX_LENGTH_MILES, units)}.`,
      ),
    surface: z.string().nullable().pipe(z.enum(SURFACES, 'Choose a surface.')),
    phone: phoneSchema,
    website: websiteSchema,
  });
}

/** `lengthMiles` is text in the user's units here. It keeps the API's name, so that a server error finds its field. */
export type TrailFormValues = z.input<ReturnType<typeof createTrailSchema>>;

export function toTrailFormValues(trail: Partial<TrailFields>, units: Units): TrailFormValues {
  return {
    name: trail.name ?? '',
    description: trail.description ?? '',
    lengthMiles: trail.lengthMiles ? formatLengthInput(trail.lengthMiles, units) : '',
    surface: trail.surface ?? null,
    phone: trail.phone ?? '',
    website: trail.website ?? '',
  };
}

export function useTrailForm(initialFields: Partial<TrailFields>) {
  const units = useUnits();
  return useForm({
    resolver: zodResolver(createTrailSchema(units)),
    defaultValues: toTrailFormValues(initialFields, units),
  });
}
