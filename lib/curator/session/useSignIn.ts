import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getData, useApi } from '@/lib/api/client';
import { CURATOR_QUERY_KEY } from '@/lib/curator/api/useCuratorApi';
import { useServices } from '@/lib/services/ServicesContext';
import { startSession } from './sessionStore';

export const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

/** Returns the digits of typed or pasted `text`, such as "123 456" or the whole sentence of the email. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function useRequestCode() {
  const api = useApi();
  return useMutation({ mutationFn: (email: string) => getData(api.POST('/auth/code', { body: { email } })) });
}

export function useVerifyCode(email: string) {
  const api = useApi();
  const { tokenStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code: string) {
      const { token } = await getData(api.POST('/auth/verify', { body: { email, code } }));
      await startSession(tokenStorage, token);
      void queryClient.invalidateQueries({ queryKey: [CURATOR_QUERY_KEY] });
    },
  });
}

/** Returns the seconds until a code can be resent, and a function that restarts the countdown. */
export function useResendCountdown(): [remainingSeconds: number, restartCountdown: () => void] {
  // Based on timestamps, because timers pause while the curator is in the mail app.
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(Math.floor((now - startedAt) / 1000), 0);
  const remainingSeconds = Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return [remainingSeconds, () => setStartedAt(Date.now())];
}
