import { CodedError } from '../common';

/** What a peer sent, or the code that the user scanned, breaks a rule of the protocol. */
export class NearbyProtocolError extends CodedError<
  | 'malformedMessage'
  | 'messageTooLarge'
  | 'unsupportedVersion'
  | 'decryptionFailed'
  | 'invalidProfile'
  | 'requestRejected'
  | 'codeMismatch'
> {}
