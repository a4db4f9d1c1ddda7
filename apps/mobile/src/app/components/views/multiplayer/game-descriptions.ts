import type { TwoPlayerGameId } from '@wellmet/core';
import type { ComponentType } from 'react';
import { BoxClaimTileArt } from './box-claim/box-claim-pictures';
import { DuelTileArt } from './odd-shape-duel/duel-pictures';

interface TwoPlayerGameDescription {
  title: string;
  tagline: string;
  rules: string;
  Art: ComponentType;
}

export const TWO_PLAYER_GAMES: Record<TwoPlayerGameId, TwoPlayerGameDescription> = {
  boxClaim: {
    title: 'Box Claim',
    tagline: 'Close more boxes',
    rules: 'Take turns drawing lines. Close a box to claim it and go again. Most boxes wins.',
    Art: BoxClaimTileArt,
  },
  oddShapeDuel: {
    title: 'Odd Shape Duel',
    tagline: 'Spot it first',
    rules: 'One shape is different. Tap it before your opponent does. First to 7 wins.',
    Art: DuelTileArt,
  },
};
