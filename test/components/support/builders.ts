import { randomUUID } from 'node:crypto';

import type { OwnProfile, Post, User } from '@riffcue/contracts';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    handle: 'low_end',
    displayName: 'Low End',
    avatarUrl: null,
    instruments: ['bass'],
    skillLevel: 'advanced',
    isFollowing: false,
    isFollower: false,
    liveSessionId: null,
    bio: '',
    gear: [],
    followerCount: 0,
    followingCount: 0,
    postCount: 0,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  return {
    ...buildUser({ handle: 'riff_cat', displayName: 'Riff Cat', instruments: ['guitar'] }),
    email: 'riff_cat@example.com',
    hasPassword: true,
    hasProfile: true,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  const author = overrides.author ?? buildUser();
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    status: 'published',
    failureCode: null,
    caption: 'Walking bass under open chords',
    category: 'riff',
    instrument: 'guitar',
    tuning: 'Standard',
    capoFret: 0,
    difficulty: 'beginner',
    chordMarks: [],
    tabText: null,
    tabSyncPoints: [],
    gearIds: [],
    gearItems: [],
    durationMs: 20_000,
    videoUrl: 'http://api.invalid/video.mp4',
    thumbnailUrl: 'http://api.invalid/thumbnail.jpg',
    thumbhash: null,
    widthPx: 720,
    heightPx: 1280,
    waveformPeaks: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isSaved: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
