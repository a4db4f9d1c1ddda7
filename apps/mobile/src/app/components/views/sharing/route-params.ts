import type { QrPayload } from '@wellmet/core';
import type { QrMode } from '../../../../client/sharing/sharing-preferences';

export type SharingParams = {
  /** `mode` overrides the remembered choice without replacing it. */
  MyQr: { mode?: QrMode } | undefined;
  Scanner: undefined;
  ScannedContact: { payload: Extract<QrPayload, { type: 'contact' }> };
};
