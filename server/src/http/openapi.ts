import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { accessRules } from './access.js';
import { errorSchema } from './errors.js';
import type { Route } from './route.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, upload }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (upload) {
    const schema = z.object({ ...body?.shape, file: binarySchema });
    const description = `The file is at most ${upload.maxMegabytes} MB.`;
    return { required: true, description, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, contentType, status = 200 }: Route): RouteConfig['responses'] {
  if (response) return { [status]: { description: 'Success', content: { 'application/json': { schema: response } } } };
  if (contentType) return { 200: { description: 'Success', content: { [contentType]: { schema: binarySchema } } } };
  return { 204: { description: 'Success' } };
}

export function generateOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'curatorToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'receipt', { type: 'apiKey', in: 'header', name: 'X-Receipt' });

  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      operationId: route.operationId,
      summary: route.summary,
      security: accessRules[route.access].security,
      request: { params: route.params, query: route.query, body: describeRequestBody(route) },
      responses: {
        ...describeSuccess(route),
        default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
      },
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rackless API', version: '1.0.0' },
  });
}
