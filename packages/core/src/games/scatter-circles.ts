import { GAME_FIELD, getFieldDistance, type FieldCircle } from './game-field';
import type { GameRandom } from './game-random';

const CANDIDATE_COUNT = 24;

interface ScatterOptions {
  count: number;
  minRadius: number;
  maxRadius: number;
  /** The least distance between a circle and the field's edge. */
  edgeGap: number;
  /** A position this far from every other circle is accepted at once. */
  preferredGap: number;
  obstacles?: readonly FieldCircle[];
}

function getSmallestGap(circle: FieldCircle, others: readonly FieldCircle[]): number {
  return Math.min(
    ...others.map((other) => getFieldDistance(circle, other) - circle.radius - other.radius),
  );
}

function findFreeCircle(
  random: GameRandom,
  options: ScatterOptions,
  others: readonly FieldCircle[],
): FieldCircle {
  const radius = random.getInteger(options.minRadius, options.maxRadius);
  const margin = radius + options.edgeGap;

  function createCandidate() {
    const circle = {
      x: random.getInteger(margin, GAME_FIELD.width - margin),
      y: random.getInteger(margin, GAME_FIELD.height - margin),
      radius,
    };
    return { circle, gap: getSmallestGap(circle, others) };
  }

  let bestCandidate = createCandidate();
  for (
    let index = 1;
    index < CANDIDATE_COUNT && bestCandidate.gap < options.preferredGap;
    index += 1
  ) {
    const candidate = createCandidate();
    if (candidate.gap > bestCandidate.gap) bestCandidate = candidate;
  }
  return bestCandidate.circle;
}

/** Best-candidate sampling: spreads circles over the field in bounded time. */
export function scatterCircles(random: GameRandom, options: ScatterOptions): FieldCircle[] {
  const circles: FieldCircle[] = [];
  while (circles.length < options.count)
    circles.push(findFreeCircle(random, options, [...(options.obstacles ?? []), ...circles]));
  return circles;
}
