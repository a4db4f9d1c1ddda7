import {
  clampToField,
  getFieldDirection,
  getFieldDistance,
  moveOutOfCircles,
  type FieldCircle,
  type FieldPoint,
} from './game-field';
import {
  isPadBloomed,
  POND_LEAF_RADIUS,
  type Pond,
  type PondLeaf,
  type PondRipple,
} from './pond-rings';

// Distances are in field units and times in seconds.
export const RIPPLE_DURATION_SECONDS = 1.4;
export const RIPPLE_MAX_RADIUS = 170;

const RIPPLE_FRONT_WIDTH = 26;
const RIPPLE_ACCELERATION = 330;
const CURRENT_ACCELERATION = 5;
const DRAG_PER_SECOND = 1.3;
/** The bank pushes a leaf back out of this margin, which leaves room to tap behind it. */
const BANK_MARGIN = 36;
const BANK_STIFFNESS = 3;
const CENTERING_RATE_PER_SECOND = 4;

function getRippleAcceleration(ripple: PondRipple, leaf: PondLeaf): FieldPoint {
  'worklet';
  const ageFraction = ripple.ageSeconds / RIPPLE_DURATION_SECONDS;
  const frontDistance = Math.abs(getFieldDistance(ripple, leaf) - ageFraction * RIPPLE_MAX_RADIUS);
  const overlap = Math.max(0, 1 - frontDistance / RIPPLE_FRONT_WIDTH);
  const magnitude = RIPPLE_ACCELERATION * overlap * (1 - ageFraction) ** 2;
  const direction = getFieldDirection(ripple, leaf);
  return { x: direction.x * magnitude, y: direction.y * magnitude };
}

/** The sum of a slow circular current, the bank and every ripple. */
function getLeafAcceleration(pond: Pond, leaf: PondLeaf): FieldPoint {
  'worklet';
  const currentRadians = pond.elapsedSeconds / 2 + (leaf.x + leaf.y) / 120;
  const clampedPosition = clampToField(leaf, BANK_MARGIN);
  let x =
    CURRENT_ACCELERATION * Math.cos(currentRadians) + BANK_STIFFNESS * (clampedPosition.x - leaf.x);
  let y =
    CURRENT_ACCELERATION * Math.sin(currentRadians) + BANK_STIFFNESS * (clampedPosition.y - leaf.y);
  for (const ripple of pond.ripples) {
    const acceleration = getRippleAcceleration(ripple, leaf);
    x += acceleration.x;
    y += acceleration.y;
  }
  return { x, y };
}

function moveDriftingLeaf(pond: Pond, leaf: PondLeaf, stepSeconds: number): PondLeaf {
  'worklet';
  const acceleration = getLeafAcceleration(pond, leaf);
  const damping = Math.exp(-DRAG_PER_SECOND * stepSeconds);
  const velocity = {
    x: (leaf.velocity.x + acceleration.x * stepSeconds) * damping,
    y: (leaf.velocity.y + acceleration.y * stepSeconds) * damping,
  };
  const target = { x: leaf.x + velocity.x * stepSeconds, y: leaf.y + velocity.y * stepSeconds };
  const { x, y } = clampToField(
    moveOutOfCircles(target, pond.rocks, POND_LEAF_RADIUS),
    POND_LEAF_RADIUS,
  );
  const spinRadians = ((velocity.x + velocity.y) / 70) * stepSeconds;
  return { x, y, velocity, angleRadians: leaf.angleRadians + spinRadians, padIndex: null };
}

function centerLeafOnPad(leaf: PondLeaf, pad: FieldCircle, stepSeconds: number): PondLeaf {
  'worklet';
  const fraction = 1 - Math.exp(-CENTERING_RATE_PER_SECOND * stepSeconds);
  return {
    ...leaf,
    x: leaf.x + (pad.x - leaf.x) * fraction,
    y: leaf.y + (pad.y - leaf.y) * fraction,
  };
}

export function stepPond(pond: Pond, stepSeconds: number): Pond {
  'worklet';
  const leaves = pond.leaves.map((leaf) => {
    const pad = leaf.padIndex === null ? undefined : pond.pads[leaf.padIndex];
    return pad
      ? centerLeafOnPad(leaf, pad, stepSeconds)
      : moveDriftingLeaf(pond, leaf, stepSeconds);
  });
  pond.pads.forEach((pad, padIndex) => {
    if (isPadBloomed(leaves, padIndex)) return;
    const arrivedLeaf = leaves.find(
      (leaf) =>
        leaf.padIndex === null && getFieldDistance(leaf, pad) < pad.radius + POND_LEAF_RADIUS / 2,
    );
    if (arrivedLeaf) arrivedLeaf.padIndex = padIndex;
  });
  const ripples = pond.ripples
    .map((ripple) => ({ ...ripple, ageSeconds: ripple.ageSeconds + stepSeconds }))
    .filter((ripple) => ripple.ageSeconds < RIPPLE_DURATION_SECONDS);
  return { ...pond, elapsedSeconds: pond.elapsedSeconds + stepSeconds, leaves, ripples };
}
