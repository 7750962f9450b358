import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/validation.js';
import { findImports } from './queries.js';
import { draftRemovalSchema, importListSchema, importQuerySchema, importResultSchema } from './schemas.js';
import { importCampgrounds, previewImport, removeUntouchedDrafts } from './service.js';

export const importRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/curator/imports',
      operationId: 'importCampgrounds',
      summary: 'Import the campgrounds of a CSV file as drafts, or preview the import',
      access: 'curator',
      query: importQuerySchema,
      upload: { maxMegabytes: 10 },
      response: importResultSchema,
    },
    ({ query, file }, { pool }) =>
      query.dryRun === 'true' ? previewImport(pool, file) : importCampgrounds(pool, file),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/curator/imports',
      operationId: 'listImports',
      summary: 'List past imports, newest first',
      access: 'curator',
      response: importListSchema,
    },
    async (_input, { pool }) => ({ imports: await findImports(pool) }),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/curator/imports/{id}/drafts',
      operationId: 'removeImportDrafts',
      summary: 'Delete the drafts of an import that have no edit, photo or review',
      access: 'curator',
      params: idParamsSchema,
      response: draftRemovalSchema,
    },
    async ({ params }, { pool }) => ({ removedCount: await removeUntouchedDrafts(pool, params.id) }),
  ),
];
