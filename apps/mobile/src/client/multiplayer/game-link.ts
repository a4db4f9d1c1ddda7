import { gameMessageSchema, type GameInviteMessage, type GameMessage } from '@wellmet/core';
import type { MessageSession } from '../nearby/message-session';
import type { Clock } from '../services/clock';

const HEARTBEAT_INTERVAL_MS = 1_000;
const HEARTBEAT_TIMEOUT_MS = 5_000;
/** Disconnecting discards unsent frames, so a last message gets this long to arrive. */
const FLUSH_TIMEOUT_MS = 1_000;

/** `linkLost` stands for a disconnect, a heartbeat timeout or a message that fails its schema. */
export type GameLinkEvent = GameMessage | { type: 'linkLost' };

/** A message session with heartbeats, from the invitation to the end of the last rematch. */
export interface GameLink {
  sendMessage(message: GameInviteMessage | GameMessage): void;
  /** Replaces the listener. It gets no heartbeats, and nothing after `close`. */
  setListener(listener: (event: GameLinkEvent) => void): void;
  close(lastMessage?: GameMessage): void;
}

export function startGameLink(session: MessageSession, clock: Clock): GameLink {
  let listener: ((event: GameLinkEvent) => void) | undefined;
  let isOpen = true;
  let cancelHeartbeat = clock.scheduleTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  function sendMessage(message: GameInviteMessage | GameMessage) {
    // A failed send closes the session, which `receiveMessages` then reports.
    session.sendMessage(message).catch(() => undefined);
  }

  function sendHeartbeat() {
    cancelHeartbeat = clock.scheduleTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    sendMessage({ type: 'gameHeartbeat' });
  }

  function emitEvent(event: GameLinkEvent) {
    if (isOpen && event.type !== 'gameHeartbeat') listener?.(event);
  }

  function close(lastMessage?: GameMessage) {
    if (!isOpen) return;
    isOpen = false;
    cancelHeartbeat();
    if (!lastMessage) return session.close();
    sendMessage(lastMessage);
    const cancelFlushTimeout = clock.scheduleTimeout(session.close, FLUSH_TIMEOUT_MS);
    void session.closed.then(cancelFlushTimeout);
  }

  async function receiveMessages() {
    try {
      while (isOpen) {
        emitEvent(await session.receiveMessage(gameMessageSchema, HEARTBEAT_TIMEOUT_MS));
      }
    } catch {
      emitEvent({ type: 'linkLost' });
      close();
    }
  }

  void receiveMessages();
  return {
    sendMessage,
    close,
    setListener(nextListener) {
      listener = nextListener;
    },
  };
}
