import { describe, expect, it } from 'vitest';
import { findDateOrder, parseContactDate } from './contact-date';

const getLocalDate = (...parts: [number, number, number, number, number?]) => ({
  status: 'valid',
  dateTime: new Date(parts[0], parts[1] - 1, parts[2], parts[3], parts[4] ?? 0).toISOString(),
});

describe('parseContactDate', () => {
  it.each([
    '2024-03-25',
    '2024/3/25',
    '20240325',
    '25 Mar 2024',
    '25-MAR-24',
    '25th of March 2024',
    'March 25, 2024',
    'Monday, March 25, 2024',
    '25/03/2024',
    '25.3.2024',
    '3/25/24',
    '2024年3月25日',
    'Montag, 25. März 2024',
    '25. Mrz 24',
    'lundi 25 mars 2024',
    '25 de marzo de 2024',
    'segunda-feira, 25 de março de 2024',
    '25 mrt. 2024',
  ])('reads %s as local noon on that day', (text) => {
    expect(parseContactDate(text)).toEqual(getLocalDate(2024, 3, 25, 12));
  });

  it.each(['2024-03-25 14:30', '3/25/2024 2:30:00 PM', 'March 25, 2024 at 2:30pm'])(
    'reads %s as local time',
    (text) => {
      expect(parseContactDate(text)).toEqual(getLocalDate(2024, 3, 25, 14, 30));
    },
  );

  it.each([
    '2024-03-25T12:30:00.000Z',
    '2024-03-25T14:30:00+02:00',
    '20240325T123000Z',
    'Mon, 25 Mar 2024 12:30:00 GMT',
  ])('applies the zone of %s', (text) => {
    expect(parseContactDate(text)).toMatchObject({ dateTime: '2024-03-25T12:30:00.000Z' });
  });

  it.each(['03/04/2024', '3.4.24', '12-11-2024 10:00'])('reports %s as ambiguous', (text) => {
    expect(parseContactDate(text)).toEqual({ status: 'ambiguous' });
  });

  it('does not read the Spanish weekday "mar" as March', () => {
    expect(parseContactDate('mar, 2 abr 2024')).toEqual(getLocalDate(2024, 4, 2, 12));
  });

  it('reads a date whose day equals its month', () => {
    expect(parseContactDate('04/04/2024')).toEqual(getLocalDate(2024, 4, 4, 12));
  });

  it('uses the column order for an ambiguous date', () => {
    expect(parseContactDate('03/04/2024', 'dayFirst')).toEqual(getLocalDate(2024, 4, 3, 12));
  });

  it.each([
    '2023-02-29',
    '31/31/2024',
    '0/0/00',
    'March 2024',
    'last week',
    '1 Foo 2024',
    '1 jui 2024',
    'before 25 Mar 2024',
    '45376',
  ])('rejects %s', (text) => {
    expect(parseContactDate(text)).toEqual({ status: 'invalid' });
  });
});

describe('findDateOrder', () => {
  it('takes the order that one date proves', () => {
    expect(findDateOrder(['03/04/2024', '', '3/25/2024'])).toBe('monthFirst');
  });

  it('gives no order when dates contradict each other', () => {
    expect(findDateOrder(['25/3/2024', '3/25/2024'])).toBeUndefined();
  });
});
