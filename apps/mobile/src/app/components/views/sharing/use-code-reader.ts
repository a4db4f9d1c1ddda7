import {
  createQrPartAssembler,
  parseQrPayload,
  type QrPartProgress,
  type QrPayload,
} from '@wellmet/core';
import { useEffect, useRef, useState } from 'react';
import type { QR_ROUTES } from '../../../navigation/qr-routes';
import { useServices } from '../../../providers/contexts';

const STATUS_DURATION_MS = 5_000;

export type RoutedPayload = Extract<QrPayload, { type: keyof typeof QR_ROUTES }>;
export type ScanStatus = QrPartProgress | { type: 'unknown' | 'damaged' | 'newerVersion' };

/** Turns the camera's repeated scans into one `onPayload` call, and a status until then. */
export function useCodeReader(onPayload: (payload: RoutedPayload) => void) {
  const { clock } = useServices();
  const [assembler] = useState(createQrPartAssembler);
  const [status, setStatus] = useState<ScanStatus>();
  const isFinishedRef = useRef(false);

  // Each scan sets a new object, so a status lasts while its code is in view.
  useEffect(
    () => status && clock.scheduleTimeout(() => setStatus(undefined), STATUS_DURATION_MS),
    [clock, status],
  );

  function readCode(text: string) {
    if (isFinishedRef.current) return;
    const payload = parseQrPayload(text);
    const result = payload.type === 'part' ? assembler.addPart(payload) : payload;
    switch (result.type) {
      case 'progress':
      case 'unknown':
      case 'damaged':
      case 'newerVersion':
        return setStatus(result);
      default:
        isFinishedRef.current = true;
        return onPayload(result);
    }
  }

  return { status, readCode };
}
