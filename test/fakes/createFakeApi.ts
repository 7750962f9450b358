import type { ApiErrorBody } from '@/lib/api/ApiError';
import type { paths } from '@/lib/api/schema';
import { connection } from '../mocks/netInfo';

type Method = 'get' | 'post' | 'put' | 'delete';

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201)] extends { content: { 'application/json': infer Body } }
    ? [Responses[keyof Responses & (200 | 201)]] extends [never]
      ? void
      : Body
    : void
  : never;

type RequestBody<Operation> = Operation extends { requestBody?: { content: { 'application/json': infer Body } } }
  ? Body
  : undefined;

export interface FakeRequest<Body = unknown> {
  /** The method and the path template, as in "get /campgrounds/{id}/reviews". */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: Body;
}

interface Fault {
  delayMs?: number;
  /** Fails like a dropped connection. */
  isUnreachable?: boolean;
  rejection?: ApiErrorBody & { status: number };
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('The operation was aborted')));
  });
}

/** An in-memory API, typed by the generated schema. It repeats no business rule: a test sets the fault that it needs. */
export function createFakeApi() {
  const handlers = new Map<string, (request: FakeRequest<never>) => unknown>();
  const faults = new Map<string, Fault>();
  const requests: FakeRequest[] = [];

  function findRoute(method: string, pathname: string) {
    for (const route of handlers.keys()) {
      const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${pathname}`);
      if (match) return { route, params: { ...match.groups } };
    }
    return { route: `${method} ${pathname}`, params: {} };
  }

  async function respond(request: Request, { signal }: { signal: AbortSignal }) {
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const fakeRequest = {
      ...findRoute(request.method.toLowerCase(), url.pathname),
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: (isJson ? await request.json() : undefined) as never,
    };
    requests.push(fakeRequest);

    const { delayMs, isUnreachable, rejection } = faults.get(fakeRequest.route) ?? {};
    if (delayMs) await waitUnlessAborted(delayMs, signal);
    if (isUnreachable || !connection.isConnected) throw new TypeError('Network request failed');
    if (rejection) return Response.json(rejection, { status: rejection.status });

    const handler = handlers.get(fakeRequest.route);
    if (!handler) return Response.json({ code: 'not_found', message: 'No fake handler' }, { status: 404 });
    const body = await handler(fakeRequest);
    return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
  }

  return {
    fetch: respond as typeof fetch,

    handle<Path extends keyof paths, M extends Method>(
      method: M,
      path: Path,
      handler: (request: FakeRequest<RequestBody<paths[Path][M]>>) => ResponseBody<paths[Path][M]>,
    ) {
      handlers.set(`${method} ${path}`, handler);
    },

    /** Applies `fault` to every later request to the route. An empty fault restores it. */
    setFault(method: Method, path: keyof paths, fault: Fault) {
      faults.set(`${method} ${path}`, fault);
    },

    getRequests: (method: Method, path: keyof paths) => requests.filter(({ route }) => route === `${method} ${path}`),
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
