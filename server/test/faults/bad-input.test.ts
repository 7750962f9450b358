import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCampground, createReview, createTrail } from '../support/factories.js';
import { SMALL_JPEG, uploadPhoto } from '../support/images.js';
import { operations } from '../support/openapi-examples.js';
import { startTestServer } from '../support/test-server.js';

const BAD_VALUES = [
  ...['', ' ', 'a\0b', '%', '\\', "'; --", '\ud800', '../..', '__proto__', '1e999', 'x'.repeat(3000)],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324, null, true, [], ['a', 'b'], {}, undefined],
  ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 })), { seed: 1, numRuns: 4 }),
];

const { curator, pool } = await startTestServer();

let ids;
beforeEach(async () => {
  const [trail, otherTrail] = [await createTrail(pool), await createTrail(pool)];
  const { id } = await createCampground(pool, { trailIds: [trail.id] });
  const { body: photo } = await uploadPhoto(curator, id);
  const review = await createReview(pool, id);
  ids = {
    campgroundId: id,
    trailIds: trail.id,
    connectedTrailIds: otherTrail.id,
    photoId: photo.id,
    photoIds: photo.id,
    reviewId: review.id,
  };
});

function buildValidInput(operation) {
  if (operation.path.startsWith('/photos')) return operation.buildInput(ids.photoId, ids);
  return operation.buildInput(operation.path.includes('/trails/') ? ids.trailIds : ids.campgroundId, ids);
}

/** Returns the path of every nested value, such as ['body', 'hours', '0', 'opens']. */
function listFieldPaths(value, parentPath = []) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listFieldPaths(child, [...parentPath, key]),
  ]);
}

function replaceField(input, fieldPath, value) {
  fieldPath.slice(0, -1).reduce((parent, key) => parent[key], input)[fieldPath.at(-1)] = value;
  return input;
}

const convertToText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

function createRequest(operation, params) {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(convertToText(params[name])),
  );
  return curator[operation.method](path).set('X-Receipt', 'dev:yearly:purchaser-1');
}

function sendInput(operation, { params, query, body }) {
  const convertFields = (fields) =>
    Object.fromEntries(
      Object.entries(fields)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, convertToText(value)]),
    );
  const request = createRequest(operation, params).query(convertFields(query));
  if (!operation.isUpload) return body === undefined ? request : request.type('json').send(JSON.stringify(body));
  const { file, ...fields } = convertFields(body);
  return request.field(fields).attach('file', file === 'lake' ? SMALL_JPEG : Buffer.from(file ?? ''), 'upload');
}

describe.each(operations.filter((operation) => operation.hasInput))('$method $path', (operation) => {
  // Without this, every request below could be failing validation on a field other than the one that it replaces.
  it('accepts the fields of the generated valid input', async () => {
    const { body } = await sendInput(operation, buildValidInput(operation));

    expect(body.code === 'invalid_input' && !body.fieldErrors.file ? body.fieldErrors : {}).toEqual({});
  });

  it('answers a bad value in any field without a 5xx', async () => {
    const failures = [];
    for (const fieldPath of listFieldPaths(buildValidInput(operation)).filter((path) => path.length > 1)) {
      for (const value of BAD_VALUES) {
        const response = await sendInput(operation, replaceField(buildValidInput(operation), fieldPath, value));
        if (response.status >= 500) failures.push({ field: fieldPath.join('.'), value });
        // A saved edit would otherwise make every later one stop at its stale revision.
        if (response.body.revision > 1)
          await pool.query('UPDATE campgrounds SET revision = 1; UPDATE trails SET revision = 1');
      }
    }

    expect(failures).toEqual([]);
  });
});

describe.each(operations.filter((operation) => 'body' in operation.buildInput('', {})))(
  '$method $path',
  (operation) => {
    it.each([
      ['truncated JSON', 'application/json', '{"name":'],
      ['a JSON array', 'application/json', '[]'],
      ['1 MB of JSON', 'application/json', JSON.stringify({ name: 'x'.repeat(1_000_000) })],
      ['an unknown charset', 'application/json; charset=unknown', '{}'],
      ['multipart without a boundary', 'multipart/form-data', 'x'],
      [
        'truncated multipart',
        'multipart/form-data; boundary=b',
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx',
      ],
    ])('refuses %s', async (_name, contentType, body) => {
      const response = await createRequest(operation, buildValidInput(operation).params)
        .set('Content-Type', contentType)
        .send(body);

      expect(response.clientError).toBe(true);
    });
  },
);

it('refuses a path that is not valid percent-encoding', async () => {
  await curator.get('/curator/campgrounds/%E0%A4%A').expect(400);
});
