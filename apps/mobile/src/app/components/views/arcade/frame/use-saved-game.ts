import { getErrorCode, type EndlessGame } from '@wellmet/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { loadGame, type SavedGame } from '../../../../../client/games/saved-games';
import { useAccount } from '../../../../providers/contexts';
import { useToast } from '../../../../providers/ToastProvider';

const SAVE_DEBOUNCE_MS = 1_000;
const SAVE_FAILED_MESSAGE = 'Your game wasn’t saved. Free up some space on your phone.';

interface AutosaveOptions<Game> {
  /** Each new value schedules a save. */
  snapshot: Game;
  getCurrentGame(): Game;
  isRunning: boolean;
}

/** Saves shortly after a change, and at once on pause and on unmount. */
export function useAutosave<Game extends EndlessGame>(
  savedGame: SavedGame<Game>,
  { snapshot, getCurrentGame, isRunning }: AutosaveOptions<Game>,
): void {
  const { localValues, services } = useAccount();
  const showToast = useToast();
  const hasReportedFailureRef = useRef(false);

  const saveGame = useEffectEvent(() => {
    localValues.set(savedGame.localValue, getCurrentGame()).catch((error: unknown) => {
      if (getErrorCode(error) === 'accountClosed' || hasReportedFailureRef.current) return;
      hasReportedFailureRef.current = true;
      showToast({ message: SAVE_FAILED_MESSAGE, tone: 'error' });
    });
  });

  useEffect(() => {
    if (isRunning) return services.clock.scheduleTimeout(() => saveGame(), SAVE_DEBOUNCE_MS);
    saveGame();
  }, [services.clock, snapshot, isRunning]);

  useEffect(() => () => saveGame(), []);
}

/** `useState` for a game that changes only on the user's input, restored and saved. */
export function useSavedGame<Game extends EndlessGame>(
  savedGame: SavedGame<Game>,
  isRunning: boolean,
): [game: Game, setGame: (game: Game) => void] {
  const account = useAccount();
  const [game, setGame] = useState(() => loadGame(account, savedGame));
  useAutosave(savedGame, { snapshot: game, getCurrentGame: () => game, isRunning });
  return [game, setGame];
}
