import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { getPreviewHost } from '../preview-host';

const JUMPS = {
  '+2 min': 2 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+31 days': 31 * DAY_MS,
};

export function ClockControls() {
  const { clock } = getPreviewHost().world;
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <span>
      {new Date(nowMs).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })}{' '}
      {Object.entries(JUMPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => clock.jump(durationMs)}>
          {label}
        </button>
      ))}
    </span>
  );
}
