import { parseSharingQr, type SharingPayload } from '../sharing/parse-sharing-qr';
import {
  parseWellmetQr,
  type QrPart,
  type UnreadablePayload,
  type WellmetPayload,
} from './wellmet-qr';

export type QrPayload =
  WellmetPayload | SharingPayload | QrPart | UnreadablePayload | { type: 'unknown' };

/** Classifies the text of a QR code or a link. Never throws. */
export function parseQrPayload(text: string): QrPayload {
  return parseWellmetQr(text) ?? parseSharingQr(text) ?? { type: 'unknown' };
}
