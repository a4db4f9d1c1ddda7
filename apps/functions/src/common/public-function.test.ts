import { expect, it } from 'vitest';
import { invite } from '../invite/invite';
import { downloadWalletPass } from '../wallet/wallet';

it.each(Object.entries({ invite, downloadWalletPass }))(
  'deploys %s with an instance limit',
  (_name, { __endpoint: endpoint }) => {
    expect(endpoint.maxInstances).toBe(10);
  },
);
