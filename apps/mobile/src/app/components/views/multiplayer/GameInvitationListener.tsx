import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { GameInvitation, Opponent } from '../../../../client/multiplayer/game-invitation';
import { useAccount } from '../../../providers/contexts';
import { useIsPro, useProGate } from '../billing/use-pro-gate';
import { SafetySheet } from '../blocking/SafetySheet';
import { InvitationBanner } from './pairing/InvitationBanner';

/** Shows an arriving invitation over any screen, and opens each match as it starts. */
export function GameInvitationListener() {
  const navigation = useNavigation();
  const { multiplayer } = useAccount();
  const { invitation } = useStore(multiplayer.incoming.store);
  const isPro = useIsPro();
  const runWithPro = useProGate();
  const [menuOpponent, setMenuOpponent] = useState<Opponent>();

  useEffect(
    () =>
      multiplayer.store.subscribe(() => {
        Keyboard.dismiss();
        navigation.navigate('GameMatch', undefined, { pop: true });
      }),
    [multiplayer, navigation],
  );

  function acceptInvitation({ gameId, opponent }: GameInvitation) {
    if (isPro) return multiplayer.incoming.acceptInvitation();
    // A purchase outlasts the invitation, so the buyer invites the sender back afterwards.
    multiplayer.incoming.declineInvitation('needsPro');
    runWithPro('games', () => {
      navigation.navigate('GamePairing', { gameId }, { pop: true });
      multiplayer.invitePlayer({ gameId, opponent });
    });
  }

  return (
    <>
      {invitation && (
        <InvitationBanner
          invitation={invitation}
          onAccept={() => acceptInvitation(invitation)}
          onDecline={() => multiplayer.incoming.declineInvitation('declined')}
          onOpenMenu={() => setMenuOpponent(invitation.opponent)}
        />
      )}
      {menuOpponent && (
        <SafetySheet
          peerUserId={menuOpponent.userId}
          displayName={menuOpponent.displayName}
          onClose={() => setMenuOpponent(undefined)}
        />
      )}
    </>
  );
}
