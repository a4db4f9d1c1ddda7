import { describe, expect, it } from 'vitest';
import { assignPeerGridCells, matchesPeerName, smoothSignal } from './peer-grid';

describe('assignPeerGridCells', () => {
  it('keeps the cells when the order of users changes', () => {
    expect(assignPeerGridCells(['ada', 'ben'], ['ben', 'ada'])).toEqual(['ada', 'ben']);
  });

  it('leaves a gap where a user has left', () => {
    expect(assignPeerGridCells(['ada', 'ben'], ['ben'])).toEqual([null, 'ben']);
  });

  it('fills gaps before it appends', () => {
    expect(assignPeerGridCells([null, 'ben'], ['cleo', 'dev', 'ben'])).toEqual([
      'cleo',
      'ben',
      'dev',
    ]);
  });

  it('compacts a grid that is mostly gaps', () => {
    const previousCells = [...Array(6).fill(null), 'ada', 'ben'];
    expect(assignPeerGridCells(previousCells, ['ben', 'ada'])).toEqual(['ben', 'ada']);
  });

  it('drops trailing gaps', () => {
    expect(assignPeerGridCells(['ada', null, 'ben'], ['ada'])).toEqual(['ada']);
  });
});

describe('smoothSignal', () => {
  it('averages the first samples equally', () => {
    expect([-60, -70, -80].reduce(smoothSignal, undefined).rssi).toBe(-70);
  });

  it('moves a settled signal a tenth of the way to a new sample', () => {
    expect(smoothSignal({ rssi: -80, sampleCount: 500 }, -60).rssi).toBe(-78);
  });
});

describe('matchesPeerName', () => {
  it.each([
    ['Zoë Tarn', 'zoe', true],
    ['Zoë Tarn', ' tarn  ZO', true],
    ['山田 花子', '花', true],
    ['Łukasz Sørensen', 'lukasz sorensen', true],
    // The iOS keyboard types a curly apostrophe, and Android's a straight one.
    ["Sean O'Neil", 'o’neil', true],
    ['Zoë Tarn', 'zoe x', false],
  ])('compares %s with the query "%s"', (displayName, query, expected) => {
    expect(matchesPeerName(displayName, query)).toBe(expected);
  });
});
