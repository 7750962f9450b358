import { useMemo } from 'react';
import { createApi, type Api } from '@/lib/api/client';
import { expireSession, getBearerHeaders } from '@/lib/curator/session/sessionStore';
import { useServices } from '@/lib/services/ServicesContext';

/** The first element of every curator query's key. A write or a new sign-in invalidates all of those queries. */
export const CURATOR_QUERY_KEY = 'curator';

/** Returns a client that sends the curator's bearer token, and asks for a new sign-in after a 401. */
export function useCuratorApi(): Api {
  const services = useServices();
  return useMemo(() => {
    const api = createApi(services);
    api.use({
      onRequest({ request }) {
        Object.entries(getBearerHeaders()).forEach(([name, value]) => request.headers.set(name, value));
      },
      async onResponse({ request, response }) {
        if (response.status === 401) await expireSession(services.tokenStorage, request.headers.get('Authorization'));
      },
    });
    return api;
  }, [services]);
}
