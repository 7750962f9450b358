import createClient, { type Client } from 'openapi-fetch';
import { useMemo } from 'react';
import { getReceiptHeaders } from '@/lib/entitlements/entitlementStore';
import { useServices } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';
import { ApiError, GENERIC_ERROR_MESSAGE, type ApiErrorBody } from './ApiError';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './schema';

export type Api = Client<paths>;

/** Creates a typed client that sends the purchase receipt, if there is one, with every request. */
export function createApi(services: Pick<Services, 'apiBaseUrl' | 'fetch'>): Api {
  const api = createClient<paths>({
    baseUrl: services.apiBaseUrl,
    fetch: (request) => fetchWithTimeout(services.fetch, request),
  });
  api.use({
    onRequest({ request }) {
      Object.entries(getReceiptHeaders()).forEach(([name, value]) => request.headers.set(name, value));
    },
  });
  return api;
}

export function useApi(): Api {
  const services = useServices();
  return useMemo(() => createApi(services), [services]);
}

/** Awaits an `Api` call and returns its response body. Throws an `ApiError` for any other outcome. */
export async function getData<Data>(
  call: Promise<{ data?: Data; error?: ApiErrorBody; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;
  // A proxy's error page has no `code`.
  throw new ApiError(response.status, error?.code ? error : { code: 'unknown', message: GENERIC_ERROR_MESSAGE });
}
