import type { TwoPlayerGameId } from '@wellmet/core';

export type MultiplayerParams = {
  GamePairing: { gameId: TwoPlayerGameId };
  GameMatch: undefined;
};
