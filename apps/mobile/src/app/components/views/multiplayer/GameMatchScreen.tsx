import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { MatchSession } from '../../../../client/multiplayer/match-session';
import { useAccount } from '../../../providers/contexts';
import { KeepAwake } from '../../ui/elements/KeepAwake';
import { BoxClaimMatch } from './box-claim/BoxClaimMatch';
import { OddShapeDuelMatch } from './odd-shape-duel/OddShapeDuelMatch';

/** Shows the latest match. An invitation accepted on this screen replaces the one that has ended. */
export function GameMatchScreen() {
  const { session, sessionCount } = useStore(useAccount().multiplayer.store);
  return session ? <Match key={sessionCount} session={session} /> : null;
}

function Match({ session }: { session: MatchSession }) {
  const { match, status } = useStore(session.store);
  const { game } = match;
  useEffect(() => () => session.leaveMatch(), [session]);

  return (
    <>
      {/* A phone that locks during the opponent's turn would end the game. */}
      {status === 'connected' && !game.isFinished && <KeepAwake />}
      {game.gameId === 'boxClaim' ? (
        <BoxClaimMatch session={session} game={game} />
      ) : (
        <OddShapeDuelMatch session={session} game={game} />
      )}
    </>
  );
}
