import { expect, it } from 'vitest';
import { createTiltConverter, type GravityVector } from './tilt';

const FACE_UP = { x: 0, y: 0, z: -1 };
const UPRIGHT = { x: 0, y: -1, z: 0 };

function getCalibratedSteering(neutral: GravityVector, gravity: GravityVector) {
  const convertTilt = createTiltConverter();
  for (let index = 0; index < 8; index += 1) convertTilt(neutral);
  return convertTilt(gravity);
}

const matchPoint = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

it('does not steer during calibration', () => {
  expect(createTiltConverter()({ x: 1, y: 0, z: 0 })).toEqual({ x: 0, y: 0 });
});

it('steers right when the right edge is lowered', () => {
  expect(getCalibratedSteering(FACE_UP, { x: 0.5, y: 0, z: -0.87 })).toEqual(matchPoint(1, 0));
});

it('steers up the screen when the top edge is lowered', () => {
  expect(getCalibratedSteering(FACE_UP, { x: 0, y: 0.5, z: -0.87 })).toEqual(matchPoint(0, -1));
});

it('treats the calibrated angle as level', () => {
  expect(getCalibratedSteering(UPRIGHT, UPRIGHT)).toEqual({ x: 0, y: 0 });
});

it('ignores a tilt of one degree', () => {
  expect(getCalibratedSteering(FACE_UP, { x: 0.017, y: 0, z: -1 })).toEqual({ x: 0, y: 0 });
});

it('does not jump where the pitch wraps, with the phone held face down', () => {
  expect(getCalibratedSteering({ x: 0, y: -0.01, z: 1 }, { x: 0, y: 0.01, z: 1 })).toEqual({
    x: 0,
    y: 0,
  });
});
