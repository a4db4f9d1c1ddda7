import { z } from 'zod';
import { endlessGameSchema, getCountForLevel, type LevelProgress } from './endless-game';
import {
  clampNumber,
  clampToField,
  fieldCircleSchema,
  fieldPointSchema,
  GAME_FIELD,
  getFieldDirection,
  getFieldDistance,
  type FieldPoint,
} from './game-field';
import { createGameRandom } from './game-random';
import { scatterCircles } from './scatter-circles';

// Distances are in field units and times in seconds.
const CHIME_RAMP = { initialCount: 3, maxCount: 7, levelsPerIncrement: 2 };
const START_POSITION = { x: GAME_FIELD.width / 2, y: GAME_FIELD.height * 0.7 };
const FIREFLY_MARGIN = 16;
const MAX_SPEED = 170;
const STEERING_RATE_PER_SECOND = 5;
const CAPTURE_RADIUS = 42;
const CAPTURE_SECONDS = 0.8;
const AUDIBLE_DISTANCE = 460;
/** At this horizontal offset the chime sounds in one ear only. */
const FULL_PAN_DISTANCE = 110;
const MIN_VOLUME = 0.1;
const MIN_PULSES_PER_SECOND = 0.6;
const MAX_PULSES_PER_SECOND = 2.8;
/** The firefly slows down within this distance of a touch. */
const TOUCH_DECELERATION_DISTANCE = 70;

export const chimeNightSchema = endlessGameSchema.extend({
  elapsedSeconds: z.number(),
  /** In the order in which they sound. */
  chimes: z.array(fieldCircleSchema),
  foundCount: z.int(),
  firefly: fieldPointSchema,
  velocity: fieldPointSchema,
  /** Rises from 0 to 1 while the firefly stays at the chime. */
  captureFraction: z.number(),
  /** Runs from 0 to 1 and wraps, faster near the chime. Times the visual and haptic aids. */
  pulsePhase: z.number(),
});

export type ChimeNight = z.infer<typeof chimeNightSchema>;

export function createChimeNight(seed: number, level: number): ChimeNight {
  const chimes = scatterCircles(createGameRandom(seed, level), {
    count: getCountForLevel(level, CHIME_RAMP),
    minRadius: 17,
    maxRadius: 22,
    edgeGap: 40,
    preferredGap: 110,
    obstacles: [{ ...START_POSITION, radius: CAPTURE_RADIUS }],
  });
  return {
    seed,
    level,
    elapsedSeconds: 0,
    chimes,
    foundCount: 0,
    firefly: START_POSITION,
    velocity: { x: 0, y: 0 },
    captureFraction: 0,
    pulsePhase: 0,
  };
}

export function getChimeProgress(night: ChimeNight): LevelProgress {
  'worklet';
  return { completedCount: night.foundCount, totalCount: night.chimes.length };
}

/** 1 at the hidden chime; 0 far from it, or when every chime is found. */
export function getChimeProximity(night: ChimeNight): number {
  'worklet';
  const chime = night.chimes[night.foundCount];
  if (!chime) return 0;
  return Math.max(0, 1 - getFieldDistance(night.firefly, chime) / AUDIBLE_DISTANCE) ** 2;
}

/** Equal-power panning: the volumes of the left-only and the right-only track. */
export function getChimeVolumes(night: ChimeNight): { left: number; right: number } {
  'worklet';
  const chime = night.chimes[night.foundCount];
  if (!chime) return { left: 0, right: 0 };
  const pan = clampNumber((chime.x - night.firefly.x) / FULL_PAN_DISTANCE, -1, 1);
  const panRadians = ((pan + 1) * Math.PI) / 4;
  const volume = MIN_VOLUME + (1 - MIN_VOLUME) * getChimeProximity(night);
  return { left: volume * Math.cos(panRadians), right: volume * Math.sin(panRadians) };
}

/** Steering toward a finger, for a user who cannot tilt the phone. */
export function getTouchSteering(night: ChimeNight, touch: FieldPoint): FieldPoint {
  'worklet';
  const direction = getFieldDirection(night.firefly, touch);
  const strength = Math.min(
    1,
    getFieldDistance(night.firefly, touch) / TOUCH_DECELERATION_DISTANCE,
  );
  return { x: direction.x * strength, y: direction.y * strength };
}

/** `steering` is a direction with a length from 0 to 1. */
export function stepChimeNight(
  night: ChimeNight,
  steering: FieldPoint,
  stepSeconds: number,
): ChimeNight {
  'worklet';
  const smoothingFactor = 1 - Math.exp(-STEERING_RATE_PER_SECOND * stepSeconds);
  const velocity = {
    x: night.velocity.x + (steering.x * MAX_SPEED - night.velocity.x) * smoothingFactor,
    y: night.velocity.y + (steering.y * MAX_SPEED - night.velocity.y) * smoothingFactor,
  };
  const firefly = clampToField(
    {
      x: night.firefly.x + velocity.x * stepSeconds,
      y: night.firefly.y + velocity.y * stepSeconds,
    },
    FIREFLY_MARGIN,
  );

  const chime = night.chimes[night.foundCount];
  const isAtChime = chime !== undefined && getFieldDistance(firefly, chime) <= CAPTURE_RADIUS;
  const captureChange = (isAtChime ? stepSeconds : -stepSeconds) / CAPTURE_SECONDS;
  const captureFraction = Math.max(0, night.captureFraction + captureChange);
  const isFound = captureFraction >= 1;
  const pulsesPerSecond =
    MIN_PULSES_PER_SECOND +
    (MAX_PULSES_PER_SECOND - MIN_PULSES_PER_SECOND) * getChimeProximity(night);

  return {
    ...night,
    elapsedSeconds: night.elapsedSeconds + stepSeconds,
    firefly,
    velocity,
    foundCount: isFound ? night.foundCount + 1 : night.foundCount,
    captureFraction: isFound ? 0 : captureFraction,
    pulsePhase: chime ? (night.pulsePhase + pulsesPerSecond * stepSeconds) % 1 : night.pulsePhase,
  };
}
