import { describe, expect, it } from 'vitest';
import { applyStoreTransaction } from './store-subscription';

const PURCHASE = { appAccountToken: 'ada', purchaseDate: 100, signedDate: 100 };
const RENEWAL = { ...PURCHASE, purchaseDate: 200, signedDate: 200 };

describe('the latest transaction', () => {
  const selectLatest = (stored, received) =>
    applyStoreTransaction({ latestTransaction: stored, ownerToken: 'ada' }, received, 'ada')
      .latestTransaction;
  const refund = { ...PURCHASE, revocationDate: 150, signedDate: 150 };

  it('is replaced by a renewal', () => {
    expect(selectLatest(PURCHASE, RENEWAL)).toBe(RENEWAL);
  });

  it('is replaced by its refund', () => {
    expect(selectLatest(PURCHASE, refund)).toBe(refund);
  });

  it('is not replaced by a copy from before its refund', () => {
    expect(selectLatest(refund, PURCHASE)).toBe(refund);
  });

  it('is not replaced by an earlier period that was signed later', () => {
    expect(selectLatest(RENEWAL, { ...PURCHASE, signedDate: 300 })).toBe(RENEWAL);
  });
});

describe('the owner', () => {
  const selectOwner = (stored, received, senderToken) =>
    applyStoreTransaction(stored, received, senderToken).ownerToken;
  const purchaseOutsideApp = { ...RENEWAL, appAccountToken: undefined };

  it('is the buyer, even if another account sends the purchase first', () => {
    expect(selectOwner(undefined, PURCHASE, 'ben')).toBe('ada');
  });

  it('is the first sender of a purchase without a token', () => {
    expect(selectOwner(undefined, purchaseOutsideApp, 'ben')).toBe('ben');
  });

  it('does not change for a later purchase without a token', () => {
    const stored = { latestTransaction: PURCHASE, ownerToken: 'ada' };
    expect(selectOwner(stored, purchaseOutsideApp, 'ben')).toBe('ada');
  });

  it('becomes the account that resubscribes', () => {
    const stored = { latestTransaction: PURCHASE, ownerToken: 'ada' };
    expect(selectOwner(stored, { ...RENEWAL, appAccountToken: 'ben' }, 'ben')).toBe('ben');
  });

  it('does not revert to a previous buyer who sends an old purchase', () => {
    const stored = { latestTransaction: { ...RENEWAL, appAccountToken: 'ben' }, ownerToken: 'ben' };
    expect(selectOwner(stored, PURCHASE, 'ada')).toBe('ben');
  });

  it('becomes the sender after the buyer’s account was deleted', () => {
    const stored = { latestTransaction: PURCHASE, ownerToken: null };
    expect(selectOwner(stored, PURCHASE, 'ben')).toBe('ben');
  });

  it('does not revert to a deleted buyer at the next renewal', () => {
    const stored = { latestTransaction: PURCHASE, ownerToken: 'ben' };
    expect(selectOwner(stored, RENEWAL, 'ben')).toBe('ben');
  });
});
