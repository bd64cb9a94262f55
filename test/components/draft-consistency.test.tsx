import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { ChordEditorScreen, DetailsScreen, PublishScreen, TrimScreen } from '@/features/create';
import { getDraft, updateDraft } from '@/features/drafts';
import { replaceDraft } from '@/features/uploads';

import { buildOwnProfile } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderDraftStep } from './support/render-draft-step';
import { pressButton, pressControl } from './support/user-actions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('gear', () => {
  const [fuzz, delay] = ['Fuzz', 'Delay'].map((name) => ({
    id: randomUUID(),
    type: 'pedal',
    name,
  }));

  it('is stored in the order of selection', async () => {
    await renderDraftStep(DetailsScreen, {}, buildOwnProfile({ gear: [fuzz, delay] }));

    for (const name of ['Fuzz', 'Delay', 'Fuzz']) await pressControl('checkbox', name);
    expect(getDraft()?.details.gearIds).toEqual([delay.id]);

    await pressControl('checkbox', 'Fuzz');
    expect(getDraft()?.details.gearIds).toEqual([delay.id, fuzz.id]);
  });

  it('can be added to a profile that has none', async () => {
    const { getCurrentRoute } = await renderDraftStep(DetailsScreen);

    await pressButton('Add gear to your profile');

    expect(getCurrentRoute()?.name).toBe('EditProfile');
  });

  it('is not published after its removal from the profile', async () => {
    const createPost = mockEndpoint('createPost').mockRejectedValue(new Error('createPost failed'));
    await renderDraftStep(PublishScreen, {}, buildOwnProfile({ gear: [delay] }));
    const gearIds = [fuzz.id, delay.id];
    await act(async () => updateDraft(({ details }) => ({ details: { ...details, gearIds } })));

    await pressButton('Publish');

    await waitFor(() => expect(createPost.mock.lastCall[0].body.gearIds).toEqual([delay.id]));
  });
});

it('does not write the open Details form into a draft that replaced its own', async () => {
  await renderDraftStep(DetailsScreen);
  await fireEventAsync.changeText(screen.getByLabelText('Caption'), 'First draft');
  const draft = getDraft()!;
  const video = { ...draft.video, id: 'restored' };
  const details = { ...draft.details, caption: 'Restored draft' };

  await act(() => replaceDraft({ ...draft, video, details }));
  await pressButton('Capo up');

  expect(getDraft()?.details).toMatchObject({ caption: 'Restored draft', capoFret: 1 });
});

it('stays on Trim until another video is imported, and keeps the details', async () => {
  let finishPicking;
  getDocumentAsync.mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
  await renderDraftStep(TrimScreen);
  const { details } = getDraft()!;

  await pressButton('Change video');
  await pressButton('Pick from Files');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled());
  await act(async () => finishPicking({ assets: [{ uri: 'file:///cache/picked.mov' }] }));

  await waitFor(() => expect(getDraft()).toMatchObject({ trimEndMs: 20_000, details }));
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

it('cancels a running analysis on the way to Publish', async () => {
  mockEndpoint('createUpload', () => new Promise(() => undefined));
  await renderDraftStep(ChordEditorScreen);
  await pressButton('Suggest chords');
  await screen.findByText('Uploading privately…');

  await pressButton('Next');

  expect(screen.queryByText('Uploading privately…', { includeHiddenElements: true })).toBeNull();
});
