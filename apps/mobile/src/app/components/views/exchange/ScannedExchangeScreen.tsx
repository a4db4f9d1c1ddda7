import { StackActions, useNavigation } from '@react-navigation/native';
import type { ExchangePayload } from '@wellmet/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../../hooks/use-announcement';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { Avatar } from '../../ui/elements/Avatar';
import { EmptyState } from '../../ui/elements/EmptyState';
import { IconBadge } from '../../ui/elements/IconBadge';
import { Screen } from '../../ui/layout/Screen';
import { useIsBlocked } from '../blocking/use-is-blocked';
import { BluetoothProblemState } from './BluetoothProblemState';
import { describeExchangeFailure, type ExchangeFailure } from './exchange-failures';
import { Radar } from './Radar';
import { useScanProblem, useUnrequestedPermissionProblem } from './use-bluetooth-problems';
import { useExchange } from './use-exchange';

const TITLE = 'Swap cards';
const SLOW_SEARCH_MS = 12_000;

/** An exchange that starts from the code instead of the bubble. */
export function ScannedExchangeScreen({ route }: ScreenProps<'ScannedExchange'>) {
  const { payload } = route.params;
  const isOwnCode = payload.userId === useAccount().userId;
  const isBlocked = useIsBlocked(payload.userId);

  if (isOwnCode) return <ExchangeFailureScreen failure={describeExchangeFailure('ownCode')} />;
  if (isBlocked) return <ExchangeFailureScreen failure={describeExchangeFailure('peerBlocked')} />;
  return <PeerSearchScreen payload={payload} />;
}

/** Scans for the code's issuer without making this phone discoverable. */
function PeerSearchScreen({ payload }: { payload: ExchangePayload }) {
  const { nearby, services } = useAccount();
  const { confirmExchange, isSwapping, failure } = useExchange(payload.userId);
  const peer = useStore(nearby.discovery.store, ({ peers }) =>
    peers.find(({ userId }) => userId === payload.userId),
  );
  const scanProblem = useScanProblem();
  const problem = useUnrequestedPermissionProblem() ?? scanProblem;
  const isSearching = !problem && !peer;
  const [isSearchSlow, setIsSearchSlow] = useState(false);
  const swapCards = () => confirmExchange(payload);

  useEffect(() => {
    if (isSearching)
      return services.clock.scheduleTimeout(() => setIsSearchSlow(true), SLOW_SEARCH_MS);
  }, [isSearching, services]);

  if (problem) {
    return (
      <Screen title={TITLE}>
        <BluetoothProblemState {...problem} />
      </Screen>
    );
  }
  if (failure) return <ExchangeFailureScreen failure={failure} onRetry={swapCards} />;
  if (!peer) {
    return (
      <Screen title={TITLE} footer={isSearchSlow && <ScanAgainButton />}>
        <Radar
          isSearching
          title={isSearchSlow ? 'Can’t find them yet' : 'Finding them nearby'}
          message="Stay close, and ask them to keep their code on screen."
          renderCenter={(size) => <IconBadge icon={UserRound} size={size} />}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      themeId={peer.themeId}
      footer={
        <Button
          icon={ArrowLeftRight}
          label="Swap cards"
          isLoading={isSwapping}
          onPress={swapCards}
        />
      }
    >
      <Radar
        isSearching
        title={peer.displayName}
        message="You get their card, and they get yours."
        renderCenter={(size) => (
          <PressableScale aria-label={`Swap cards with ${peer.displayName}`} onPress={swapCards}>
            <Avatar person={peer} dataUri={peer.thumbnailDataUri} size={size} hasRing />
          </PressableScale>
        )}
      />
    </Screen>
  );
}

function ExchangeFailureScreen({
  failure,
  onRetry,
}: {
  failure: ExchangeFailure;
  onRetry?(): void;
}) {
  useAnnouncement(failure.title);
  return (
    <Screen title={TITLE}>
      <EmptyState icon={CircleAlert} title={failure.title} message={failure.message}>
        {failure.canRetry && onRetry ? (
          <Button label="Try again" onPress={onRetry} />
        ) : (
          <ScanAgainButton />
        )}
      </EmptyState>
    </Screen>
  );
}

function ScanAgainButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Scan again"
      onPress={() => navigation.dispatch(StackActions.replace('Scanner'))}
    />
  );
}
