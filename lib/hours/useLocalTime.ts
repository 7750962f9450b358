import { startOfMinute } from 'date-fns';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useForegroundEffect } from '@/lib/lifecycle/useForegroundEffect';
import { getLocalTime, type LocalTime } from './localTime';

const MINUTE_MS = 60_000;

const getCurrentMinute = () => startOfMinute(Date.now()).getTime();

/** Returns the wall clock in `timeZone`, updated each minute. It is null when the zone is unknown to the device. */
export function useLocalTime(timeZone: string | undefined): LocalTime | null {
  const [minute, setMinute] = useState(getCurrentMinute);

  // Timers stop in the background.
  useForegroundEffect(useCallback(() => setMinute(getCurrentMinute()), []));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate() {
      timer = setTimeout(
        () => {
          setMinute(getCurrentMinute());
          scheduleUpdate();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, []);

  return useMemo(() => (timeZone ? getLocalTime(new Date(minute), timeZone) : null), [minute, timeZone]);
}
