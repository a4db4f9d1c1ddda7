import { MINUTE_MS } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { useServices } from '../providers/contexts';

/** The clock's time, read again every `intervalMs` and whenever the app's state changes. */
export function useNowMs(intervalMs = MINUTE_MS): number {
  const { clock, appLifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(
    () => clock.scheduleTimeout(() => setNowMs(clock.getNowMs()), intervalMs),
    [clock, intervalMs, nowMs],
  );
  useEffect(
    () => appLifecycle.onStateChange(() => setNowMs(clock.getNowMs())),
    [appLifecycle, clock],
  );

  return nowMs;
}
