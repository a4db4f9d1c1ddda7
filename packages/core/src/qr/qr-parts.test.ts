import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countUtf8Bytes } from '../common';
import type { RecommendationPayload } from '../recommendations/recommendation-payload';
import { parseQrPayload } from './parse-qr-payload';
import { createQrPartAssembler } from './qr-parts';
import { encodeWellmetQr } from './wellmet-qr';

const KANJI = { min: 0x4e00, max: 0x9faf };
const EMOJI = { min: 0x1f300, max: 0x1f64f };
const FOUR_BYTE_LETTERS = { min: 0x20000, max: 0x2a6d6 };

/** Random code points compress worse than any real text. */
function createRandomText(range: typeof KANJI, length: number, seed = 1): string {
  const codePoints = fc.sample(fc.integer(range), { numRuns: length, seed, unbiased: true });
  return String.fromCodePoint(...codePoints);
}

function createPayload(reason: string): RecommendationPayload {
  return {
    type: 'recommendation',
    fromUserId: 'ada',
    fromName: 'Ada Okafor',
    toUserId: 'ben',
    subjectCard: { displayName: '山田 花子', themeId: 'lagoon', links: [], socials: [] },
    reason,
  };
}

/** The scanner's result after each of `codes`. */
function scanCodes(codes: string[]) {
  const assembler = createQrPartAssembler();
  return codes
    .map(parseQrPayload)
    .map((payload) => (payload.type === 'part' ? assembler.addPart(payload) : payload));
}

function assertInAnyOrder(codes: string[], assertResults: (results: unknown[]) => void) {
  const orders = fc.shuffledSubarray(codes, { minLength: codes.length });
  fc.assert(
    fc.property(orders, (orderedCodes) => {
      assertResults(scanCodes(orderedCodes).filter(({ type }) => type !== 'progress'));
    }),
    { seed: 1 },
  );
}

describe.each([
  ['Japanese', KANJI],
  ['emoji', EMOJI],
])('a reason of 500 %s characters', (_script, range) => {
  const payload = createPayload(createRandomText(range, 500));
  const codes = encodeWellmetQr(payload);

  it('arrives whole in any order', () => {
    assertInAnyOrder(codes, (results) => expect(results).toEqual([payload]));
  });

  it('arrives whole when parts repeat', () => {
    assertInAnyOrder([...codes, ...codes], (results) => expect(results[0]).toEqual(payload));
  });

  it('arrives whole when mixed with another code that has as many parts', () => {
    const otherPayload = createPayload(createRandomText(range, 500, 2));
    const otherCodes = encodeWellmetQr(otherPayload);
    expect(otherCodes).toHaveLength(codes.length);
    assertInAnyOrder([...codes, ...otherCodes], (results) =>
      expect(new Set(results)).toEqual(new Set([payload, otherPayload])),
    );
  });
});

describe('a code of several parts', () => {
  const payload = createPayload(createRandomText(KANJI, 120));
  const [firstCode, secondCode, thirdCode] = encodeWellmetQr(payload);
  const misreadCode = `${secondCode.slice(0, -4)}AAAA`;

  it('counts a repeated part once', () => {
    expect(scanCodes([firstCode, thirdCode, firstCode]).at(-1)).toEqual({
      type: 'progress',
      receivedCount: 2,
      partCount: 3,
    });
  });

  it('is damaged when one part is misread', () => {
    expect(scanCodes([firstCode, misreadCode, thirdCode]).at(-1)).toEqual({ type: 'damaged' });
  });

  it('arrives once the misread part is scanned again', () => {
    expect(scanCodes([firstCode, misreadCode, thirdCode, secondCode]).at(-1)).toEqual(payload);
  });

  it('is damaged when it inflates past 64 KB', () => {
    const paddedPayload = { ...payload, padding: 'a'.repeat(70_000) };
    expect(scanCodes(encodeWellmetQr(paddedPayload)).at(-1)).toEqual({ type: 'damaged' });
  });
});

it.each([
  ['Japanese', KANJI],
  ['emoji', EMOJI],
])('keeps every code within 425 bytes for each length of a reason in %s', (_script, range) => {
  const characters = Array.from(createRandomText(range, 500));
  const codes = characters.flatMap((_, index) =>
    encodeWellmetQr(createPayload(characters.slice(0, index + 1).join(''))),
  );
  expect(Math.max(...codes.map(countUtf8Bytes))).toBeLessThanOrEqual(425);
});

it('carries a recommendation with every text at its limit', () => {
  const createText = (length: number, seed: number) =>
    createRandomText(FOUR_BYTE_LETTERS, length, seed);
  const payload: RecommendationPayload = {
    ...createPayload(createText(500, 1)),
    fromName: createText(50, 2),
    subjectCard: {
      displayName: createText(50, 3),
      headline: createText(100, 4),
      company: createText(100, 5),
      themeId: 'lagoon',
      links: Array.from({ length: 10 }, (_, index) => ({
        label: createText(50, 10 + index),
        url: `https://${createRandomText(KANJI, 292, 20 + index)}`,
      })),
      socials: Array.from({ length: 10 }, (_, index) => ({
        network: 'linkedin',
        handle: createText(100, 30 + index),
      })),
    },
  };
  expect(scanCodes(encodeWellmetQr(payload)).at(-1)).toEqual(payload);
});
