import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { parseJson } from '../common';
import { NearbyProtocolError } from './protocol-error';

const PROTOCOL_VERSION = 1;

/** The first byte of a message. */
const FORMAT_BYTES = { json: 1, image: 2, encrypted: 3 };

const envelopeSchema = z.looseObject({ v: z.number() });

interface JsonNearbyMessage {
  type: string;
  [field: string]: unknown;
}
type BinaryNearbyMessage = { type: 'image' | 'encrypted'; bytes: Uint8Array };
export type NearbyMessage = JsonNearbyMessage | BinaryNearbyMessage;

function isBinaryMessage(message: NearbyMessage): message is BinaryNearbyMessage {
  return message.type === 'image' || message.type === 'encrypted';
}

/** Adds the protocol version, `v`, to a JSON message. */
export function encodeNearbyMessage(message: NearbyMessage): Uint8Array {
  if (isBinaryMessage(message)) {
    return concatBytes(Uint8Array.of(FORMAT_BYTES[message.type]), message.bytes);
  }
  const json = JSON.stringify({ v: PROTOCOL_VERSION, ...message });
  return concatBytes(Uint8Array.of(FORMAT_BYTES.json), utf8ToBytes(json));
}

/** Throws a NearbyProtocolError unless `bytes` hold a message that `schema` accepts. */
export function decodeNearbyMessage<Message>(
  bytes: Uint8Array,
  schema: z.ZodType<Message>,
): Message {
  const message = decodeEnvelope(bytes);
  if (message.type === 'requestRejected') {
    throw new NearbyProtocolError('requestRejected', 'the peer sent requestRejected');
  }
  return validateNearbyMessage(message, schema);
}

export function validateNearbyMessage<Message>(
  message: unknown,
  schema: z.ZodType<Message>,
): Message {
  const result = schema.safeParse(message);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.');
  throw new NearbyProtocolError('malformedMessage', `message is invalid at path "${path}"`);
}

function decodeEnvelope(bytes: Uint8Array): Record<string, unknown> {
  const formatByte = bytes[0];
  const body = bytes.slice(1);
  if (formatByte === FORMAT_BYTES.image) return { type: 'image', bytes: body };
  if (formatByte === FORMAT_BYTES.encrypted) return { type: 'encrypted', bytes: body };
  if (formatByte !== FORMAT_BYTES.json) {
    throw new NearbyProtocolError('malformedMessage', `formatByte ${formatByte} is unknown`);
  }
  const envelope = validateNearbyMessage(parseJson(new TextDecoder().decode(body)), envelopeSchema);
  if (envelope.v !== PROTOCOL_VERSION) {
    throw new NearbyProtocolError(
      'unsupportedVersion',
      `v ${envelope.v} differs from PROTOCOL_VERSION ${PROTOCOL_VERSION}`,
    );
  }
  return envelope;
}
