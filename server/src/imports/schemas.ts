import { z } from 'zod';

export const importQuerySchema = z.object({
  dryRun: z.enum(['true', 'false']).optional().meta({ description: '"true" returns the preview and saves nothing' }),
});

const importRowSchema = z
  .object({
    line: z.int().meta({ description: 'The 1-based line of the file on which the row starts' }),
    name: z.string().meta({ description: 'Empty when the row has none' }),
    status: z.enum(['new', 'duplicate', 'invalid']),
    cause: z.string().nullable().meta({ description: 'Why the row is a duplicate or invalid; null for a new row' }),
    warnings: z.array(z.string()).meta({ description: 'Problems that do not prevent a new row from being imported' }),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.output<typeof importRowSchema>;

export const importResultSchema = z
  .object({
    importId: z.uuid().nullable().meta({ description: 'Null for a preview, and when no row is new' }),
    newCount: z.int(),
    duplicateCount: z.int(),
    invalidCount: z.int(),
    ignoredColumns: z.array(z.string()).meta({ description: 'Header names that were not recognized' }),
    rows: z.array(importRowSchema).meta({ description: 'Every non-blank row, in file order' }),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;

const campgroundImportSchema = z
  .object({
    id: z.uuid(),
    fileName: z.string(),
    createdAt: z.iso.datetime(),
    importedCount: z.int().meta({ description: 'Drafts that the import created' }),
    untouchedDraftCount: z.int().meta({ description: 'Those that exist and have no edit, photo or review' }),
  })
  .meta({ id: 'CampgroundImport' });
export type CampgroundImport = z.output<typeof campgroundImportSchema>;

export const importListSchema = z.object({ imports: z.array(campgroundImportSchema) });

export const draftRemovalSchema = z.object({ removedCount: z.int() });
