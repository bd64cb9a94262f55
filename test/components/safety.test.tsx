import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { ApiError, getQueryKey, queryClient, usePagedQuery } from '@/api';
import { Button, Text } from '@/components/ui';
import { BlockedUsersScreen, SafetyActionSheet } from '@/features/safety';

import { buildOwnProfile, buildPage, buildPost, buildUser } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const post = buildPost({ caption: 'Buy followers' });
const otherPost = buildPost({ caption: 'Slow blues' });
const TIMEOUT_ERROR = new ApiError('timeout', 'The request timed out');

/** Renders the captions of Discover and the open menu of post. Returns onBlocked. */
async function renderMenu(user = buildOwnProfile()) {
  const onBlocked = jest.fn();
  function MenuScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        {usePagedQuery('listDiscoverFeed').items.map(({ id, caption }) => (
          <Text key={id}>{caption}</Text>
        ))}
        <Button label="Open menu" onPress={() => setIsOpen(true)} />
        <SafetyActionSheet
          title="Options"
          target={{ type: 'post', id: post.id, owner: post.author }}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          onBlocked={onBlocked}
        />
      </>
    );
  }
  mockEndpoint('listDiscoverFeed', () => buildPage([post, otherPost]));
  await renderScreen(MenuScreen, { user });
  await screen.findByText(post.caption, { includeHiddenElements: true });
  return onBlocked;
}

describe('SafetyActionSheet', () => {
  it('offers neither action to the owner', async () => {
    await renderMenu(buildOwnProfile({ id: post.authorId }));
    expect(screen.getByText('Options')).toBeOnTheScreen();
    expect(screen.queryByText(/Report|Block/)).toBeNull();
  });

  it('keeps a report through a failure and a closed sheet, then sends it', async () => {
    const createReport = mockEndpoint('createReport').mockRejectedValueOnce(TIMEOUT_ERROR);
    await renderMenu();
    await pressButton('Report post');
    await pressButton('Something else');
    await userEvent.paste(screen.getByLabelText('Details (optional)'), 'An advert');
    await pressButton('Send report');
    expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);

    await pressButton('Close');
    await pressButton('Open menu');
    await pressButton('Report post');
    await pressButton('Change reason');
    await pressButton('Spam or scam');
    await pressButton('Send report');

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
    expect(createReport.mock.lastCall[0].body).toEqual({
      targetType: 'post',
      targetId: post.id,
      reason: 'spam',
      details: 'An advert',
    });
  });

  it('refuses details past the limit without losing them', async () => {
    const createReport = mockEndpoint('createReport');
    const details = 'a'.repeat(501);
    await renderMenu();
    await pressButton('Report post');
    await pressButton('Spam or scam');
    await userEvent.paste(screen.getByLabelText('Details (optional)'), details);
    await pressButton('Send report');
    expect(await screen.findByRole('alert')).toHaveTextContent(/500/);
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(details);
    expect(createReport).not.toHaveBeenCalled();
  });

  it('removes a blocked user from the cache, and discards a response that predates the block', async () => {
    const blockUser = mockEndpoint('blockUser');
    const onBlocked = await renderMenu();
    const responders = [];
    mockEndpoint('listDiscoverFeed', () => new Promise((resolve) => responders.push(resolve)));
    const queryKey = getQueryKey('listDiscoverFeed');
    void queryClient.refetchQueries({ queryKey });

    await pressButton('Block @low_end');
    await pressButton('Block');
    await screen.findByText('Blocked @low_end');
    responders[0](buildPage([post, otherPost]));

    await screen.findByText(otherPost.caption);
    expect(screen.queryByText(post.caption)).toBeNull();
    expect(queryClient.getQueryData(queryKey).pages[0].items).toEqual([otherPost]);
    expect(responders).toHaveLength(2);
    expect(blockUser.mock.lastCall[0].params).toEqual({ id: post.authorId });
    expect(onBlocked).toHaveBeenCalledTimes(1);
  });

  it('changes nothing when the block fails', async () => {
    mockEndpoint('blockUser').mockRejectedValue(TIMEOUT_ERROR);
    const onBlocked = await renderMenu();
    await pressButton('Block @low_end');
    await pressButton('Block');
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(await screen.findByText(post.caption)).toBeOnTheScreen();
    expect(onBlocked).not.toHaveBeenCalled();
  });
});

it('BlockedUsersScreen unblocks a user after confirmation', async () => {
  const blockedUsers = [buildUser()];
  const [{ id }] = blockedUsers;
  mockEndpoint('listBlockedUsers', () => buildPage([...blockedUsers]));
  const unblockUser = mockEndpoint('unblockUser', () => void blockedUsers.pop());
  await renderScreen(BlockedUsersScreen);
  await pressButton('Unblock @low_end');
  await pressButton('Unblock');
  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  expect(unblockUser.mock.lastCall[0].params).toEqual({ id });
});
