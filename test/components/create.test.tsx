import { MAX_FILE_SIZE_BYTES } from '@riffcue/contracts';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ApiError } from '@/api';
import {
  CaptureScreen,
  ChordEditorScreen,
  CreateScreen,
  DetailsScreen,
  EditPostScreen,
  PublishScreen,
  TrimScreen,
} from '@/features/create';
import { createDraft, getDraft, useDraftStore } from '@/features/drafts';

import { buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderDraftStep } from './support/render-draft-step';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/picked.mov' }] };

describe('CreateScreen', () => {
  it('starts a draft from the original file in Photos', async () => {
    launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
    const { getCurrentRoute } = await renderScreen(CreateScreen, { routeNames: ['Trim'] });
    await pressButton('Pick from Photos');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Trim'));
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        allowsEditing: false,
        videoExportPreset: 0,
        preferredAssetRepresentationMode: 'current',
      }),
    );
    expect(getDraft()).toMatchObject({ trimEndMs: 20_000, details: { tuning: 'Standard' } });
  });

  it.each([
    [MAX_FILE_SIZE_BYTES + 1, 20_000, /Max 200 MB/],
    [0, 20_000, /This file is empty/],
    [1000, 2999, /Min 3 seconds/],
    [1000, NaN, /We can’t play this file/],
  ])(
    'rejects a file of %d bytes and %d ms without storing it',
    async (sizeBytes, durationMs, expected) => {
      getDocumentAsync.mockResolvedValue(PICKER_RESULT);
      const { localMediaStore } = (await renderScreen(CreateScreen)).services;
      localMediaStore.readSizeBytes.mockResolvedValue(sizeBytes);
      localMediaStore.readDurationMs.mockResolvedValue(durationMs);
      await pressButton('Pick from Files');
      expect(await screen.findByRole('alert')).toHaveTextContent(expected);
      expect(localMediaStore.videoIds.size).toBe(0);
    },
  );
});

describe('CaptureScreen', () => {
  it('records after the countdown and opens Trim', async () => {
    const { getCurrentRoute } = await renderScreen(CaptureScreen, { routeNames: ['Trim'] });
    await pressButton('Flip camera');
    await pressButton('Start recording');
    expect(screen.getByRole('button', { name: 'Cancel countdown' })).toBeEnabled();
    await pressButton('Stop recording');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Trim'));
    expect(getDraft()?.video.isRecording).toBe(true);
  });

  it('keeps one camera view through a flip, and releases it under another screen', async () => {
    const { services } = await renderScreen(CaptureScreen, { routeNames: ['Player'] });
    const { Preview } = services.videoRecorder;
    const initialPreview = screen.UNSAFE_getByType(Preview);
    await pressButton('Flip camera');
    expect(screen.UNSAFE_getByType(Preview) === initialPreview).toBe(true);

    await act(async () => screen.UNSAFE_getByType(CaptureScreen).props.navigation.push('Player'));
    expect(screen.UNSAFE_queryAllByType(Preview)).toHaveLength(0);
  });

  it('asks before a recording replaces a draft that appeared meanwhile', async () => {
    const { user } = await renderScreen(CaptureScreen);
    const video = { id: 'restored', fileSizeBytes: 1000, durationMs: 5000, isRecording: false };
    await pressButton('Countdown: 3 s');
    useDraftStore.setState({ draft: createDraft(video, user, null) });
    for (const name of ['Countdown: 10 s', 'Start recording', 'Stop recording']) {
      await pressButton(name);
    }
    expect(await screen.findByText('Replace your draft?')).toBeOnTheScreen();
    expect(getDraft()?.video).toEqual(video);
  });

  it('explains a denied permission and links to Settings', async () => {
    const capturePermissions = {
      requestAccess: async () => false,
      checkAccess: async () => false,
      openSettings: jest.fn(),
    };
    await renderScreen(CaptureScreen, { services: { capturePermissions } });
    await pressButton('Open Settings');
    expect(screen.getByText(/Riffcue needs both to record you playing/)).toBeVisible();
    expect(capturePermissions.openSettings).toHaveBeenCalled();
  });
});

it('trims by button and saves a recording to the library', async () => {
  const { services } = await renderDraftStep(TrimScreen);
  await pressButton('End 1 second later');
  expect(screen.getByRole('alert')).toHaveTextContent('Max 90 seconds');
  await pressButton('Start 1 second later');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(getDraft()).toMatchObject({ trimStartMs: 1000, trimEndMs: 91_000 });

  await pressButton('Save to phone');
  expect(services.localMediaStore.saveToLibrary).toHaveBeenCalledWith('video');
});

it('keeps a caption past the limit in the draft, and blocks Next', async () => {
  const { getCurrentRoute } = await renderDraftStep(DetailsScreen);
  const caption = '🎸'.repeat(301);
  await fireEventAsync.changeText(screen.getByLabelText('Caption'), caption);
  await pressButton('Next');
  await screen.findByText('Max 300 characters');
  expect(getDraft()?.details.caption).toBe(caption);
  expect(getCurrentRoute()?.name).not.toBe('ChordEditor');
});

it('clears tuning and capo for an instrument without strings', async () => {
  await renderDraftStep(DetailsScreen);
  await pressButton('Capo up');
  expect(getDraft()?.details.capoFret).toBe(1);
  await userEvent.press(screen.getByRole('radio', { name: 'Drums' }));
  expect(screen.queryByText('Tuning')).toBeNull();
  expect(getDraft()?.details).toMatchObject({ instrument: 'drums', tuning: '', capoFret: 0 });
});

it.each([
  ['eBGDAD', 'Drop D', 'Drop D'],
  ['dBGDGC', 'Custom', 'C G D G B D'],
])('offers the tuning and capo of a pasted %s staff', async (labels, optionName, tuning) => {
  await renderDraftStep(DetailsScreen);
  const rows = [...labels].map((label) => `${label}|--0--2--|`);
  await fireEventAsync.changeText(screen.getByLabelText('Tab'), ['Capo 2', '', ...rows].join('\n'));
  await pressButton(`Use it: ${tuning}, capo 2`);

  expect(getDraft()?.details).toMatchObject({ tuning, capoFret: 2 });
  expect(screen.getByRole('radio', { name: optionName })).toBeChecked();
  expect(screen.queryByText(/^This tab is written for/)).toBeNull();
});

it('goes from the chord editor to Publish without uploading', async () => {
  const { getCurrentRoute, services } = await renderDraftStep(ChordEditorScreen);
  await pressButton('Next');
  expect(getCurrentRoute()?.name).toBe('Publish');
  expect(services.uploadTransport.sendVideo).not.toHaveBeenCalled();
});

it('disables Publish for a trim range below the minimum duration', async () => {
  await renderDraftStep(PublishScreen, { trimEndMs: 2000 });
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Min 3 seconds');
});

it('keeps the edits of a post after a failed save', async () => {
  const post = buildPost({ chordMarks: [{ atMs: 0, chord: 'Am' }] });
  mockEndpoint('getPost', () => ({ post }));
  const updatePost = mockEndpoint('updatePost', () => {
    throw new ApiError('timeout', 'timeout');
  });
  await renderScreen(EditPostScreen, { params: { postId: post.id } });
  await fireEventAsync.changeText(await screen.findByLabelText('Caption'), 'Second take');
  await pressButton('Save');
  await screen.findByText('That took too long. Try again.');
  expect(updatePost.mock.calls[0][0].body).toMatchObject({
    caption: 'Second take',
    chordMarks: post.chordMarks,
  });
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Second take');
});
