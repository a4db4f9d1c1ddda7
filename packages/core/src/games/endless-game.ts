import { z } from 'zod';

/** `seed` and `level` determine a level's layout. Levels start at 1 and have no end. */
export const endlessGameSchema = z.object({ seed: z.int(), level: z.int().positive() });

export type EndlessGame = z.infer<typeof endlessGameSchema>;

/** How many of a level's goals are met: stones circled, jars sorted, flowers watered. */
export interface LevelProgress {
  completedCount: number;
  totalCount: number;
}

export function getLevelProgress(goalStates: readonly boolean[]): LevelProgress {
  'worklet';
  return {
    completedCount: goalStates.filter((isMet) => isMet).length,
    totalCount: goalStates.length,
  };
}

export function isLevelComplete({ completedCount, totalCount }: LevelProgress): boolean {
  return completedCount === totalCount;
}

interface DifficultyRamp {
  initialCount: number;
  maxCount: number;
  levelsPerIncrement: number;
}

/** The first increment comes at level 2, so that the introductory level is played only once. */
export function getCountForLevel(level: number, ramp: DifficultyRamp): number {
  return Math.min(
    ramp.maxCount,
    ramp.initialCount + Math.ceil((level - 1) / ramp.levelsPerIncrement),
  );
}
