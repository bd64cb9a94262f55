import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Post } from '@riffcue/contracts';
import { create } from 'zustand';

import type { UploadJob } from '../model/upload-job';

/** Each job has its own key, since Android cannot read back a value past about 2 MB. */
const STORAGE_KEY_PREFIX = 'riffcue.upload-job.v1.';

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

async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
}

export async function loadJobs(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await listStorageKeys());
  const storedJobs = entries.flatMap(([, json]): UploadJob[] => (json ? [JSON.parse(json)] : []));
  useUploadStore.setState({ jobById: indexJobs([...storedJobs, ...listJobs()]) });
}

/** Adds or replaces jobs, in one storage transaction. */
export async function saveJobs(...jobs: UploadJob[]): Promise<void> {
  useUploadStore.setState({ jobById: indexJobs([...listJobs(), ...jobs]) });
  await AsyncStorage.multiSet(
    jobs.map((job) => [STORAGE_KEY_PREFIX + job.id, JSON.stringify(job)]),
  );
}

export async function removeJob(jobId: string): Promise<void> {
  useUploadStore.setState({ jobById: indexJobs(listJobs().filter((job) => job.id !== jobId)) });
  await AsyncStorage.removeItem(STORAGE_KEY_PREFIX + jobId);
}

export async function removeAllJobs(): Promise<void> {
  useUploadStore.setState(useUploadStore.getInitialState());
  await Promise.all((await listStorageKeys()).map((key) => AsyncStorage.removeItem(key)));
}

export function setJobProgress(jobId: string, progress: number): void {
  useUploadStore.setState(({ progressByJobId }) => ({
    progressByJobId: { ...progressByJobId, [jobId]: progress },
  }));
}

export function setPublishedPost(publishedPost: Post | null): void {
  useUploadStore.setState({ publishedPost });
}
