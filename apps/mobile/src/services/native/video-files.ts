import { Directory, File, Paths } from 'expo-file-system';

export function getVideoDirectory(): Directory {
  return new Directory(Paths.document, 'videos');
}

export function getVideoFile(videoId: string): File {
  return new File(getVideoDirectory(), videoId);
}

/** Returns the file that holds the unsent bytes of a video while its upload resumes. */
export function getRemainderFile(videoId: string): File {
  return getVideoFile(`${videoId}.remainder`);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
