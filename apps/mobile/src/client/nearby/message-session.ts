import {
  CodedError,
  createFrameAssembler,
  decodeNearbyMessage,
  encodeNearbyMessage,
  getErrorCode,
  NearbyProtocolError,
  splitIntoFrames,
  type NearbyMessage,
} from '@wellmet/core';
import type { z } from 'zod';
import { createSerialQueue } from '../async/serial-queue';
import { awaitWithTimeout } from '../async/timeout';
import type { BluetoothLink } from '../services/bluetooth-central';
import type { Clock } from '../services/clock';

/** A response starts within this time, and so does each further frame of a message. */
const FRAME_TIMEOUT_MS = 3_000;
/** From a message's first frame to its last. 64 KB take 26 s at the minimum MTU. */
const MESSAGE_TIMEOUT_MS = 30_000;
const MAX_UNREAD_MESSAGE_COUNT = 256;

const LINK_ERROR_CODES = ['peerNotFound', 'connectFailed', 'disconnected', 'cancelled', 'timeout'];

/** True for a failure of the radio link, after which a new connection can succeed. */
export function isLinkError(error: unknown): boolean {
  return LINK_ERROR_CODES.includes(getErrorCode(error) ?? '');
}

/** Whole messages over one Bluetooth link, in either role. */
export interface MessageSession {
  /** Concurrent calls are sent in order. Resolving does not mean that the peer has the message. */
  sendMessage(message: NearbyMessage): Promise<void>;
  /**
   * Resolves with the next message. Only one call may be pending. Rejects with the code `timeout`
   * unless the message starts within `timeoutMs` (3 s by default), with `disconnected` once the
   * session is closed and has no unread message, or with a NearbyProtocolError.
   */
  receiveMessage<Message>(schema: z.ZodType<Message>, timeoutMs?: number): Promise<Message>;
  /** Resolves when either side closes the session. */
  closed: Promise<void>;
  /** The side that opened the session must close it, and loses its unsent frames by doing so. */
  close(): void;
}

export function createMessageSession(link: BluetoothLink, clock: Clock): MessageSession {
  const assembler = createFrameAssembler();
  const enqueueSend = createSerialQueue();
  const unreadMessages: Uint8Array[] = [];
  let closeReason: unknown;
  let notifyReceiver: (() => void) | undefined;

  const closed = new Promise<void>((resolve) => {
    link.onClose(() => {
      closeReason ??= new CodedError('disconnected', 'the link is closed');
      notifyReceiver?.();
      resolve();
    });
  });

  function addFrame(frame: Uint8Array) {
    const message = assembler.addFrame(frame);
    if (message) unreadMessages.push(message);
    if (unreadMessages.length > MAX_UNREAD_MESSAGE_COUNT) {
      throw new NearbyProtocolError(
        'malformedMessage',
        `unread messages exceed MAX_UNREAD_MESSAGE_COUNT ${MAX_UNREAD_MESSAGE_COUNT}`,
      );
    }
  }

  link.onFrame((frame) => {
    try {
      addFrame(frame);
      notifyReceiver?.();
    } catch (error) {
      closeReason = error;
      link.close();
    }
  });

  function waitForFrameOrClose(timeoutMs: number) {
    const notification = new Promise<void>((resolve) => (notifyReceiver = resolve));
    return awaitWithTimeout(clock, notification, timeoutMs);
  }

  async function receiveBytes(timeoutMs: number): Promise<Uint8Array> {
    if (unreadMessages.length === 0 && !closeReason) await waitForFrameOrClose(timeoutMs);
    const deadlineMs = clock.getNowMs() + MESSAGE_TIMEOUT_MS;
    while (clock.getNowMs() < deadlineMs) {
      const message = unreadMessages.shift();
      if (message) return message;
      if (closeReason) throw closeReason;
      await waitForFrameOrClose(FRAME_TIMEOUT_MS);
    }
    throw new CodedError(
      'timeout',
      `no last frame within MESSAGE_TIMEOUT_MS ${MESSAGE_TIMEOUT_MS}`,
    );
  }

  return {
    closed,
    close: () => link.close(),
    sendMessage: (message) =>
      enqueueSend(async () => {
        for (const frame of splitIntoFrames(encodeNearbyMessage(message), link.maxFrameBytes)) {
          if (closeReason) throw closeReason;
          await link.sendFrame(frame);
        }
      }),
    async receiveMessage(schema, timeoutMs = FRAME_TIMEOUT_MS) {
      return decodeNearbyMessage(await receiveBytes(timeoutMs), schema);
    },
  };
}
