import { expect, test } from 'vitest';
import { escapeCellText } from './escapeCellText';

test.each([
  ['<a> & b', '&lt;a&gt; &amp; b'],
  ['a\u0000b\u001F', 'a_x0000_b_x001F_'],
  ['a\r\n\tb', 'a_x000D_\n\tb'],
  ['\uFFFF', '_xFFFF_'],
  ['\uD83D', '_xD83D_'],
  ['_x0041_', '_x005F_x0041_'],
  ['Zoë 山田 😀', 'Zoë 山田 😀'],
])('%j is encoded as %j', (text, expected) => {
  expect(escapeCellText(text)).toBe(expected);
});
