import type { ComponentType } from 'react';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  /** The camera could not start. */
  onError(): void;
}

/** A camera preview that fills its parent. Only one may be mounted at a time. */
export type QrScanner = ComponentType<QrScannerProps>;
