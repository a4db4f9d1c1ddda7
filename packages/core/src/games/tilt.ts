import type { FieldPoint } from './game-field';

/**
 * The direction of gravity in g: x points to the phone's right edge, y to its top edge and z out of
 * its screen. A phone that lies face up reads (0, 0, -1).
 */
export interface GravityVector {
  x: number;
  y: number;
  z: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Absorbs hand tremor. */
const DEAD_ZONE_RADIANS = 2 * RADIANS_PER_DEGREE;
const FULL_TILT_RADIANS = 20 * RADIANS_PER_DEGREE;
const CALIBRATION_SAMPLE_COUNT = 8;

const getRollRadians = ({ x, y, z }: GravityVector) => Math.atan2(x, Math.hypot(y, z));
const getPitchRadians = ({ y, z }: GravityVector) => Math.atan2(-y, -z);
const wrapRadians = (angle: number) => Math.atan2(Math.sin(angle), Math.cos(angle));

/** The downhill direction on the screen, relative to `neutral`, with a length from 0 to 1. */
function getTiltSteering(gravity: GravityVector, neutral: GravityVector): FieldPoint {
  const x = getRollRadians(gravity) - getRollRadians(neutral);
  const y = wrapRadians(getPitchRadians(gravity) - getPitchRadians(neutral));
  const tiltRadians = Math.hypot(x, y);
  if (tiltRadians <= DEAD_ZONE_RADIANS) return { x: 0, y: 0 };

  const strength = Math.min(
    1,
    (tiltRadians - DEAD_ZONE_RADIANS) / (FULL_TILT_RADIANS - DEAD_ZONE_RADIANS),
  );
  return { x: (x / tiltRadians) * strength, y: (y / tiltRadians) * strength };
}

/**
 * Returns a function that converts each sensor sample to steering. The mean direction of the first
 * samples becomes the neutral position, so the phone can be held at any angle.
 */
export function createTiltConverter(): (gravity: GravityVector) => FieldPoint {
  const neutral = { x: 0, y: 0, z: 0 };
  let sampleCount = 0;

  return (gravity) => {
    if (sampleCount === CALIBRATION_SAMPLE_COUNT) return getTiltSteering(gravity, neutral);
    sampleCount += 1;
    neutral.x += gravity.x / CALIBRATION_SAMPLE_COUNT;
    neutral.y += gravity.y / CALIBRATION_SAMPLE_COUNT;
    neutral.z += gravity.z / CALIBRATION_SAMPLE_COUNT;
    return { x: 0, y: 0 };
  };
}
