import { useEffect, useReducer } from 'react';

import { useServices } from '@/hooks/common/useServices';

const TICK_MS = 1000;

/** Formats `elapsedMs` as `06:48`, or as `1:06:48` when it is at least one hour. */
function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function useElapsedTime(startedAt: number): string {
  const { clock } = useServices();
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(tick, TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return formatElapsedTime(clock.getTime() - startedAt);
}
