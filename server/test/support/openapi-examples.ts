import { generateOpenApiDocument } from '../../src/http/openapi.js';
import { routes } from '../../src/routes.js';

const document = generateOpenApiDocument(routes);

/** Valid values for the fields whose rules JSON Schema does not express. */
const EXAMPLES_BY_FIELD = {
  email: 'robin@example.com',
  code: '123456',
  country: 'US',
  timeZoneOverride: 'America/Denver',
  phone: '507-555-0123',
  website: 'example.com',
  opens: '08:00',
  closes: '20:00',
  seasonStart: '05-01',
  seasonEnd: '10-31',
  cursor: undefined,
  range: '0-255',
  x: 0,
  y: 0,
};

function buildExample(schema, field, ids) {
  if (field in EXAMPLES_BY_FIELD) return EXAMPLES_BY_FIELD[field];
  if (schema.$ref) return buildExample(document.components.schemas[schema.$ref.split('/').at(-1)], field, ids);
  if (schema.anyOf) return buildExample(schema.anyOf[0], field, ids);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return ids[field] ?? crypto.randomUUID();
  if (schema.items) return [buildExample(schema.items, field, ids)];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([name, child]) => [name, buildExample(child, name, ids)]),
    );
  }
  return { string: 'lake', number: 44, integer: 1, boolean: true }[[schema.type].flat()[0]];
}

function describeOperation(path, method, { parameters = [], requestBody }) {
  const [[contentType, content] = []] = Object.entries(requestBody?.content ?? {});
  const buildParameters = (location, ids) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, buildExample(schema, name, ids)]),
    );

  return {
    path,
    method,
    isUpload: contentType === 'multipart/form-data',
    hasInput: parameters.length > 0 || content !== undefined,
    /** Returns a valid input. `pathId` is the `{id}` of the path, and `ids` holds the other ids by field name. */
    buildInput: (pathId, ids) => ({
      params: buildParameters('path', { ...ids, id: pathId }),
      query: buildParameters('query', ids),
      ...(content && { body: buildExample(content.schema, 'body', ids) }),
    }),
  };
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(path, method, operation)),
);
