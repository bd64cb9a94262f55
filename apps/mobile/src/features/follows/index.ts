export { FollowButton } from './components/FollowButton';
export { FollowerTag } from './components/FollowerTag';
export { FollowListSheet } from './components/FollowListSheet';
export { SuggestedUsers } from './components/SuggestedUsers';
export { UserRow } from './components/UserRow';
export { formatUserSubtitle } from './model/user-subtitle';
