export type MultiplayerParams = {
  GamePairing: { gameId: 'boxClaim' | 'oddShapeDuel' };
};
