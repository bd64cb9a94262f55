import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { useState } from 'react';
import { DeviceEventEmitter, Platform, RefreshControl } from 'react-native';

import { ApiError, usePagedQuery } from '@/api';
import { PagedList, Sheet, Text } from '@/components/ui';

import { buildPage, buildPost } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

function CaptionList({ scrollEnabled = true }) {
  const query = usePagedQuery('listSavedPosts');
  return (
    <PagedList
      query={query}
      scrollEnabled={scrollEnabled}
      emptyState={<Text>Empty</Text>}
      renderItem={({ item }) => <Text>{item.caption}</Text>}
    />
  );
}

function ClosableSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Options" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <Text>Content</Text>
    </Sheet>
  );
}

it('a slow list shows a skeleton, times out at 15 s and can be retried', async () => {
  const request = jest.spyOn(axios, 'request');
  let rejectRequest;
  mockEndpoint('listSavedPosts', () => buildPage([])).mockImplementationOnce(
    () => new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  await renderScreen(CaptionList);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));

  await act(async () => rejectRequest(new ApiError('timeout', 'timeout')));
  expect(await screen.findByText('That took too long. Try again.')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

it('an uncached list loads once the server is reachable', async () => {
  mockEndpoint('listSavedPosts', () => buildPage([buildPost({ caption: 'Riff' })]));
  setApiReachable(false);
  await renderScreen(CaptionList);
  expect(await screen.findByText('No network')).toBeOnTheScreen();

  setApiReachable(true);
  await pressButton('Retry');
  expect(await screen.findByText('Riff')).toBeOnTheScreen();
});

it('a list that cannot scroll cannot be pulled to refresh', async () => {
  mockEndpoint('listSavedPosts', () => buildPage([]));
  await renderScreen(() => <CaptionList scrollEnabled={false} />);
  await screen.findByText('Empty');
  expect(screen.UNSAFE_getByType(RefreshControl).props.enabled).toBe(false);
});

it('a sheet closes with the back button on Android, and its Close button on iOS', async () => {
  await renderScreen(ClosableSheet);
  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.getByLabelText('Options')).toHaveProp('accessibilityViewIsModal', true);
  if (Platform.OS === 'ios') await pressButton('Close');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByText('Content')).toBeNull();
});
