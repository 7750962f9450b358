import { createApi, getData } from '../client';

const getHealth = (fetch) => getData(createApi({ apiBaseUrl: 'https://api.example.com', fetch }).GET('/health'));

/** Responds with one chunk of `text` per `intervalMs`, and fails on abort as a real response body does. */
function createSlowFetch(text: string, intervalMs: number) {
  return async (_request, { signal }) => {
    const bytes = [...Buffer.from(text)];
    const read = () =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve({ done: bytes.length === 0, value: Uint8Array.from(bytes.splice(0, 1)) }), intervalMs);
        signal.onabort = () => reject(new Error('The operation was aborted'));
      });
    return { status: 200, body: { getReader: () => ({ read }) } };
  };
}

async function settleAfter(durationMs: number, start: () => Promise<unknown>) {
  jest.useFakeTimers();
  const outcome = start().catch((error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

it('times out after 10 s without progress', async () => {
  const outcome = await settleAfter(10_000, () => getHealth(createSlowFetch('{}', 10_001)));

  expect(outcome).toMatchObject({ status: 0, code: 'timeout' });
});

it('completes a slow response that keeps making progress', async () => {
  const outcome = await settleAfter(200_000, () => getHealth(createSlowFetch('{"name":"Cañon"}', 9_000)));

  expect(outcome).toEqual({ name: 'Cañon' });
});

it('reports a dropped connection as a network error', async () => {
  await expect(getHealth(() => Promise.reject(new TypeError('failed')))).rejects.toMatchObject({ code: 'network' });
});

it('reports the status, message and field errors of a rejection', async () => {
  const body = { code: 'invalid_input', message: 'Check the form.', fieldErrors: { name: 'Enter a name.' } };

  await expect(getHealth(async () => Response.json(body, { status: 400 }))).rejects.toMatchObject({
    status: 400,
    ...body,
  });
});

it('keeps the error page of a proxy away from the user', async () => {
  await expect(getHealth(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }))).rejects.toMatchObject({
    message: 'Something went wrong. Try again in a moment.',
  });
});
