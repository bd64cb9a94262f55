import { expect, it } from 'vitest';

import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });

it('links a guest into the app and shows nothing of the post or user', async () => {
  const author = await createTestUser(server);
  const post = await insertTestPost(server, author, { caption: 'Members only' });

  for (const path of [`posts/${post.id}`, `users/${author.id}`]) {
    const html = await (await fetch(`${server.url}/share/${path}`)).text();
    expect(html).toContain(`href="riffcue://${path}"`);
    expect(html).not.toContain('Members only');
    expect(html).not.toContain(author.handle);
  }
});

it('answers 404 for a malformed id without echoing it', async () => {
  const response = await fetch(`${server.url}/share/posts/${encodeURIComponent('<b>x')}`);
  expect(response.status).toBe(404);
  expect(await response.text()).not.toContain('<b>');
});
