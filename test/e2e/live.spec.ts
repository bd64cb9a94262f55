import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';
import { createTestUser } from '../support/test-users';

const TITLE = 'Late-night ii–V–I jam';

test.use({ hasRelay: true });

async function expectDecodedFrames(video: Locator) {
  const readFrameCount = () =>
    video.evaluate(
      (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
    );
  const initialCount = await readFrameCount();
  await expect.poll(readFrameCount).toBeGreaterThan(initialCount + 15);
}

/** Returns the peak amplitude of 0.7 s of what the element plays. The fake microphone beeps. */
function measureAudioPeak(video: Locator) {
  return video.evaluate(async (element: HTMLVideoElement) => {
    if (element.muted || element.paused || !(element.srcObject instanceof MediaStream)) return NaN;
    const context = new AudioContext({ sampleRate: 48_000 });
    const analyser = new AnalyserNode(context, { fftSize: 32_768 });
    context.createMediaStreamSource(element.srcObject).connect(analyser);
    while (context.currentTime < 0.7) await new Promise(requestAnimationFrame);
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    await context.close();
    return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  });
}

async function sendChatMessage(page: Page, text: string) {
  await page.getByLabel('Chat message').fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

test('acceptance 10: a follower is notified, watches, chats and sees "Stream ended"', async ({
  page: hostPage,
  server,
  openApp,
  openSecondApp,
}) => {
  const host = await createTestUser(server, { handle: 'keys.mode', instruments: ['guitar'] });
  const follower = await createTestUser(server, { handle: 'riff_cat' });
  await follower.api.followUser({ params: { id: host.id } });
  const viewerPage = await openSecondApp(follower);
  await selectTab(viewerPage, 'Notifications');
  const video = viewerPage.getByRole('img', { name: 'Live video of @keys.mode' }).locator('video');

  await test.step('the host goes live', async () => {
    await openApp(host);
    await selectTab(hostPage, 'Create');
    await getButton(hostPage, 'Go Live').click();
    await hostPage.getByLabel('Title').fill(TITLE);
    await hostPage.getByRole('radio', { name: 'Drop D' }).click();
    await expectAccessible(hostPage);
    await getButton(hostPage, 'Back').click();
    await getButton(hostPage, 'Keep editing').click();
    await getButton(hostPage, 'Go live').click();
    await expect(hostPage.getByRole('timer')).toBeVisible();
  });

  await test.step('the follower joins from the notification, with video and audio', async () => {
    await expect(viewerPage.getByText(`is live: ${TITLE}`).first()).toBeVisible();
    await viewerPage.getByRole('button', { name: 'Join' }).first().click();
    await expect(viewerPage.getByText('Drop D')).toBeVisible();
    await expectDecodedFrames(video);
    await expect.poll(() => measureAudioPeak(video)).toBeGreaterThan(0.05);
    await expect(hostPage.getByRole('button', { name: '1 viewer' })).toBeVisible();
  });

  await test.step('chat reaches the host', async () => {
    await sendChatMessage(viewerPage, 'What was the last voicing?');
    await expect(hostPage.getByRole('log')).toContainText('What was the last voicing?');
    await expectAccessible(hostPage);
    await expectAccessible(viewerPage);
  });

  await test.step('mute silences the audio, and video survives a camera flip', async () => {
    await hostPage.getByRole('button', { name: 'Flip camera' }).click();
    await hostPage.getByRole('button', { name: 'Mute' }).click();
    await expect.poll(() => measureAudioPeak(video)).toBeLessThan(0.001);
    await expectDecodedFrames(video);
  });

  await test.step('the host ends the stream', async () => {
    await getButton(hostPage, 'End').click();
    await hostPage.getByRole('alertdialog').getByRole('button', { name: 'End stream' }).click();
    await expect(viewerPage.getByRole('heading', { name: 'Stream ended' })).toBeVisible();
    await expect(hostPage.getByRole('group', { name: 'Viewers: 1' })).toBeVisible();
    await expect(hostPage.getByRole('group', { name: 'Messages: 1' })).toBeVisible();
    await expectAccessible(hostPage);
    await expectAccessible(viewerPage);
  });
});
