import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getErrorCode } from '../../infra/error-code';

const NAME_PATTERN = /^riffcue-work-(?<processId>\d+)-/;
/** Includes the start time, because a restarted container reuses its process id. */
const OWN_NAME_PREFIX = `riffcue-work-${process.pid}-${Math.round(performance.timeOrigin)}-`;

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Calls callback with a private temporary directory that is removed afterwards. */
export async function withWorkDirectory<Result>(
  callback: (workDirectory: string) => Promise<Result>,
): Promise<Result> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), OWN_NAME_PREFIX));
  try {
    return await callback(workDirectory);
  } finally {
    await removeDirectory(workDirectory);
  }
}

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch (error) {
    return getErrorCode(error) !== 'ESRCH';
  }
}

function isOrphaned(name: string): boolean {
  const processId = Number(NAME_PATTERN.exec(name)?.groups?.processId);
  if (!processId || name.startsWith(OWN_NAME_PREFIX)) return false;
  return processId === process.pid || !isProcessRunning(processId);
}

/** Removes the work directories that killed processes left on this machine. */
export async function removeOrphanedWorkDirectories(): Promise<void> {
  const orphanedNames = (await readdir(tmpdir())).filter(isOrphaned);
  await Promise.all(orphanedNames.map((name) => removeDirectory(path.join(tmpdir(), name))));
}
