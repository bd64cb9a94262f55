/** Returns the socket.io room of the sockets that have joined a live session. */
export function getLiveRoom(sessionId: string): string {
  return `live:${sessionId}`;
}
