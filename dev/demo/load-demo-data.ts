import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import type { OwnProfile } from '@riffcue/contracts';

import { type ApiClient, ApiClientError, createApiClient } from '../api-client';
import { uploadFile } from '../upload-client';
import { arrangePiece } from './arrangement';
import { getClipPath } from './clip-path';
import { DEMO_ACTIVITY } from './demo-activity';
import { DEMO_USERS, type DemoUser, getDemoCredentials } from './demo-users';
import { DEMO_PIECES, type DemoPiece } from './pieces';

interface DemoSession {
  api: ApiClient;
  token: string;
  user: OwnProfile;
}

const STATUS_POLL_INTERVAL_MS = 200;

async function signInDemoUser(apiUrl: string, demoUser: DemoUser): Promise<DemoSession> {
  const guestApi = createApiClient(apiUrl);
  const body = getDemoCredentials(demoUser.handle);
  const { token, user } = await guestApi.signUp({ body }).catch((error: unknown) => {
    if (error instanceof ApiClientError && error.code === 'email_in_use')
      return guestApi.signIn({ body });
    throw error;
  });
  const api = createApiClient(apiUrl, token);
  return {
    api,
    token,
    user: user.hasProfile ? user : (await api.updateProfile({ body: demoUser })).user,
  };
}

async function publishPiece({ api, token, user }: DemoSession, piece: DemoPiece): Promise<string> {
  const content = await readFile(getClipPath(piece));
  const { durationMs, chordMarks, tabText, tabSyncPoints } = arrangePiece(piece);
  const { post, uploadUrl } = await api.createPost({
    idempotencyKey: piece.name,
    body: {
      ...piece.details,
      chordMarks,
      tabText,
      tabSyncPoints,
      gearIds: user.gear.filter(({ name }) => piece.gearNames.includes(name)).map(({ id }) => id),
      fileSizeBytes: content.length,
      trimStartMs: 0,
      trimEndMs: durationMs,
    },
  });
  const params = { id: post.id };
  if (post.status === 'uploading') await uploadFile(uploadUrl, token, content);
  if (post.status === 'failed') await api.retryPost({ params });

  for (;;) {
    const { status, failureCode } = (await api.getPost({ params })).post;
    if (status === 'published') return post.id;
    if (status === 'failed') throw new Error(`Demo post ${piece.name} failed with ${failureCode}`);
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }
}

/** Loads the demo data through the API. Every call is idempotent, so a rerun finishes a partial load. */
export async function loadDemoData(apiUrl: string): Promise<void> {
  const sessions = await Promise.all(DEMO_USERS.map((user) => signInDemoUser(apiUrl, user)));
  function getSession(handle: string): DemoSession {
    const session = sessions[DEMO_USERS.findIndex((user) => user.handle === handle)];
    if (!session) throw new Error(`DEMO_USERS has no handle ${handle}`);
    return session;
  }

  for (const { handle, followedHandles } of DEMO_USERS) {
    for (const followee of followedHandles.map(getSession)) {
      await getSession(handle).api.followUser({ params: { id: followee.user.id } });
    }
  }

  // In reverse, so that the first piece is the newest post.
  for (const piece of DEMO_PIECES.toReversed()) {
    const params = { id: await publishPiece(getSession(piece.authorHandle), piece) };
    const { likedBy = [], savedBy = [], comments = [] } = DEMO_ACTIVITY[piece.name] ?? {};
    for (const handle of likedBy) await getSession(handle).api.likePost({ params });
    for (const handle of savedBy) await getSession(handle).api.savePost({ params });
    for (const [index, [handle, text]] of comments.entries()) {
      await getSession(handle).api.createComment({
        params,
        body: { text },
        idempotencyKey: `${piece.name}-${index}`,
      });
    }
  }
}
