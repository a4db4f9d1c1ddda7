import { expect, it } from 'vitest';
import { rebaseTypedText } from './merge-text';

it.each([
  ['takes the stored text when nothing was typed', 'A.', 'A. ', 'B.', 'B.'],
  ['keeps what both sides appended', 'A.', 'A. B.', 'A. C.', 'A. B.\nC.'],
  ['keeps two first notes', '', 'B.', 'C.', 'B.\nC.'],
  ['appends only the changed lines', 'A.\nB.', 'A.\nB. D.', 'A.\nC.', 'A.\nB. D.\nC.'],
  [
    'does not split a word that the other side completed',
    'Rob',
    'Robin',
    'Robots',
    'Robin\nRobots',
  ],
  ['keeps typed text when the stored text was cleared', 'A.', 'A. B.', '', 'A. B.'],
  ['does not repeat an identical edit', 'A.', 'A. B.', 'A. B.', 'A. B.'],
])('%s', (_title, baseText, typedText, storedText, expected) => {
  expect(rebaseTypedText({ baseText, typedText, storedText }, '\n')).toBe(expected);
});
