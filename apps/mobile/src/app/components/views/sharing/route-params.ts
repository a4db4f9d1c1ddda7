import type { ContactPayload } from '@wellmet/core';
import type { QrMode } from '../../../../client/sharing/sharing-preferences';

export type SharingParams = {
  /** `mode` overrides the remembered choice without replacing it. */
  MyQr: { mode?: QrMode } | undefined;
  MetPerson: undefined;
  Scanner: undefined;
  /** With `isFromLink`, the two people may not be together, so no meetup is logged. */
  ScannedContact: { payload: ContactPayload; isFromLink?: boolean };
};
