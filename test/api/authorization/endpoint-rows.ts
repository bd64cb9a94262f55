import type { EndpointName } from '@riffcue/contracts';

import { type Actors, OWNER_SEARCH_TEXT } from './actors';
import {
  allowEveryone,
  allowOwner,
  allowSignedIn,
  allowUnblocked,
  type AuthorizationRow,
} from './row';
import type { RequestInput } from '../../../dev/api-client';
import { insertLiveSession } from '../../support/insert-live-session';
import { insertTestPost } from '../../support/insert-test-post';
import { waitForResetCode } from '../../support/reset-code';
import { buildAvatarInput } from '../../support/test-avatar';
import { joinTestSession } from '../../support/test-live';
import { buildPostInput, uploadTestFile } from '../../support/test-posts';
import { createTestEmail } from '../../support/test-users';

const getOwnerInput = ({ owner }: Actors) => ({ params: { id: owner.id } });
const getPostInput = ({ post }: Actors) => ({ params: post });
const getSearchInput = () => ({ query: { q: OWNER_SEARCH_TEXT } });

async function prepareLiveSession({ server, owner, follower }: Actors) {
  const id = await insertLiveSession(server, owner);
  await joinTestSession(server, follower, id);
  return { params: { id, userId: follower.id } };
}

async function prepareFailedPost({ server, owner }: Actors) {
  const params = await insertTestPost(server, owner, { status: 'failed' });
  const { uploadId } = await uploadTestFile(owner, Buffer.alloc(10));
  await server.queryRows('UPDATE posts SET upload_id = $2 WHERE id = $1', [params.id, uploadId]);
  return { params };
}

function getAnalysisInput({ post }: Actors) {
  const source = { postId: post.id };
  return {
    body: { kind: 'chords', source, instrument: 'guitar', tuning: 'Standard', capoFret: 0 },
  } as const;
}

async function prepareAnalysis(actors: Actors) {
  const { analysis } = await actors.owner.api.createAnalysis(getAnalysisInput(actors));
  return { params: { id: analysis.id } };
}

export const ENDPOINT_ROWS: Record<EndpointName, AuthorizationRow<RequestInput>> = {
  // The first caller takes the e-mail, the reset code or the handle.
  signUp: {
    expected: [201, 409, 409, 409],
    prepare: ({ owner }) => ({ body: { email: createTestEmail(), password: owner.password } }),
  },
  confirmPasswordReset: {
    expected: [200, 422, 422, 422],
    changesActors: true,
    async prepare({ server, follower: { email, password } }) {
      await server.guest.requestPasswordReset({ body: { email } });
      return { body: { email, password, code: await waitForResetCode(server, email) } };
    },
  },
  updateProfile: {
    expected: [401, 409, 409, 200],
    changesActors: true,
    prepare: ({ owner: { handle } }) => ({
      body: {
        handle,
        displayName: 'Name',
        instruments: ['bass'],
        skillLevel: 'pro',
        gear: [{ type: 'amp', name: 'Amp' }],
      },
    }),
  },

  signIn: {
    expected: allowEveryone(),
    prepare: ({ follower: { email, password } }) => ({ body: { email, password } }),
  },
  signInWithGoogle: {
    expected: allowEveryone(),
    prepare: async ({ server }) => ({
      body: { idToken: await server.googleIssuer.issueIdToken(createTestEmail()) },
    }),
  },
  requestPasswordReset: {
    expected: allowEveryone(204),
    prepare: ({ owner: { email } }) => ({ body: { email } }),
  },
  signOut: { expected: allowSignedIn(204), changesActors: true },
  deleteAccount: { expected: allowSignedIn(204), changesActors: true },
  changePassword: {
    expected: allowSignedIn(204),
    changesActors: true,
    prepare: ({ owner }) => ({
      body: { currentPassword: owner.password, newPassword: 'password' },
    }),
  },

  getCurrentUser: { expected: allowSignedIn() },
  updateAvatar: {
    expected: allowSignedIn(),
    prepare: async () => ({ body: await buildAvatarInput() }),
  },
  deleteAvatar: { expected: allowSignedIn() },
  checkHandle: { expected: allowSignedIn(), prepare: () => ({ query: { handle: 'riff_cat' } }) },
  getUser: { expected: allowUnblocked(), prepare: getOwnerInput },
  suggestGearNames: { expected: allowSignedIn(), prepare: getSearchInput },

  followUser: { expected: [401, 204, 404, 422], prepare: getOwnerInput },
  unfollowUser: { expected: allowSignedIn(204), prepare: getOwnerInput },
  removeFollower: { expected: allowSignedIn(204), prepare: getOwnerInput },
  listFollowers: { expected: allowUnblocked(), prepare: getOwnerInput },
  listFollowing: { expected: allowUnblocked(), prepare: getOwnerInput },
  listSuggestedUsers: { expected: allowSignedIn() },

  createUpload: {
    expected: allowSignedIn(201),
    changesActors: true,
    prepare: () => ({ body: { fileSizeBytes: 10 } }),
  },
  deleteUpload: {
    expected: allowOwner(204, 404),
    prepare: async ({ owner }) => ({
      params: { id: (await uploadTestFile(owner, Buffer.alloc(10))).uploadId },
    }),
  },
  createPost: {
    expected: allowOwner(201, 404),
    changesActors: true,
    async prepare({ owner }) {
      const { uploadId } = await owner.api.createUpload({ body: { fileSizeBytes: 10 } });
      return { body: buildPostInput({ uploadId, fileSizeBytes: 10 }) };
    },
  },
  getPost: { expected: allowUnblocked(), prepare: getPostInput },
  updatePost: {
    expected: allowOwner(200, 403),
    prepare: async ({ server, owner }) => ({
      params: await insertTestPost(server, owner),
      body: {
        chordMarks: [{ atMs: 0, chord: 'Am' }],
        tabText: ['e', 'B', 'G', 'D', 'A', 'E'].map((name) => `${name}|--0--2--|`).join('\n'),
        tabSyncPoints: [{ atMs: 0, eventIndex: 0 }],
        gearIds: [owner.gear[0].id],
      },
    }),
  },
  deletePost: { expected: allowOwner(200, 403), prepare: getPostInput, changesActors: true },
  retryPost: { expected: allowOwner(200, 404), prepare: prepareFailedPost },

  listFollowingFeed: { expected: allowSignedIn() },
  listDiscoverFeed: { expected: allowSignedIn() },
  listUserPosts: { expected: allowUnblocked(), prepare: getOwnerInput },
  listGearPosts: {
    expected: allowUnblocked(),
    prepare: ({ owner }) => ({ params: { id: owner.gear[0].id } }),
  },
  explorePosts: { expected: allowSignedIn(), prepare: getSearchInput },
  searchUsers: { expected: allowSignedIn(), prepare: getSearchInput },

  likePost: { expected: allowUnblocked(204), prepare: getPostInput },
  unlikePost: { expected: allowUnblocked(204), prepare: getPostInput },
  savePost: { expected: allowUnblocked(204), prepare: getPostInput },
  unsavePost: { expected: allowUnblocked(204), prepare: getPostInput },
  listSavedPosts: { expected: allowSignedIn() },
  listComments: { expected: allowUnblocked(), prepare: getPostInput },
  createComment: {
    expected: allowUnblocked(201),
    prepare: ({ post }) => ({ params: post, body: { text: 'Nice' } }),
  },
  deleteComment: {
    expected: allowOwner(204, 403),
    async prepare({ owner, post }) {
      const { comment } = await owner.api.createComment({ params: post, body: { text: 'Mine' } });
      return { params: { id: comment.id } };
    },
  },

  listNotifications: { expected: allowSignedIn() },
  getUnreadCount: { expected: allowSignedIn() },
  markNotificationsRead: {
    expected: allowOwner(200, 404),
    prepare: async ({ owner }) => ({
      body: { throughId: (await owner.api.listNotifications()).items[0].id },
    }),
  },
  getNotificationSettings: { expected: allowSignedIn() },
  updateNotificationSettings: {
    expected: allowSignedIn(),
    prepare: () => ({ body: { live: true } }),
  },

  blockUser: { expected: [401, 204, 204, 422], prepare: getOwnerInput, changesActors: true },
  unblockUser: { expected: allowSignedIn(204), prepare: getOwnerInput },
  listBlockedUsers: { expected: allowSignedIn() },
  createReport: {
    expected: [401, 204, 204, 422],
    prepare: ({ post }) => ({ body: { targetType: 'post', targetId: post.id, reason: 'spam' } }),
  },

  createAnalysis: { expected: allowOwner(202, 403), prepare: getAnalysisInput },
  getAnalysis: { expected: allowOwner(200, 404), prepare: prepareAnalysis },
  deleteAnalysis: { expected: allowOwner(204, 404), prepare: prepareAnalysis },

  listLiveSessions: { expected: allowSignedIn(), prepare: prepareLiveSession },
  getLiveSummary: { expected: allowOwner(200, 403), prepare: prepareLiveSession },
  listLiveViewers: { expected: allowOwner(200, 403), prepare: prepareLiveSession },
  removeLiveViewer: { expected: allowOwner(204, 403), prepare: prepareLiveSession },
};
