import supertest from 'supertest';
import { expect } from 'vitest';
import { errorSchema } from '../../src/http/errors.js';
import { routes } from '../../src/routes.js';

function findRoute(method, url) {
  const [path] = url.split('?');
  return routes.find(
    (route) => route.method === method && new RegExp(`^${route.path.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
}

/** Parsing drops undeclared properties, so the comparison also fails on a leaked field. */
function assertMatchesSchema(route, response) {
  const schema = response.status >= 400 ? errorSchema : route?.response;
  if (schema) expect(response.body).toEqual(schema.parse(response.body));
}

/** A supertest client that sends `headers` and checks every response against the schema of its route. */
export function createClient(baseUrl, headers = {}) {
  const createMethod = (method) => (url) => {
    const request = supertest(baseUrl)[method](url).set(headers);
    return request.expect((response) => assertMatchesSchema(findRoute(method, url), response));
  };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    delete: createMethod('delete'),
    options: createMethod('options'),
  };
}
