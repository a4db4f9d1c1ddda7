import { CodedError } from '@wellmet/core';

/** A Firebase request may never settle. This rejects with `unavailable` after `timeoutMs`. */
export function awaitRequest<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CodedError('unavailable', `no response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
