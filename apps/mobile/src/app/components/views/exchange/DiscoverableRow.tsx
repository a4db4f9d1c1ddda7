import { MINUTE_MS } from '@wellmet/core';
import { useStore } from 'zustand';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useAccount } from '../../../providers/contexts';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { AppText } from '../../ui/elements/AppText';
import { RowGroup } from '../../ui/elements/RowGroup';
import { useDiscoverable } from './use-discoverable';

export function DiscoverableRow() {
  const { isOn, turnOn, turnOff } = useDiscoverable();
  return (
    <RowGroup>
      <SwitchRow title="Discoverable" isOn={isOn} onChange={() => (isOn ? turnOff() : turnOn())}>
        <AppText variant="caption" tone="muted">
          {isOn ? <ActiveStatus /> : 'When on, people nearby see your name and photo.'}
        </AppText>
      </SwitchRow>
    </RowGroup>
  );
}

function ActiveStatus() {
  const { expiresAtMs, advertising } = useStore(useAccount().nearby.discoverable.store);
  const minuteCount = Math.max(1, Math.ceil((expiresAtMs - useNowMs()) / MINUTE_MS));
  const isVisible = advertising === 'starting' || advertising === 'active';
  return (
    <>
      <AppText variant="captionStrong">{minuteCount} min left.</AppText>{' '}
      {isVisible ? 'Others see your name and photo.' : 'Others can’t see you right now.'}
    </>
  );
}
