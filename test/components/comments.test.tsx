import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { CommentsSheet } from '@/features/comments';

import { buildPage, buildPost, buildUser } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const post = buildPost();

function buildComment(text: string) {
  const author = buildUser();
  return {
    id: randomUUID(),
    postId: post.id,
    authorId: author.id,
    author,
    text,
    deleted: false,
    createdAt: post.createdAt,
  };
}

async function renderSheet(texts: string[]) {
  const onSeek = jest.fn();
  mockEndpoint('listComments', () => buildPage(texts.map(buildComment)));
  await renderScreen(() => (
    <CommentsSheet post={post} isOpen onClose={jest.fn()} onSeek={onSeek} />
  ));
  return { onSeek };
}

it('a comment shows its author’s level, and its time seeks the video', async () => {
  const { onSeek } = await renderSheet(['the bend at 0:12!']);
  await userEvent.press(await screen.findByRole('link', { name: '0:12' }));
  expect(onSeek).toHaveBeenCalledWith(12_000);
  expect(screen.getByText('Advanced')).toBeOnTheScreen();
});

it('a retry reuses the idempotency key, and the next comment has a new one', async () => {
  const createComment = mockEndpoint('createComment', ({ body }) => ({
    comment: buildComment(body.text),
  }));
  createComment.mockRejectedValueOnce(new ApiError('timeout', 'timeout'));
  await renderSheet([]);

  await userEvent.paste(await screen.findByLabelText('Add a comment'), 'Lovely');
  await pressButton('Post comment');
  expect(await screen.findByRole('alert')).toHaveTextContent('That took too long. Try again.');
  await pressButton('Post comment');
  await screen.findByText('Lovely');
  await userEvent.paste(screen.getByLabelText('Add a comment'), 'Lovely');
  await pressButton('Post comment');
  await screen.findByDisplayValue('');

  const [firstKey, retryKey, nextKey] = createComment.mock.calls.map(
    ([request]) => request.idempotencyKey,
  );
  expect(createComment).toHaveBeenCalledTimes(3);
  expect(retryKey).toBe(firstKey);
  expect(nextKey).not.toBe(firstKey);
});

it('loads new comments when the list is pulled down', async () => {
  await renderSheet(['First']);
  const comment = await screen.findByText('First');

  mockEndpoint('listComments', () => buildPage(['Second', 'First'].map(buildComment)));
  await fireEventAsync(comment, 'refresh');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
