import { expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient } from '../../dev/api-client';
import { loadDemoDataOnce, TEST_LOGIN } from '../../dev/demo';
import { DEMO_PIECES } from '../../dev/demo/pieces';
import { useTestServer } from '../support/test-server';

const server = useTestServer();

it('finishes an interrupted load without duplicates, and loads only once', async () => {
  const loadDemoData = () => loadDemoDataOnce(server.url, server.context.config.databaseUrl);
  const originalFetch = fetch;
  let uploadCount = 0;
  const fetchSpy = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      options?.method === 'PATCH' && ++uploadCount === 5
        ? Promise.reject(new Error('connection reset'))
        : originalFetch(url, options),
    );
  onTestFinished(() => fetchSpy.mockRestore());
  await expect(loadDemoData()).rejects.toThrow('connection reset');

  await loadDemoData();
  const api = createApiClient(server.url, (await server.guest.signIn({ body: TEST_LOGIN })).token);
  const { items } = await api.listDiscoverFeed();
  expect(items).toHaveLength(DEMO_PIECES.length);
  expect(items[0]).toMatchObject({ author: { handle: 'riff_cat' }, likeCount: 7, commentCount: 3 });
  expect(items.find(({ author }) => author.handle === 'keys.mode')?.commentCount).toBe(2);
  expect(items.filter(({ gearItems }) => gearItems.length === 0)).toEqual([]);

  await api.deletePost({ params: { id: items[0]!.id } });
  await loadDemoData();
  expect((await api.listDiscoverFeed()).items).toHaveLength(DEMO_PIECES.length - 1);
});
