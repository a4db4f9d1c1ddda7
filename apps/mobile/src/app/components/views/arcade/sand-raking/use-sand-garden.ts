import {
  getFieldDirection,
  getSandProgress,
  type FieldPoint,
  type SandGarden,
} from '@wellmet/core';
import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { SAVED_SAND_GARDEN } from '../../../../../client/games/saved-games';
import { createCurvePath, createDotsPath } from '../art/svg-paths';
import { useSavedGame } from '../frame/use-saved-game';

/** The rake's heading is averaged over this many points. */
const HEADING_POINT_COUNT = 4;

export interface RakePose extends FieldPoint {
  angleRadians: number;
}

export interface LiveSandGarden {
  /** The copy that React renders. Changes when a furrow ends or a goal is met, not on each move. */
  snapshot: SandGarden;
  furrowPath: SharedValue<string>;
  markersPath: SharedValue<string>;
  /** Null while the rake is lifted. */
  rakePose: SharedValue<RakePose | null>;
  updateGarden(edit: (garden: SandGarden) => SandGarden): void;
}

function createMarkersPath({ stones }: SandGarden): string {
  return createDotsPath(stones.flatMap((stone) => stone.markers));
}

/** Keeps the finished furrow, which would otherwise vanish until React has drawn it. */
function createLatestFurrowPath({ activePoints, furrows }: SandGarden): string {
  return createCurvePath(activePoints.length > 0 ? activePoints : (furrows.at(-1)?.points ?? []));
}

function getRakePose({ activePoints }: SandGarden): RakePose | null {
  const [earlierPoint] = activePoints.slice(-HEADING_POINT_COUNT);
  const point = activePoints.at(-1);
  if (!earlierPoint || !point) return null;
  const direction = getFieldDirection(earlierPoint, point);
  return { ...point, angleRadians: Math.atan2(direction.x, -direction.y) };
}

export function useSandGarden(isRunning: boolean): LiveSandGarden {
  const [snapshot, setSnapshot] = useSavedGame(SAVED_SAND_GARDEN, isRunning);
  const gardenRef = useRef(snapshot);
  const furrowPath = useSharedValue(createCurvePath([]));
  const markersPath = useSharedValue(createMarkersPath(snapshot));
  const rakePose = useSharedValue<RakePose | null>(null);

  function updateGarden(edit: (garden: SandGarden) => SandGarden) {
    const garden = gardenRef.current;
    const nextGarden = edit(garden);
    if (nextGarden === garden) return;

    gardenRef.current = nextGarden;
    furrowPath.set(createLatestFurrowPath(nextGarden));
    markersPath.set(createMarkersPath(nextGarden));
    rakePose.set(getRakePose(nextGarden));

    const hasProgressChanged =
      getSandProgress(nextGarden).completedCount !== getSandProgress(garden).completedCount;
    // The snapshot is what gets saved, and a restored garden starts with the rake lifted.
    if (hasProgressChanged || nextGarden.furrows !== garden.furrows)
      setSnapshot({ ...nextGarden, activePoints: [] });
  }

  return { snapshot, furrowPath, markersPath, rakePose, updateGarden };
}
