import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';

const outputFile = new URL('../openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(generateOpenApiDocument(routes), null, 2)}\n`);
