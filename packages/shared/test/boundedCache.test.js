// The cache behind the zones' day plans and the holiday calendar.
import { expect, test } from 'vitest';
import { boundedCache } from '../src/helpers/boundedCache';

test('computes a value once, until newer ones push it out', () => {
  const cached = boundedCache(2);
  const computed = [];
  for (const key of ['a', 'b', 'a', 'c', 'b', 'a'])
    cached(key, () => computed.push(key));
  expect(computed).toEqual(['a', 'b', 'c', 'a']);
});
