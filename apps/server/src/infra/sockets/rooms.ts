/** Returns the room that holds every socket of a user. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Returns the room that holds every socket authenticated with one session token. */
export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
