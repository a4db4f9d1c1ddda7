import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppState } from '../../../../hooks/use-app-state';

export interface GamePause {
  /** Sensors, audio and timers run only while this is true. */
  isRunning: boolean;
  pauseGame(): void;
  resumeGame(): void;
}

/** False while another screen, a system dialog or another app covers the game. */
export function useIsGameVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppState() === 'active' && isFocused;
}

/** A game that was covered stays paused until the user resumes it. */
export function useGamePause({ isInitiallyPaused = false } = {}): GamePause {
  const isVisible = useIsGameVisible();
  const [isPaused, setIsPaused] = useState(isInitiallyPaused);
  if (!isVisible && !isPaused) setIsPaused(true);

  return {
    isRunning: !isPaused,
    pauseGame: () => setIsPaused(true),
    resumeGame: () => setIsPaused(false),
  };
}
