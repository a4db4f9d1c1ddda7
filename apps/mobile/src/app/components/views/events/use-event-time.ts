import { findActiveEvent } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { watchEventTime } from '../../../../client/events/watch-event-time';
import { useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';

/** Renders again when an event is saved, starts or ends. */
export function useEventTime() {
  const account = useAccount();
  const events = useRecords('events');
  const [nowMs, setNowMs] = useState(() => account.services.clock.getNowMs());
  useEffect(() => watchEventTime(account, setNowMs), [account]);
  return { events, activeEvent: findActiveEvent(events, nowMs), nowMs };
}
