import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { type AnalysisSource, useEditorAnalysis } from '@/features/analysis';

import { mockEndpoint } from './support/fake-api';

// These tests await whole analyses, which poll on a timer.
jest.useRealTimers();

const NOTATION = { instrument: 'guitar', tuning: 'Drop D', capoFret: 2 } as const;
const RESULT = {
  waveformPeaks: [0, 255],
  onsetTimesMs: [120],
  chordMarks: [{ atMs: 120, chord: 'Am' }],
  tabSyncPoints: [],
};
const DRAFT_SOURCE = { trimStartMs: 1000, trimEndMs: 9000, getUploadId: async () => 'upload-1' };

function mockAnalysis(status: string, result: typeof RESULT | null = null) {
  mockEndpoint('getAnalysis', () => ({ analysis: { id: 'analysis-1', status, result } }));
  return {
    createAnalysis: mockEndpoint('createAnalysis', () => ({
      analysis: { id: 'analysis-1', status: 'queued', result: null },
    })),
    deleteAnalysis: mockEndpoint('deleteAnalysis'),
  };
}

function renderAnalysis(
  initialSource: AnalysisSource = DRAFT_SOURCE,
  tabText: string | null = null,
) {
  return renderHook(
    (source: AnalysisSource) => useEditorAnalysis({ ...NOTATION, tabText, source }),
    { initialProps: initialSource },
  );
}

it('analyses a draft, and drops the onsets when its trim range changes', async () => {
  const { createAnalysis } = mockAnalysis('completed', RESULT);
  const { result, rerender } = renderAnalysis();

  expect(await act(() => result.current.suggestChords())).toEqual({
    status: 'done',
    value: RESULT.chordMarks,
  });

  const source = { uploadId: 'upload-1', trimStartMs: 1000, trimEndMs: 9000 };
  expect(createAnalysis.mock.lastCall).toMatchObject([
    { body: { ...NOTATION, kind: 'chords', source } },
  ]);
  expect(result.current).toMatchObject({
    progress: null,
    onsetTimesMs: [120],
    waveformPeaks: [0, 255],
  });
  rerender({ ...DRAFT_SOURCE, trimStartMs: 2000 });
  expect(result.current).toMatchObject({ onsetTimesMs: null, waveformPeaks: null });
});

it('reports upload progress, and starts no analysis when cancelled during the upload', async () => {
  const { createAnalysis } = mockAnalysis('queued');
  const { result } = renderAnalysis({
    ...DRAFT_SOURCE,
    getUploadId: ({ signal, onProgress }) => {
      onProgress(0.5);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    },
  });
  let outcome;
  act(() => void (outcome = result.current.suggestChords()));
  expect(result.current.progress).toEqual({ label: 'Uploading privately…', fraction: 0.3 });

  act(() => result.current.cancel());

  expect(await outcome).toEqual({ status: 'cancelled' });
  expect(result.current.progress).toBeNull();
  expect(createAnalysis).not.toHaveBeenCalled();
});

it('cancels the analysis on the server when it unmounts', async () => {
  const { deleteAnalysis } = mockAnalysis('analyzing');
  const { result, unmount } = renderAnalysis({ postId: 'post-1' });
  act(() => void result.current.suggestChords());
  await waitFor(() => expect(result.current.progress?.label).toBe('Listening for chords…'));

  unmount();

  await waitFor(() => expect(deleteAnalysis).toHaveBeenCalledTimes(1));
});

it.each([
  ['failed', 'We couldn’t listen to this clip. Try again, or carry on by hand.'],
  ['unreadable', 'We can’t read the sound in this video.'],
])('explains status %s', async (status, message) => {
  mockAnalysis(status);
  const { result } = renderAnalysis();
  expect(await act(() => result.current.suggestChords())).toEqual({ status: 'failed', message });
});

it('explains the rate limit', async () => {
  mockEndpoint('createAnalysis', () =>
    Promise.reject(new ApiError('rate_limited', 'Limit exceeded')),
  );
  const { result } = renderAnalysis();
  expect(await act(() => result.current.suggestChords())).toMatchObject({
    message: expect.stringContaining('Too many tries'),
  });
});

it('refuses drum tab before uploading anything', async () => {
  const getUploadId = jest.fn();
  const { result } = renderAnalysis(
    { ...DRAFT_SOURCE, getUploadId },
    'HH|x-x-x-x-|\nSD|--o---o-|\nBD|o---o---|',
  );
  expect(await result.current.syncTab()).toMatchObject({
    message: expect.stringContaining('Tap along'),
  });
  expect(getUploadId).not.toHaveBeenCalled();
});
