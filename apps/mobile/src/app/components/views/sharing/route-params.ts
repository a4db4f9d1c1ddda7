import type { QrPayload } from '@wellmet/core';

export type SharingParams = {
  MyQr: { mode?: 'exchange' | 'invite' | 'vcard' } | undefined;
  Scanner: undefined;
  ScannedContact: { payload: Extract<QrPayload, { type: 'contact' }> };
};
