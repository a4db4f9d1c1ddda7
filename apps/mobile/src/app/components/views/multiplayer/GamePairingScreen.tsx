import { formatCount } from '@wellmet/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Opponent } from '../../../../client/multiplayer/game-invitation';
import { useOwnProfile } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { useProGate } from '../billing/use-pro-gate';
import { BluetoothBanner } from '../exchange/BluetoothBanner';
import { DiscoverableRow } from '../exchange/DiscoverableRow';
import { Radar } from '../exchange/Radar';
import { useDiscoverable } from '../exchange/use-discoverable';
import { GameIntroduction, GameSummary } from './pairing/GameIntroduction';
import { PlayerList } from './pairing/PlayerList';
import { SentInvitationDialog } from './pairing/SentInvitationDialog';

export function GamePairingScreen({ route }: ScreenProps<'GamePairing'>) {
  const { gameId } = route.params;
  const { multiplayer, nearby } = useAccount();
  const { peers } = useStore(nearby.discovery.store);
  const { invitation } = useStore(multiplayer.outgoing.store);
  const discoverable = useDiscoverable();
  const runWithPro = useProGate();
  const hasPlayers = discoverable.isOn && peers.length > 0;

  useEffect(() => () => multiplayer.outgoing.clearInvitation(), [multiplayer]);

  function invitePlayer(opponent: Opponent) {
    runWithPro('games', () => multiplayer.invitePlayer({ gameId, opponent }));
  }

  function renderContent() {
    if (!discoverable.isOn) return <GameIntroduction gameId={gameId} />;
    const header = (
      <>
        <GameSummary gameId={gameId} />
        <DiscoverableRow />
        <BluetoothBanner />
        {hasPlayers ? (
          <Section title={`${formatCount(peers.length, 'person', 'people')} nearby`} />
        ) : (
          <PlayerSearch />
        )}
      </>
    );
    return hasPlayers ? (
      <PlayerList peers={peers} header={header} onInvite={invitePlayer} />
    ) : (
      header
    );
  }

  return (
    <Screen
      title="Play nearby"
      isScrollable={!hasPlayers}
      footer={
        !discoverable.isOn && (
          <>
            <Button label="Find players" onPress={discoverable.turnOn} />
            <AppText variant="caption" tone="muted" isCentered>
              People nearby will see your name and photo.
            </AppText>
          </>
        )
      }
    >
      {renderContent()}
      {invitation && (
        <SentInvitationDialog
          invitation={invitation}
          onRetry={() => multiplayer.invitePlayer(invitation)}
          onClose={multiplayer.outgoing.clearInvitation}
        />
      )}
    </Screen>
  );
}

/** Renders nothing while the phone cannot scan; <BluetoothBanner> then gives the reason. */
function PlayerSearch() {
  const profile = useOwnProfile();
  const { isActive } = useStore(useAccount().nearby.discovery.scan.store);
  if (!isActive) return null;
  return (
    <Radar
      title="Looking for players…"
      message="Ask someone to open Wellmet and turn on Discoverable."
      isSearching
      renderCenter={(size) => <Avatar person={profile} size={size} hasRing />}
    />
  );
}
