import AsyncStorage from '@react-native-async-storage/async-storage';

import { useDraftStore } from '@/features/drafts';
import {
  listJobs,
  loadJobs,
  removeAllJobs,
  useUploadStore,
} from '@/features/uploads/store/upload-store';

/** Version 1 counts the bend's target as an event. */
const TAB_TEXT = 'G|-7-b9--5--3-|\nD|------------|\nA|------------|\nE|------------|';

function buildStoredDraft(eventIndexes: number[]) {
  const tabSyncPoints = eventIndexes.map((eventIndex, index) => ({
    atMs: index * 500,
    eventIndex,
  }));
  return {
    video: { id: 'video', fileSizeBytes: 1000, durationMs: 20_000, isRecording: true },
    trimStartMs: 0,
    trimEndMs: 20_000,
    details: { caption: 'Slow blues', tabText: `Slowly\n\n${TAB_TEXT}` },
    sourceTimeline: {
      chordMarks: [{ atMs: 0, chord: 'Am' }],
      tabSyncPoints,
      syncedTabText: TAB_TEXT,
    },
    upload: null,
  };
}

const STORED_JOB = {
  id: 'job',
  draft: buildStoredDraft([0, 2, 3]),
  post: null,
  state: { status: 'queued' },
};

it('upgrades a draft of version 1 once', async () => {
  const rememberedDetails = { instrument: 'bass', tuning: 'Drop D', gearIds: [] };
  const state = { draft: buildStoredDraft([0, 2, 3]), rememberedDetails };
  await AsyncStorage.setItem('riffcue.draft', JSON.stringify({ state, version: 1 }));

  for (let startCount = 0; startCount < 2; startCount += 1) {
    await useDraftStore.persist.rehydrate();
    expect(useDraftStore.getState()).toEqual({
      draft: buildStoredDraft([0, 1, 2]),
      rememberedDetails,
    });
  }
});

it('upgrades an upload job of version 1 once', async () => {
  await AsyncStorage.setItem('riffcue.upload-job.v1.job', JSON.stringify(STORED_JOB));

  for (let startCount = 0; startCount < 2; startCount += 1) {
    await loadJobs();
    expect(listJobs()).toEqual([{ ...STORED_JOB, draft: buildStoredDraft([0, 1, 2]) }]);
    expect(await AsyncStorage.getAllKeys()).toEqual(['riffcue.upload-job.v2.job']);
    useUploadStore.setState({ jobById: {} });
  }
});

it('removes upload jobs of both versions with the account', async () => {
  await AsyncStorage.setItem('riffcue.upload-job.v1.job', JSON.stringify(STORED_JOB));
  await AsyncStorage.setItem('riffcue.upload-job.v2.other', JSON.stringify(STORED_JOB));
  await removeAllJobs();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
