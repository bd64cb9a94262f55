import { expect, it } from 'vitest';

import { readDevOptions } from './dev-options';

it('defaults to loopback and port 8081', async () => {
  expect(await readDevOptions([], {})).toEqual({
    isLan: false,
    host: '127.0.0.1',
    metroPort: 8081,
  });
});

it('names an unknown argument and an invalid METRO_PORT', async () => {
  await expect(readDevOptions(['--wan'], {})).rejects.toThrow('Usage: npm run dev');
  await expect(readDevOptions([], { METRO_PORT: '80a' })).rejects.toThrow('METRO_PORT must be');
});
