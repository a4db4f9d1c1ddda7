import {
  canLiftFromJar,
  createPebblePuzzle,
  movePebbles,
  solvePebbleJars,
  undoPebbleMove,
  type PebblePuzzle,
} from '@wellmet/core';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SAVED_PEBBLE_PUZZLE } from '../../../../../client/games/saved-games';
import { playHaptic } from '../frame/game-haptics';
import type { GameSounds } from '../frame/use-game-sounds';
import { useSavedGame } from '../frame/use-saved-game';

interface JarSelection {
  /** The jar whose top pebbles are lifted. */
  selectedIndex?: number;
  suggestedIndex?: number;
  hint?: string;
}

export function usePebblePuzzle(isRunning: boolean, sounds: GameSounds) {
  const [puzzle, setPuzzle] = useSavedGame(SAVED_PEBBLE_PUZZLE, isRunning);
  const [selection, setSelection] = useState<JarSelection>({});

  function replacePuzzle(nextPuzzle: PebblePuzzle) {
    setPuzzle(nextPuzzle);
    setSelection({});
    sounds.playEffect('pebbleDropped');
    playHaptic('soft');
  }

  /** Drops the lifted pebbles into the jar if they fit, and otherwise lifts that jar's own. */
  function pressJar(jarIndex: number) {
    const { selectedIndex } = selection;
    const nextPuzzle =
      selectedIndex === undefined
        ? puzzle
        : movePebbles(puzzle, { fromIndex: selectedIndex, toIndex: jarIndex });

    if (nextPuzzle !== puzzle) {
      replacePuzzle(nextPuzzle);
      AccessibilityInfo.announceForAccessibility(`Moved to jar ${jarIndex + 1}`);
      return;
    }
    const canLift = jarIndex !== selectedIndex && canLiftFromJar(puzzle.jars[jarIndex] ?? []);
    setSelection(canLift ? { selectedIndex: jarIndex } : {});
    sounds.playEffect('pebbleLifted');
    playHaptic('selection');
  }

  function showHint() {
    const move = solvePebbleJars(puzzle.jars)?.[0];
    const hint = move
      ? `Try moving from jar ${move.fromIndex + 1} to jar ${move.toIndex + 1}.`
      : 'This is a dead end. Undo a few moves.';
    setSelection({ selectedIndex: move?.fromIndex, suggestedIndex: move?.toIndex, hint });
    AccessibilityInfo.announceForAccessibility(hint);
  }

  return {
    puzzle,
    selection,
    pressJar,
    showHint,
    undoMove: () => replacePuzzle(undoPebbleMove(puzzle)),
    startLevel: (level: number) => replacePuzzle(createPebblePuzzle(puzzle.seed, level)),
  };
}
