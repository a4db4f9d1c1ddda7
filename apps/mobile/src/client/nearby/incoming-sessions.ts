import { NearbyProtocolError, sessionRequestSchema, validateNearbyMessage } from '@wellmet/core';
import type { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { awaitWithTimeout } from '../async/timeout';
import { isUserBlocked } from '../blocking/is-user-blocked';
import type { BluetoothLink } from '../services/bluetooth-central';
import type { Unsubscribe } from '../services/subscription';
import type { DiscoverableMode } from './discoverable-mode';
import { createMessageSession, isLinkError, type MessageSession } from './message-session';
import type { OpenSession, OpenSessions } from './open-sessions';

/** How long the central has to read the last response and disconnect. */
const DISCONNECT_TIMEOUT_MS = 3_000;

/** A `z.object` with a literal `type` and the sender's `userId`. */
type RequestSchema<Request> = z.ZodType<Request> & { shape: { type: z.ZodLiteral<string> } };

/**
 * The session ends when the promise settles; await `session.closed` to keep it open. If the promise
 * rejects, the peer gets `requestRejected`.
 */
type SessionHandler<Request> = (session: MessageSession, request: Request) => Promise<void>;

export interface IncomingSessions {
  /** Handles each session whose first message has `schema`'s type and an unblocked sender. */
  handleSessions<Request extends { userId: string }>(
    schema: RequestSchema<Request>,
    handler: SessionHandler<Request>,
  ): Unsubscribe;
  stop(): void;
}

/** Accepts sessions from nearby phones while discoverable mode is on. */
export function startIncomingSessions(
  account: AccountContext,
  discoverable: DiscoverableMode,
  sessions: OpenSessions,
): IncomingSessions {
  const { bluetoothPeripheral, clock } = account.services;
  const handlersByType = new Map<string, SessionHandler<unknown>>();

  async function answerRequest(session: MessageSession, openSession: OpenSession) {
    try {
      const request = await session.receiveMessage(sessionRequestSchema);
      const handler = handlersByType.get(request.type);
      if (!handler || request.userId === account.userId || isUserBlocked(account, request.userId)) {
        throw new NearbyProtocolError('requestRejected', `userId ${request.userId} is refused`);
      }
      openSession.peerUserId = request.userId;
      await handler(session, request);
    } catch (error) {
      if (isLinkError(error)) throw error;
      await session.sendMessage({ type: 'requestRejected' });
    }
  }

  async function serveLink(link: BluetoothLink) {
    discoverable.expireIfOverdue();
    if (discoverable.store.getState().status !== 'on') return link.close();
    const session = createMessageSession(link, clock);
    const openSession: OpenSession = { direction: 'incoming', close: session.close };
    sessions.add(openSession);
    try {
      await answerRequest(session, openSession);
      // Ending the last session can stop the peripheral, which would discard unsent frames.
      await awaitWithTimeout(clock, session.closed, DISCONNECT_TIMEOUT_MS);
    } catch {
      // A link error ends this session only. Retrying is the central's job.
    } finally {
      session.close();
      sessions.remove(openSession);
    }
  }

  return {
    stop: bluetoothPeripheral.onLink((link) => void serveLink(link)),
    handleSessions(schema, handler) {
      const type = schema.shape.type.value;
      handlersByType.set(type, (session, request) =>
        handler(session, validateNearbyMessage(request, schema)),
      );
      return () => void handlersByType.delete(type);
    },
  };
}
