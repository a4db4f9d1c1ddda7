import type { ExchangePayload } from '@wellmet/core';
import type { NearbyPeer } from '../../../../client/nearby/advertiser-table';

export type ExchangeParams = {
  ScanConfirm: { peer: NearbyPeer };
  ScannedExchange: { payload: ExchangePayload };
};
