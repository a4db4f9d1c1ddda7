import {
  addPondRipple,
  createChimeNight,
  createPond,
  getChimeProgress,
  getChimeVolumes,
  getPondProgress,
  getTouchSteering,
  stepChimeNight,
  stepPond,
} from '@wellmet/core';
import { runInNewContext } from 'node:vm';

/**
 * Rebuilds a worklet as the phone's UI runtime does: from the code and the closure that the Babel
 * plugin extracted, without its module. Jest and the browser otherwise call the original function.
 */
function copyToUiRuntime(value, name: string) {
  if (value === undefined) throw new Error(`${name} is captured before its definition`);
  if (typeof value !== 'function') return structuredClone(value);
  if (!value.__workletHash) throw new Error(`${name} lacks the 'worklet' directive`);

  const closureEntries = Object.entries(value.__closure).map(([key, captured]) => [
    key,
    copyToUiRuntime(captured, key),
  ]);
  return runInNewContext(`(${value.__initData.code})`).bind({
    __closure: Object.fromEntries(closureEntries),
  });
}

const POINT = { x: 0.6, y: 0.8 };
const NIGHT = createChimeNight(1, 1);
const NEW_POND = createPond(1, 10);
/** Has a ripple, a leaf on a pad and a leaf inside a rock, so that a step takes every branch. */
const POND = {
  ...addPondRipple(NEW_POND, POINT),
  leaves: [
    { ...NEW_POND.leaves[0], padIndex: 0 },
    { ...NEW_POND.leaves[1], ...NEW_POND.rocks[0] },
  ],
};

it.each([
  ['stepPond', stepPond, [POND, 0.016]],
  ['addPondRipple', addPondRipple, [POND, POINT]],
  ['getPondProgress', getPondProgress, [POND]],
  ['stepChimeNight', stepChimeNight, [NIGHT, POINT, 0.016]],
  ['getTouchSteering', getTouchSteering, [NIGHT, POINT]],
  ['getChimeVolumes', getChimeVolumes, [NIGHT]],
  ['getChimeProgress', getChimeProgress, [NIGHT]],
])('%s gives the same result in a separate runtime', (name, worklet, args) => {
  expect(copyToUiRuntime(worklet, name)(...args)).toEqual(worklet(...args));
});
