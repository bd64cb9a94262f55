import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { use } from 'react';

import { getSocket } from '@/api';
import { AppLayout } from '@/app/AppLayout';
import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/RootNavigator';
import { createDraft, useDraftStore } from '@/features/drafts';
import { startSession } from '@/features/session';
import { formatClockTime, formatCompactCount } from '@/lib/format';
import { getServices, installServices } from '@/services';

import { buildOwnProfile, buildPage, buildPost } from './support/builders';
import { listPlainCallees } from './support/checked-reanimated';
import { mockEndpoint } from './support/fake-api';
import { createFakeRtcPlatform, mockSignalling } from './support/fake-rtc-platform';
import { createFakeServices } from './support/fake-services';
import { buildLiveSession, startFakeSocketServer } from './support/fake-socket-server';
import { loadNativeStyles } from './support/native-styles';
import { assertValidNativeTree, measureViews } from './support/native-tree';
import { pressButton, pressControl } from './support/user-actions';

jest.mock(
  'react-native-reanimated',
  () => jest.requireActual('./support/checked-reanimated').checkedReanimated,
);

const TAB_TEXT = ['e', 'B', 'G', 'D', 'A', 'E'].map((name) => `${name}|--0--2--3--|`).join('\n');
const TIMELINE = {
  chordMarks: [
    { atMs: 0, chord: 'Am' },
    { atMs: 5000, chord: 'G/B' },
  ],
  tabSyncPoints: [
    { atMs: 0, eventIndex: 0 },
    { atMs: 9000, eventIndex: 2 },
  ],
};
const post = buildPost({ ...TIMELINE, tabText: TAB_TEXT, waveformPeaks: [10, 200, 90] });
const liveSession = buildLiveSession();

/** Every route receives all of these, and reads its own. */
const ROUTE_PARAMS = {
  email: 'riff_cat@example.com',
  postId: post.id,
  userId: post.authorId,
  gearId: post.id,
  name: 'Jazz Bass',
  sessionId: liveSession.id,
};

const SIGNED_OUT_TEXTS = {
  Welcome: 'Create a free account',
  SignUp: 'Create your account',
  SignIn: 'Welcome back',
  ForgotPassword: 'Forgot your password?',
  ResetPassword: 'Check your e-mail',
};
const TAB_TEXTS = {
  Feed: post.caption,
  Explore: 'Am G/B',
  Create: 'Continue your draft',
  Notifications: 'All quiet',
  Profile: 'Am G/B',
};
const SIGNED_IN_TEXTS = {
  Tabs: post.caption,
  Player: post.caption,
  PlayerPreferences: 'Left-handed view',
  Capture: 'Flip',
  Trim: 'Trim',
  Details: 'Details',
  ChordEditor: 'Add chords',
  Publish: 'Ready to post',
  EditPost: 'Chords and tab timing',
  UserProfile: post.author.displayName,
  EditProfile: 'Save profile',
  GearPosts: 'Am G/B',
  LiveSetup: 'Go live',
  LiveViewer: liveSession.title,
  Settings: 'Sign out',
  NotificationSettings: 'New followers',
  ChangePassword: 'Current password',
  BlockedUsers: 'Unblock',
  CommunityRules: 'Community rules',
  Privacy: 'Privacy',
  DeleteAccount: 'Delete my account',
};

let navigation;

function NavigationProbe() {
  navigation = use(NavigationContainerRefContext);
  return null;
}

function renderNavigator() {
  return renderAsync(
    <AppProviders>
      <AppLayout opensInitialLink={false}>
        <RootNavigator />
      </AppLayout>
      <NavigationProbe />
    </AppProviders>,
  );
}

async function renderSignedIn() {
  installServices(createFakeServices({ rtcPlatform: createFakeRtcPlatform() }));
  mockSignalling();
  const { user, setConnected } = startFakeSocketServer(liveSession);
  await startSession({ token: 'test-token', user });

  const video = { id: 'video', fileSizeBytes: 1000, durationMs: 20_000, isRecording: true };
  const draft = createDraft(video, user, null);
  draft.details.tabText = TAB_TEXT;
  draft.sourceTimeline = { ...TIMELINE, syncedTabText: TAB_TEXT };
  useDraftStore.setState({ draft });

  for (const name of ['listFollowingFeed', 'explorePosts', 'listUserPosts', 'listGearPosts']) {
    mockEndpoint(name, () => buildPage([post]));
  }
  mockEndpoint('getPost', () => ({ post }));
  mockEndpoint('getUser', () => ({ user: post.author }));
  mockEndpoint('listBlockedUsers', () => buildPage([post.author]));
  mockEndpoint('listNotifications', () => buildPage([]));
  mockEndpoint('getNotificationSettings', () => ({
    settings: { follow: true, like: true, comment: true, live: true },
  }));
  await renderNavigator();
  await act(async () => setConnected(true));
}

async function assertScreenShows(expectedText: string) {
  await measureViews();
  await waitFor(() => screen.getAllByText(expectedText));
  await measureViews();
  assertValidNativeTree();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
}

function openRoute(name: string) {
  return act(async () => navigation.reset({ routes: [{ name, params: ROUTE_PARAMS }] }));
}

/** Fails for a route of the navigator that expectedTextByRoute does not list. */
async function visitEveryRoute(expectedTextByRoute: Record<string, string>) {
  const { routeNames } = navigation.getRootState();
  expect(new Set(routeNames)).toEqual(new Set(Object.keys(expectedTextByRoute)));
  for (const name of routeNames) {
    await openRoute(name);
    await assertScreenShows(expectedTextByRoute[name]);
  }
}

beforeAll(loadNativeStyles);
beforeEach(() => {
  jest.spyOn(getSocket(), 'connect').mockReturnThis();
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

it('renders every signed-out screen', async () => {
  await renderNavigator();
  await visitEveryRoute(SIGNED_OUT_TEXTS);
});

it('renders the profile setup', async () => {
  await startSession({ token: 'test-token', user: { ...buildOwnProfile(), hasProfile: false } });
  await renderNavigator();
  await visitEveryRoute({ ProfileSetup: 'Set up your profile' });
});

it('renders every tab', async () => {
  await renderSignedIn();
  for (const name of navigation.getRootState().routes[0].state.routeNames) {
    await act(async () => navigation.navigate(name));
    await assertScreenShows(TAB_TEXTS[name]);
  }
});

it('renders every signed-in screen of the stack', async () => {
  await renderSignedIn();
  await visitEveryRoute(SIGNED_IN_TEXTS);
});

it('renders the practice panel and the tab track of the editor', async () => {
  await renderSignedIn();
  await openRoute('Player');
  await pressButton('Chords and tab');
  await assertScreenShows('Left hand');
  // On Android, nested scrolling would move the feed pager even while that is locked.
  expect(screen.getByLabelText('Tab staff')).toHaveProp('nestedScrollEnabled', false);

  await openRoute('ChordEditor');
  await pressControl('radio', 'Tab');
  await assertScreenShows('Time the tab');
});

it.each([
  ['Capture', 0],
  ['LiveSetup', 0],
  ['Settings', 1],
])('on %s, a notification shows %d banners', async (routeName, expectedCount) => {
  await renderSignedIn();
  await openRoute(routeName);
  const notification = {
    id: post.id,
    type: 'follow',
    actor: post.author,
    createdAt: post.createdAt,
  };
  await act(async () => getServices().pushGateway.emitNotification(notification));
  expect(screen.queryAllByText(/started following you/)).toHaveLength(expectedCount);
});

it('detects a worklet that calls a plain function', () => {
  function formatLabel() {
    'worklet';
    return formatClockTime(0) + formatCompactCount(1);
  }
  expect(listPlainCallees(formatLabel, 'formatLabel')).toEqual(['formatCompactCount']);
});
