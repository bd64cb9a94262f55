import { expect, it } from 'vitest';

import { listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });

it('ranks a shared instrument first, then the nearest level, and omits followees', async () => {
  const profiles = [
    ['drums', 'beginner'],
    ['drums', 'intermediate'],
    ['drums', 'pro'],
    ['piano', 'beginner'],
    ['drums', 'beginner'],
  ];
  const authors = await Promise.all(
    profiles.map(([instrument, skillLevel]) =>
      createTestUser(server, { instruments: [instrument], skillLevel }),
    ),
  );
  for (const author of authors) await insertTestPost(server, author);
  const viewer = await createTestUser(server, {
    instruments: ['bass', 'drums'],
    skillLevel: 'beginner',
  });
  await viewer.api.followUser({ params: { id: authors[4].id } });
  await authors[0].api.followUser({ params: { id: authors[3].id } });

  expect(listIds((await viewer.api.listSuggestedUsers()).items)).toEqual(
    listIds(authors.slice(0, 4)),
  );
});
