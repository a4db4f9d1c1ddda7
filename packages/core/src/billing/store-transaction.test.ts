import { describe, expect, it } from 'vitest';
import { deriveEntitlement } from './store-transaction';

const NOW_MS = Date.parse('2027-03-10T00:00:00Z');
const MONTHLY = { productId: 'app.wellmet.pro.monthly', expiresDate: Date.parse('2027-04-01') };
const YEARLY = { productId: 'app.wellmet.pro.yearly', expiresDate: Date.parse('2028-03-01') };
const REFUNDED_YEARLY = { ...YEARLY, revocationDate: Date.parse('2027-03-05') };

describe('deriveEntitlement', () => {
  it('uses the subscription that lasts longest', () => {
    expect(deriveEntitlement([MONTHLY, YEARLY], NOW_MS).plan).toBe('yearly');
  });

  it('ends a refunded subscription on the day of the refund', () => {
    expect(deriveEntitlement([REFUNDED_YEARLY], NOW_MS)).toEqual({
      pro: false,
      plan: 'yearly',
      expiresAt: '2027-03-05T00:00:00.000Z',
    });
  });

  it('keeps one subscription when another is refunded', () => {
    expect(deriveEntitlement([REFUNDED_YEARLY, MONTHLY], NOW_MS)).toMatchObject({
      pro: true,
      plan: 'monthly',
    });
  });
});
