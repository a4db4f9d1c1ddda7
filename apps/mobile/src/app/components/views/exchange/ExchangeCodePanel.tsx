import { useFocusEffect } from '@react-navigation/native';
import { encodeWellmetQr } from '@wellmet/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { EmptyState } from '../../ui/elements/EmptyState';
import { QrCode } from '../../ui/elements/QrCode';
import { BluetoothProblemState } from './BluetoothProblemState';
import { DiscoverableRow } from './DiscoverableRow';
import { ReceivedCards, useReceivedConnectionIds } from './ReceivedCards';
import { useAdvertisingProblem } from './use-bluetooth-problems';
import { useDiscoverable } from './use-discoverable';

interface ExchangeCodePanelProps {
  onShowContactCode(): void;
}

/** The exchange code, or the reason why a scan of it could not succeed. */
export function ExchangeCodePanel({ onShowContactCode }: ExchangeCodePanelProps) {
  const { codes } = useAccount().nearby;
  const payload = useStore(codes.store, (state) => state.payload);
  const qrCodes = useMemo(() => payload && encodeWellmetQr(payload), [payload]);
  const receivedConnectionIds = useReceivedConnectionIds();
  useFocusEffect(codes.startRotation);

  if (!qrCodes) return <CodeUnavailableState onShowContactCode={onShowContactCode} />;
  return (
    <>
      <QrCode codes={qrCodes} accessibilityLabel="Your code for swapping cards" />
      <AppText variant="small" isCentered>
        They tap your bubble and scan this.{'\n'}You both get a card.
      </AppText>
      <ReceivedCards connectionIds={receivedConnectionIds} />
      <DiscoverableRow />
    </>
  );
}

function CodeUnavailableState({ onShowContactCode }: ExchangeCodePanelProps) {
  const { codes } = useAccount().nearby;
  const hasFailed = useStore(codes.store, (state) => state.hasFailed);
  const problem = useAdvertisingProblem();
  const { isOn, turnOn } = useDiscoverable();

  if (problem) {
    return (
      <BluetoothProblemState {...problem}>
        <Button variant="secondary" label="Show my contact code" onPress={onShowContactCode} />
      </BluetoothProblemState>
    );
  }
  if (!isOn) {
    return (
      <EmptyState
        icon={EyeOff}
        title="You’re not discoverable"
        message="Your code works only while people nearby can see your name and photo."
      >
        <Button label="Turn on and show my code" onPress={turnOn} />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="Your code isn’t ready"
        message="Free up some space on your phone and try again."
      >
        <Button label="Try again" onPress={codes.rotateCode} />
      </EmptyState>
    );
  }
  return <EmptyState isLoading title="Getting your code ready" />;
}
