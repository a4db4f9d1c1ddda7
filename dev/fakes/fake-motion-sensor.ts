import type { GravityVector } from '@wellmet/core';
import type { MotionSensor } from '@wellmet/mobile/src/client/services/motion-sensor';
import type { FakeEnvironment } from './fake-environment';

export interface FakeMotionSensor extends MotionSensor {
  hasAccelerometer: boolean;
  /** Positive lowers the phone's right edge. */
  rollDegrees: number;
  /** 0 is flat and face up; 90 is upright. */
  pitchDegrees: number;
  getListenerCount(): number;
}

function getGravity({ rollDegrees, pitchDegrees }: FakeMotionSensor): GravityVector {
  const rollRadians = (rollDegrees * Math.PI) / 180;
  const pitchRadians = (pitchDegrees * Math.PI) / 180;
  return {
    x: Math.sin(rollRadians),
    y: -Math.cos(rollRadians) * Math.sin(pitchRadians),
    z: -Math.cos(rollRadians) * Math.cos(pitchRadians),
  };
}

/** The pitch of a phone in a standing person's hand. */
export const HANDHELD_PITCH_DEGREES = 40;

export function createFakeMotionSensor({ clock }: FakeEnvironment): FakeMotionSensor {
  const subscriptions = new Set<object>();

  const fake: FakeMotionSensor = {
    hasAccelerometer: true,
    rollDegrees: 0,
    pitchDegrees: HANDHELD_PITCH_DEGREES,
    getListenerCount: () => subscriptions.size,
    isAvailable: async () => fake.hasAccelerometer,
    watchGravity(intervalMs, listener) {
      const subscription = { cancelTimer: clock.scheduleTimeout(emitSample, intervalMs) };
      subscriptions.add(subscription);

      function emitSample() {
        subscription.cancelTimer = clock.scheduleTimeout(emitSample, intervalMs);
        if (fake.hasAccelerometer) listener(getGravity(fake));
      }

      return () => {
        subscription.cancelTimer();
        subscriptions.delete(subscription);
      };
    },
  };
  return fake;
}
