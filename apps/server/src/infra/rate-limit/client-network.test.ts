import { expect, it } from 'vitest';

import { getClientNetwork } from './client-network';

it.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
])('%s and %s share a rate limit: %s', (firstAddress, secondAddress, expected) => {
  expect(getClientNetwork(firstAddress) === getClientNetwork(secondAddress)).toBe(expected);
});
