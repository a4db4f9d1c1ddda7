import type { QrPayload } from '@wellmet/core';

export type ExchangeParams = {
  ScanConfirm: { peerUserId: string };
  ScannedExchange: { payload: Extract<QrPayload, { type: 'exchange' }> };
};
