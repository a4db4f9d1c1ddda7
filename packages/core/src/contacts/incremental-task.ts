/** A long computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export function runTaskToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps the progress of `task` onto the range from `start` to `end`. */
export function* scaleTaskProgress<Result>(
  task: IncrementalTask<Result>,
  start: number,
  end: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
