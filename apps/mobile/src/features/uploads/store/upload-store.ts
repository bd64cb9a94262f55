import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Post } from '@riffcue/contracts';
import { create } from 'zustand';

import { upgradeDraft } from '@/features/drafts';

import type { UploadJob } from '../model/upload-job';

const STORAGE_NAMESPACE = 'riffcue.upload-job.';
/** Each job has its own key, since Android cannot read back a value past about 2 MB. */
const STORAGE_KEY_PREFIX = `${STORAGE_NAMESPACE}v2.`;

interface UploadState {
  jobById: Record<string, UploadJob>;
  /** From 0 to 1. Not persisted: the server's offset is the record. */
  progressByJobId: Record<string, number>;
  /** The post whose publication the user has yet to be shown. */
  publishedPost: Post | null;
}

export const useUploadStore = create<UploadState>(() => ({
  jobById: {},
  progressByJobId: {},
  publishedPost: null,
}));

export function listJobs(): UploadJob[] {
  return Object.values(useUploadStore.getState().jobById);
}

export function getJob(jobId: string): UploadJob | undefined {
  return useUploadStore.getState().jobById[jobId];
}

function indexJobs(jobs: UploadJob[]): UploadState['jobById'] {
  return Object.fromEntries(jobs.map((job) => [job.id, job]));
}

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readJobs(keys: string[]): Promise<UploadJob[]> {
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([, json]): UploadJob[] => (json ? [JSON.parse(json)] : []));
}

function writeJobs(jobs: UploadJob[]): Promise<void> {
  return AsyncStorage.multiSet(
    jobs.map((job) => [STORAGE_KEY_PREFIX + job.id, JSON.stringify(job)]),
  );
}

async function upgradeStoredJobs(): Promise<void> {
  const keys = await listStorageKeys(`${STORAGE_NAMESPACE}v1.`);
  if (keys.length === 0) return;
  await writeJobs(
    (await readJobs(keys)).map((job) => ({ ...job, draft: upgradeDraft(job.draft) })),
  );
  await AsyncStorage.multiRemove(keys);
}

export async function loadJobs(): Promise<void> {
  await upgradeStoredJobs();
  const storedJobs = await readJobs(await listStorageKeys(STORAGE_KEY_PREFIX));
  useUploadStore.setState({ jobById: indexJobs([...storedJobs, ...listJobs()]) });
}

/** Adds or replaces jobs, in one storage transaction. */
export async function saveJobs(...jobs: UploadJob[]): Promise<void> {
  useUploadStore.setState({ jobById: indexJobs([...listJobs(), ...jobs]) });
  await writeJobs(jobs);
}

export async function removeJob(jobId: string): Promise<void> {
  useUploadStore.setState({ jobById: indexJobs(listJobs().filter((job) => job.id !== jobId)) });
  await AsyncStorage.removeItem(STORAGE_KEY_PREFIX + jobId);
}

export async function removeAllJobs(): Promise<void> {
  useUploadStore.setState(useUploadStore.getInitialState());
  const keys = await listStorageKeys(STORAGE_NAMESPACE);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export function setJobProgress(jobId: string, progress: number): void {
  useUploadStore.setState(({ progressByJobId }) => ({
    progressByJobId: { ...progressByJobId, [jobId]: progress },
  }));
}

export function setPublishedPost(publishedPost: Post | null): void {
  useUploadStore.setState({ publishedPost });
}
