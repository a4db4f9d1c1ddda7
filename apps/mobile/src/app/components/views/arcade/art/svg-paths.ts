import { createGameRandom, type FieldPoint } from '@wellmet/core';

const formatPoint = ({ x, y }: FieldPoint) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Each point is a dot when the path is stroked with round caps. */
export function createDotsPath(points: readonly FieldPoint[]): string {
  return `M0 0${points.map((point) => `M${formatPoint(point)}h0.1`).join('')}`;
}

/** Dots at random positions, the same for each `seed`: grains of sand, or stars. */
export function createSpecklePath(
  seed: number,
  count: number,
  area: { width: number; height: number },
): string {
  const random = createGameRandom(seed, count);
  return createDotsPath(
    Array.from({ length: count }, () => ({
      x: random.getInteger(0, area.width),
      y: random.getInteger(0, area.height),
    })),
  );
}

export function createPolygonPath(points: readonly FieldPoint[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function createCirclePath(radius: number, { x, y }: FieldPoint = { x: 0, y: 0 }): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

/** A smooth curve that uses `points` as its control points. */
export function createCurvePath(points: readonly FieldPoint[]): string {
  const segments = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return createDotsPath(points.slice(0, 1)) + segments.slice(1).join('');
}

interface Petal {
  length: number;
  width: number;
  /** Clockwise from straight up. */
  angleDegrees: number;
  isRounded?: boolean;
}

/** A petal or leaf blade that grows from the origin. */
export function createPetalPath({ length, width, angleDegrees, isRounded }: Petal): string {
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const formatRotated = (widthFraction: number, lengthFraction: number) =>
    formatPoint({
      x: widthFraction * width * cosine + lengthFraction * length * sine,
      y: widthFraction * width * sine - lengthFraction * length * cosine,
    });
  const [tipWidth, tipLength] = isRounded ? [0.9, 1] : [0.6, 0.75];
  return (
    `M0 0C${formatRotated(-1, 0.4)} ${formatRotated(-tipWidth, tipLength)} ${formatRotated(0, 1)}` +
    `C${formatRotated(tipWidth, tipLength)} ${formatRotated(1, 0.4)} 0 0Z`
  );
}

export function createPetalRingPath(count: number, petal: Petal): string {
  return Array.from({ length: count }, (_, index) =>
    createPetalPath({ ...petal, angleDegrees: petal.angleDegrees + (360 * index) / count }),
  ).join('');
}
