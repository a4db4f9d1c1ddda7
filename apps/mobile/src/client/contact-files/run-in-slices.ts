import { CodedError, type IncrementalTask } from '@wellmet/core';
import { waitForDelay } from '../async/timeout';
import type { Clock } from '../services/clock';

/** A timer can cost a whole frame, so shorter slices would mostly wait. */
const SLICE_DURATION_MS = 40;

export interface ProgressOptions {
  /** Aborting it rejects the workflow with the code `aborted`. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Runs `task`, and lets the app render and handle touches every SLICE_DURATION_MS. */
export async function runInSlices<Result>(
  clock: Clock,
  task: IncrementalTask<Result>,
  options: ProgressOptions = {},
): Promise<Result> {
  let sliceStartMs = clock.getNowMs();
  let step = task.next();
  while (!step.done) {
    if (clock.getNowMs() - sliceStartMs >= SLICE_DURATION_MS) {
      await endSlice(clock, step.value, options);
      sliceStartMs = clock.getNowMs();
    }
    step = task.next();
  }
  return step.value;
}

/** Reports `fraction` and yields to the event loop. */
export async function endSlice(
  clock: Clock,
  fraction: number,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  onProgress?.(fraction);
  await waitForDelay(clock, 0);
  if (signal?.aborted) throw new CodedError('aborted', `signal aborted at fraction ${fraction}`);
}
