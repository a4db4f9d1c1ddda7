import { CodedError } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import { connectSession } from './connect-session';
import type { Discovery } from './discovery';
import type { MessageSession } from './message-session';
import { isOutgoing, type OpenSession, type OpenSessions } from './open-sessions';
import { isRadioReady, type RadioStatus } from './radio-status';

/** What a workflow needs to reach a nearby phone. */
export interface CentralContext {
  account: AccountContext;
  radio: RadioStatus;
  discovery: Discovery;
  sessions: OpenSessions;
}

export async function openPeerSession(
  { account, radio, discovery, sessions }: CentralContext,
  peerUserId: string,
  signal?: AbortSignal,
): Promise<MessageSession> {
  if (isUserBlocked(account, peerUserId)) {
    throw new CodedError('peerBlocked', `peerUserId ${peerUserId} is blocked`);
  }
  const deviceId = discovery.findDeviceId(peerUserId);
  if (deviceId === undefined || !isRadioReady(radio.store.getState())) {
    throw new CodedError('peerNotFound', `no advertisement from peerUserId ${peerUserId}`);
  }

  // A central has at most one link per device.
  sessions.closeAll((other) => isOutgoing(other) && other.peerUserId === peerUserId);
  const controller = new AbortController();
  const openSession: OpenSession = {
    direction: 'outgoing',
    peerUserId,
    close: () => controller.abort(),
  };
  if (signal?.aborted) openSession.close();
  signal?.addEventListener('abort', openSession.close);
  sessions.add(openSession);
  try {
    const session = await connectSession(account.services, deviceId, controller.signal);
    void session.closed.then(() => sessions.remove(openSession));
    return session;
  } catch (error) {
    sessions.remove(openSession);
    throw error;
  }
}
