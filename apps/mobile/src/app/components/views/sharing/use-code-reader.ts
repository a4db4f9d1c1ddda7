import {
  createQrPartAssembler,
  isWebUrl,
  parseQrPayload,
  type QrPartProgress,
  type QrPayload,
} from '@wellmet/core';
import { useEffect, useRef, useState } from 'react';
import type { QR_ROUTES } from '../../../navigation/qr-routes';
import { useServices } from '../../../providers/contexts';

const STATUS_DURATION_MS = 5_000;

type RoutedPayload = Extract<QrPayload, { type: keyof typeof QR_ROUTES }>;
export type ScanStatus =
  | QrPartProgress
  | { type: 'webLink'; url: string }
  | { type: 'unknown' | 'damaged' | 'newerVersion' };

/** Turns the camera's repeated scans into one `onPayload` call, and a status until then. */
export function useCodeReader(onPayload: (payload: RoutedPayload) => void) {
  const { clock } = useServices();
  const [assembler] = useState(createQrPartAssembler);
  const [status, setStatus] = useState<ScanStatus>();
  const isFinishedRef = useRef(false);

  // Each scan sets a new object, so a status lasts while its code is in view. A web link's status
  // has a button, so it stays until the next scan.
  useEffect(() => {
    if (!status || status.type === 'webLink') return;
    return clock.scheduleTimeout(() => setStatus(undefined), STATUS_DURATION_MS);
  }, [clock, status]);

  function acceptPayload(payload: RoutedPayload) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    onPayload(payload);
  }

  function readCode(text: string) {
    const payload = parseQrPayload(text);
    const result = payload.type === 'part' ? assembler.addPart(payload) : payload;
    switch (result.type) {
      case 'unknown':
        return setStatus(isWebUrl(text) ? { type: 'webLink', url: text } : result);
      case 'progress':
      case 'damaged':
      case 'newerVersion':
        return setStatus(result);
      default:
        return acceptPayload(result);
    }
  }

  return { status, readCode, acceptPayload };
}
