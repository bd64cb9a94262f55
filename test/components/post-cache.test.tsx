import { screen } from '@testing-library/react-native';

import { usePagedQuery } from '@/api';
import { PostGrid, usePost } from '@/features/posts';

import { buildPage, buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';

function PostLoader({ postId }) {
  usePost(postId);
  return null;
}

/** Loads the first post again once the list has it, as opening its Player does. */
function SavedGrid() {
  const query = usePagedQuery('listSavedPosts');
  const [post] = query.items;
  return <PostGrid query={query} ListHeaderComponent={post && <PostLoader postId={post.id} />} />;
}

it('a list shows the newer copy of a post that was opened', async () => {
  const post = buildPost();
  mockEndpoint('listSavedPosts', () => buildPage([post]));
  mockEndpoint('getPost', () => ({ post: { ...post, caption: 'Second take', likeCount: 7 } }));

  await renderScreen(SavedGrid);

  expect(await screen.findByLabelText('Second take, by @low_end, 7 likes')).toBeOnTheScreen();
});
