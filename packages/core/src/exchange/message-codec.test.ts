import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { decodeNearbyMessage, encodeNearbyMessage } from './message-codec';
import {
  cardResponseSchema,
  encryptedMessageSchema,
  exchangeFailedSchema,
  exchangePacketSchema,
  handshakeSchema,
  imageMessageSchema,
  parsePeerProfile,
  photoRequestSchema,
  previewRequestSchema,
  previewResponseSchema,
} from './messages';
import { NearbyProtocolError } from './protocol-error';

const SEEDED = { seed: 1, numRuns: 500 };
const SCHEMAS = [
  cardResponseSchema,
  encryptedMessageSchema,
  exchangeFailedSchema,
  exchangePacketSchema,
  handshakeSchema,
  imageMessageSchema,
  photoRequestSchema,
  previewRequestSchema,
  previewResponseSchema,
];
const PROFILE = {
  id: 'profile',
  displayName: 'Ada',
  themeId: 'iris',
  links: [],
  socials: [],
  version: 1,
  updatedAt: '2027-01-01T00:00:00.000Z',
};

const encodeJson = (value: unknown) => new TextEncoder().encode(`\x01${JSON.stringify(value)}`);

/** Returns `valid`, or the code of a typed error. Any other error fails the test. */
function getOutcome(parse: () => unknown): string {
  try {
    parse();
    return 'valid';
  } catch (error) {
    if (error instanceof NearbyProtocolError) return error.code;
    throw error;
  }
}

const getDecodeOutcome = (bytes: Uint8Array) =>
  getOutcome(() => decodeNearbyMessage(bytes, z.union(SCHEMAS)));
const getProfileOutcome = (fields: object) =>
  getOutcome(() => parsePeerProfile({ profile: { ...PROFILE, ...fields }, profileVersion: 1 }));

describe('encodeNearbyMessage', () => {
  it('writes JSON with the protocol version after the format byte 1', () => {
    const bytes = encodeNearbyMessage({ type: 'previewRequest', userId: 'ada' });
    expect(new TextDecoder().decode(bytes)).toBe(
      '\x01{"v":1,"type":"previewRequest","userId":"ada"}',
    );
  });

  it('writes an image as bytes, not base64', () => {
    const bytes = encodeNearbyMessage({ type: 'image', bytes: Uint8Array.of(255, 216) });
    expect(bytes).toEqual(Uint8Array.of(2, 255, 216));
  });
});

describe('decodeNearbyMessage', () => {
  it('ignores unknown fields', () => {
    const bytes = encodeJson({ v: 1, type: 'previewRequest', userId: 'ada', language: 'sv' });
    expect(decodeNearbyMessage(bytes, previewRequestSchema)).toEqual({
      type: 'previewRequest',
      userId: 'ada',
    });
  });

  it('reports an unknown version before it checks any other field', () => {
    expect(getDecodeOutcome(encodeJson({ v: 2 }))).toBe('unsupportedVersion');
  });

  it('refuses a user id that could be read as a path', () => {
    const bytes = encodeJson({ v: 1, type: 'previewRequest', userId: '../ben' });
    expect(getDecodeOutcome(bytes)).toBe('malformedMessage');
  });

  it('restores any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (reason) => {
        const bytes = encodeNearbyMessage({ type: 'exchangeFailed', reason });
        expect(decodeNearbyMessage(bytes, exchangeFailedSchema).reason).toBe(reason);
      }),
      SEEDED,
    );
  });

  it('gives a message or a typed error for any bytes', () => {
    fc.assert(
      fc.property(
        fc.nat(4),
        fc.uint8Array({ maxLength: 2_000, size: 'max' }),
        (formatByte, body) => {
          const outcome = getDecodeOutcome(Uint8Array.of(formatByte, ...body));
          expect(['valid', 'malformedMessage']).toContain(outcome);
        },
      ),
      SEEDED,
    );
  });

  it.each(SCHEMAS.map(({ shape }) => [shape.type.value, Object.keys(shape)] as const))(
    'gives a message or a typed error for any field values of %s',
    (type, fieldNames) => {
      const fields = fc.record(
        Object.fromEntries(fieldNames.map((name) => [name, fc.jsonValue()])),
      );
      fc.assert(
        fc.property(fields, (values) => {
          const outcome = getDecodeOutcome(encodeJson({ ...values, v: 1, type }));
          expect(['valid', 'malformedMessage']).toContain(outcome);
        }),
        SEEDED,
      );
    },
  );
});

describe('parsePeerProfile', () => {
  it('accepts a minimal profile', () => {
    expect(getProfileOutcome({})).toBe('valid');
  });

  it('refuses a version that differs from profileVersion', () => {
    expect(getProfileOutcome({ version: 2 })).toBe('invalidProfile');
  });

  it('refuses a field that is nested 30,000 levels deep', () => {
    const extra = JSON.parse('['.repeat(30_000) + ']'.repeat(30_000));
    expect(getProfileOutcome({ extra })).toBe('invalidProfile');
  });

  it('gives a profile or a typed error for any value of any field', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(PROFILE)), fc.jsonValue(), (name, value) => {
        expect(['valid', 'invalidProfile']).toContain(getProfileOutcome({ [name]: value }));
      }),
      SEEDED,
    );
  });
});
