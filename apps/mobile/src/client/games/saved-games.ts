import {
  chimeNightSchema,
  createChimeNight,
  createPebblePuzzle,
  createPond,
  createSandGarden,
  createStreamPuzzle,
  pebblePuzzleSchema,
  pondSchema,
  sandGardenSchema,
  streamPuzzleSchema,
  type EndlessGame,
} from '@wellmet/core';
import type { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue, type LocalValue } from '../storage/local-values';
import { createGameSeed } from './game-seed';

export interface SavedGame<Game extends EndlessGame> {
  /** Null until the game is first opened. */
  localValue: LocalValue<Game | null>;
  createLevel(seed: number, level: number): Game;
}

function defineSavedGame<Game extends EndlessGame>(
  name: string,
  schema: z.ZodType<Game>,
  createLevel: (seed: number, level: number) => Game,
): SavedGame<Game> {
  return { localValue: defineLocalValue(`games.${name}`, schema.nullable(), null), createLevel };
}

export const SAVED_SAND_GARDEN = defineSavedGame('sandRaking', sandGardenSchema, createSandGarden);
export const SAVED_POND = defineSavedGame('pondRings', pondSchema, createPond);
export const SAVED_PEBBLE_PUZZLE = defineSavedGame(
  'pebbleSorting',
  pebblePuzzleSchema,
  createPebblePuzzle,
);
export const SAVED_STREAM_PUZZLE = defineSavedGame(
  'turningStreams',
  streamPuzzleSchema,
  createStreamPuzzle,
);
export const SAVED_CHIME_NIGHT = defineSavedGame('chimeFinder', chimeNightSchema, createChimeNight);

/** The saved state, or else level 1 with a new seed. */
export function loadGame<Game extends EndlessGame>(
  account: AccountContext,
  savedGame: SavedGame<Game>,
): Game {
  const game = account.localValues.get(savedGame.localValue);
  if (game) return game;
  return savedGame.createLevel(createGameSeed(account.services.random), 1);
}
