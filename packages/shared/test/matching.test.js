// Matching typed text and pasted dockets to the user's own places.
import { expect, test } from 'vitest';
import { isBeingTyped, isOnDocket } from '../src';

const at = (name, detail, kind = 'address') => ({ kind, name, detail });
const PITT = at('320 Pitt Street', 'Sydney 2000');
const RANGE = at('264-278 George Street', 'Sydney 2000');
const HILTON = at(
  'Hilton Sydney',
  'Hotel, 488 George Street, Sydney 2000',
  'landmark'
);
const WORK = at('Work', '1 Bligh Street, Sydney 2000');

test.each([
  ['', PITT, true],
  ['32', PITT, true],
  ['320 pitt st', PITT, true],
  ['32 Pitt St', PITT, false],
  ['Pitt St 32', PITT, false],
  ['20 Pitt St', PITT, false],
  ['wor', WORK, true],
])('typing "%s"', (text, place, expected) => {
  expect(isBeingTyped(place, text)).toBe(expected);
});

test.each([
  ['Acme, L5/320 PITT ST SYDNEY NSW 2000, call first', PITT, true],
  ['Suite 320, 32 Pitt St', PITT, false],
  ['1320 Pitt St', PITT, false],
  ['320 Pitt Lane', PITT, false],
  ['270 George St, 3 ctns', RANGE, true],
  ['271 George St', RANGE, false],
  ['The Hilton, attn concierge', HILTON, true],
  ['488 George St', HILTON, true],
  ['Hilton Lawyers, 5 King St', HILTON, false],
  ['Level 2, 1 Bligh St', WORK, true],
  ['Work Health Pty Ltd', WORK, false],
  ['500 George St', at('George Street', 'Sydney 2000', 'street'), false],
])('the docket "%s"', (docket, place, expected) => {
  expect(isOnDocket(place, docket)).toBe(expected);
});
