/** Every object belongs to one account, so deleting this prefix leaves none of its files. */
export function getUserPrefix(userId: string): string {
  return `users/${userId}`;
}

export function getAvatarPrefix(userId: string, avatarId: string): string {
  return `${getUserPrefix(userId)}/avatars/${avatarId}`;
}

export function getUploadPrefix(userId: string, uploadId: string): string {
  return `${getUserPrefix(userId)}/uploads/${uploadId}`;
}

export function getPostPrefix(userId: string, postId: string): string {
  return `${getUserPrefix(userId)}/posts/${postId}`;
}
