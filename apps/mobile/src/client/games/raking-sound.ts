import type { LoadedSounds } from '../services/audio-player';
import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';

const FULL_VOLUME_POINTS_PER_SECOND = 700;
/** A finger that rests sends no events, so this much time without one counts as a stop. */
const IDLE_TIMEOUT_MS = 120;

/** Makes the raking loop's volume follow the speed of the finger. */
export function createRakingSound(clock: Clock, sounds: Pick<LoadedSounds, 'setLoopVolume'>) {
  let cancelIdleTimeout: Unsubscribe | undefined;

  function stop() {
    cancelIdleTimeout?.();
    sounds.setLoopVolume('raking', 0);
  }

  function setSpeed(pointsPerSecond: number) {
    cancelIdleTimeout?.();
    cancelIdleTimeout = clock.scheduleTimeout(stop, IDLE_TIMEOUT_MS);
    sounds.setLoopVolume(
      'raking',
      Math.min(1, Math.sqrt(pointsPerSecond / FULL_VOLUME_POINTS_PER_SECOND)),
    );
  }

  return { setSpeed, stop };
}
