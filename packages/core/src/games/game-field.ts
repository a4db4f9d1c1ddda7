import { z } from 'zod';

/** The size of a game's playing area in field units. The origin is the top left corner. */
export const GAME_FIELD = { width: 360, height: 540 };

export const fieldPointSchema = z.object({ x: z.number(), y: z.number() });
export const fieldCircleSchema = fieldPointSchema.extend({ radius: z.number() });

export type FieldPoint = z.infer<typeof fieldPointSchema>;
export type FieldCircle = z.infer<typeof fieldCircleSchema>;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getFieldDistance(from: FieldPoint, to: FieldPoint): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** A unit vector, or the zero vector when the points are equal. */
export function getFieldDirection(from: FieldPoint, to: FieldPoint): FieldPoint {
  'worklet';
  const distance = getFieldDistance(from, to);
  if (distance === 0) return { x: 0, y: 0 };
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** `angleRadians` runs clockwise from the positive x axis. */
export function getPointOnCircle(
  center: FieldPoint,
  radius: number,
  angleRadians: number,
): FieldPoint {
  'worklet';
  return {
    x: center.x + radius * Math.cos(angleRadians),
    y: center.y + radius * Math.sin(angleRadians),
  };
}

export function clampToField(point: FieldPoint, margin: number): FieldPoint {
  'worklet';
  return {
    x: clampNumber(point.x, margin, GAME_FIELD.width - margin),
    y: clampNumber(point.y, margin, GAME_FIELD.height - margin),
  };
}

/** The nearest point to `point` that is at least `clearance` outside the circle that contains it. */
export function moveOutOfCircles(
  point: FieldPoint,
  circles: readonly FieldCircle[],
  clearance: number,
): FieldPoint {
  'worklet';
  const circle = circles.find((other) => getFieldDistance(other, point) < other.radius + clearance);
  if (!circle) return point;
  const angleRadians = Math.atan2(point.y - circle.y, point.x - circle.x);
  return getPointOnCircle(circle, circle.radius + clearance, angleRadians);
}
