import { useEffect } from 'react';
import { create } from 'zustand';
import { useServices } from '@/lib/services/ServicesContext';
import type { TokenStorage } from '@/lib/services/types';

/** `expired` follows a 401. Unlike `signedOut`, it keeps the console mounted, so open forms keep their input. */
type SessionStatus = 'loading' | 'signedOut' | 'signedIn' | 'expired';

interface SessionState {
  status: SessionStatus;
  token: string | null;
}

const useSessionStore = create<SessionState>(() => ({ status: 'loading', token: null }));

async function loadSession(tokenStorage: TokenStorage): Promise<void> {
  // Android's keystore cannot decrypt a token that was restored from a backup.
  const token = await tokenStorage.read().catch(() => null);
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut', token });
}

/** Returns the curator's session status. The first caller starts reading the stored token. */
export function useSessionStatus(): SessionStatus {
  const { tokenStorage } = useServices();
  const status = useSessionStore((state) => state.status);
  useEffect(() => {
    if (status === 'loading') void loadSession(tokenStorage);
  }, [status, tokenStorage]);
  return status;
}

export function getBearerHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export async function startSession(tokenStorage: TokenStorage, token: string): Promise<void> {
  await tokenStorage.write(token);
  useSessionStore.setState({ status: 'signedIn', token });
}

export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ status: 'signedOut', token: null });
  await tokenStorage.clear();
}

/** Handles a 401 for a request whose header was `authorization`. A late 401 for an earlier token is ignored. */
export async function expireSession(tokenStorage: TokenStorage, authorization?: string | null): Promise<void> {
  if (!authorization || authorization !== getBearerHeaders().Authorization) return;
  useSessionStore.setState({ status: 'expired', token: null });
  await tokenStorage.clear();
}
