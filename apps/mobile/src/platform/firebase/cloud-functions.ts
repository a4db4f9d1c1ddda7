import { CodedError, getErrorCode } from '@wellmet/core';
import { httpsCallable } from 'firebase/functions';
import type { CloudFunctions } from '../../client/services/cloud-functions';
import type { FirebaseClients } from './firebase-clients';
import { awaitRequest } from './request-timeout';

/** The SDK reports a failed fetch as `internal`. */
const UNAVAILABLE_CODES = ['internal', 'unknown', 'deadline-exceeded'];

export function createCloudFunctions({ functions }: FirebaseClients): CloudFunctions {
  return {
    async callFunction(name, request, timeoutMs = 15_000) {
      try {
        // The SDK's own timeout starts only after Auth has supplied a token, which can take 60 s.
        const call = httpsCallable(functions, name, { timeout: timeoutMs })(request);
        return (await awaitRequest(call, timeoutMs)).data;
      } catch (cause) {
        const code = getErrorCode(cause)?.replace('functions/', '') ?? 'unknown';
        throw new CodedError(
          UNAVAILABLE_CODES.includes(code) ? 'unavailable' : code,
          `function ${name} failed with ${code}`,
          { cause },
        );
      }
    },
  };
}
