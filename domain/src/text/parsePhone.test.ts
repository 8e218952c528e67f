import { expect, test } from 'vitest';
import { parsePhone } from './parsePhone';

test.each([
  ['(415) 555-0132', '415 555 0132'],
  ['415.555.0132', '415 555 0132'],
  ['(+44) 20\u00A07946–0958', '+44 20 7946 0958'],
  ['07700900123', '07700900123'],
  ['٠٥٠١٢٣٤٥٦٧', '0501234567'],
  ['０９０ー１２３４ー５６７８', '090 1234 5678'],
  ['1234567', '1234567'],
  ['+123456789012345', '+123456789012345'],
])('parsePhone reads %j as %j', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

test.each(['', '123456', '1234567890123456', '415 555 01a2', '44+2079460958', '++4155550132'])(
  'parsePhone rejects %j',
  (text) => {
    expect(parsePhone(text)).toBeUndefined();
  },
);
