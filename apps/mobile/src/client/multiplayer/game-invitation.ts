import type { TwoPlayerGameId } from '@wellmet/core';
import type { NearbyPeer } from '../nearby/advertiser-table';

/** How long the invited user has to answer. */
export const INVITATION_TIMEOUT_MS = 30_000;

export type Opponent = Pick<NearbyPeer, 'userId' | 'displayName' | 'themeId' | 'thumbnailDataUri'>;

export interface GameInvitation {
  gameId: TwoPlayerGameId;
  opponent: Opponent;
}
