import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import isUtf8 from 'isutf8';
import {
  createRefusal,
  MAX_CONTACT_FILE_BYTES,
  type ContactFileResult,
} from './contact-file-result';
import { findCsvHeader } from './csv/csv-header';
import { parseCsvIncrementally } from './csv/parse-csv';
import { runTaskToCompletion, scaleTaskProgress, type IncrementalTask } from './incremental-task';
import { parseVCardsIncrementally } from './vcard/parse-vcards';

/** The format is recognised from this much, so that a large file of another kind fails at once. */
const HEAD_BYTES = 32_768;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const VCARD_BEGIN_PATTERN = /(^\s*|[\r\n])BEGIN: ?VCARD/i;
const DECODE_PROGRESS = 0.05;

/** Reads a vCard or CSV file. Never throws: a refused file gives one error of scope `file`. */
export function parseContactFile(bytes: Uint8Array): ContactFileResult {
  return runTaskToCompletion(parseContactFileIncrementally(bytes));
}

export function* parseContactFileIncrementally(
  bytes: Uint8Array,
): IncrementalTask<ContactFileResult> {
  if (bytes.length > MAX_CONTACT_FILE_BYTES) return createRefusal('tooLarge');
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return createRefusal('archive');

  const headText = decodeText(getHead(bytes));
  if (headText.trim() === '') return createRefusal('empty');
  yield 0;

  // A CSV cell can quote a vCard, and a vCard line can resemble a CSV header: the earlier one wins.
  const vCardIndex = headText.search(VCARD_BEGIN_PATTERN);
  const csvHeader = findCsvHeader(vCardIndex === -1 ? headText : headText.slice(0, vCardIndex));
  if (!csvHeader && vCardIndex === -1) return createRefusal('unknownFormat');
  yield 0;

  const text = decodeText(bytes);
  yield DECODE_PROGRESS;

  const task = csvHeader ? parseCsvIncrementally(text, csvHeader) : parseVCardsIncrementally(text);
  const result = yield* scaleTaskProgress(task, DECODE_PROGRESS, 1);
  return result.contacts.length + result.errors.length === 0 ? createRefusal('empty') : result;
}

/** A byte order mark, which UTF-16 files carry, overrides the named encoding. */
function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** Ends before an ASCII byte, so that no UTF-8 sequence is cut. */
function getHead(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= HEAD_BYTES) return bytes;
  const head = bytes.subarray(0, HEAD_BYTES);
  const endIndex = head.findLastIndex((byte) => byte < 0x80);
  return head.subarray(0, endIndex);
}
