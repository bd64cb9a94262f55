import type { EndpointName } from '@riffcue/contracts';

interface RateLimitRule {
  maxCount: number;
  windowSeconds: number;
}

/** Counted by user; on a public route by client address, or by e-mail where the name says so. */
export const RATE_LIMIT_RULES = {
  signUp: { maxCount: 100, windowSeconds: 3600 },
  signIn: { maxCount: 300, windowSeconds: 900 },
  signInByEmail: { maxCount: 20, windowSeconds: 900 },
  passwordReset: { maxCount: 100, windowSeconds: 3600 },
  passwordResetByEmail: { maxCount: 5, windowSeconds: 3600 },
  resetCodeByEmail: { maxCount: 30, windowSeconds: 86_400 },
  passwordChange: { maxCount: 20, windowSeconds: 900 },
  profile: { maxCount: 120, windowSeconds: 3600 },
  upload: { maxCount: 120, windowSeconds: 3600 },
  analysis: { maxCount: 20, windowSeconds: 600 },
  comment: { maxCount: 300, windowSeconds: 600 },
  follow: { maxCount: 600, windowSeconds: 600 },
  search: { maxCount: 600, windowSeconds: 60 },
  report: { maxCount: 60, windowSeconds: 3600 },
  liveStart: { maxCount: 30, windowSeconds: 3600 },
  liveConnect: { maxCount: 120, windowSeconds: 60 },
  liveHearts: { maxCount: 30, windowSeconds: 10 },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMIT_RULES;
export type RateLimitRules = Record<RateLimitName, RateLimitRule>;

export const RATE_LIMIT_BY_ENDPOINT: Partial<Record<EndpointName, RateLimitName>> = {
  signUp: 'signUp',
  signIn: 'signIn',
  signInWithGoogle: 'signIn',
  requestPasswordReset: 'passwordReset',
  confirmPasswordReset: 'passwordReset',
  changePassword: 'passwordChange',
  updateProfile: 'profile',
  createUpload: 'upload',
  createPost: 'upload',
  retryPost: 'upload',
  updateAvatar: 'upload',
  createAnalysis: 'analysis',
  createComment: 'comment',
  followUser: 'follow',
  explorePosts: 'search',
  searchUsers: 'search',
  listFollowers: 'search',
  listFollowing: 'search',
  suggestGearNames: 'search',
  createReport: 'report',
};
