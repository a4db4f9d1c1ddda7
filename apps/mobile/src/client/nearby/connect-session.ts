import { CodedError } from '@wellmet/core';
import type { Services } from '../services/services';
import { createMessageSession, type MessageSession } from './message-session';

/** Connects as the central. Aborting `signal` cancels the connect, or closes the open session. */
export async function connectSession(
  { bluetoothCentral, clock }: Services,
  deviceId: string,
  signal: AbortSignal,
): Promise<MessageSession> {
  const createCancelledError = () =>
    new CodedError('cancelled', `connect to deviceId ${deviceId} was aborted`);
  if (signal.aborted) throw createCancelledError();

  const pendingLink = bluetoothCentral.connect(deviceId);
  signal.addEventListener('abort', () => pendingLink.cancel());
  const session = createMessageSession(await pendingLink.link, clock);
  if (signal.aborted) {
    session.close();
    throw createCancelledError();
  }
  signal.addEventListener('abort', session.close);
  return session;
}
