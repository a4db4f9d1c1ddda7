import { describe, expect, it } from 'vitest';
import { getYearlySavingsPercent } from './plans';

describe('getYearlySavingsPercent', () => {
  it.each([
    [39.99, 4.99, 33],
    [1_000, 500, 83],
    [40, 10, 66],
    [70, 5, 0],
  ])('for %d a year and %d a month is %i', (yearlyPrice, monthlyPrice, expected) => {
    const plans = [
      { id: 'yearly', price: yearlyPrice },
      { id: 'monthly', price: monthlyPrice },
    ];
    expect(getYearlySavingsPercent(plans)).toBe(expected);
  });

  it('is 0 without a monthly plan', () => {
    expect(getYearlySavingsPercent([{ id: 'yearly', price: 39.99 }])).toBe(0);
  });
});
