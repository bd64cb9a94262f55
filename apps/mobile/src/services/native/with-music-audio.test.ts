import { createRequire } from 'node:module';

import { expect, it } from 'vitest';

const withMusicAudio = createRequire(import.meta.url)('../../../plugins/with-music-audio');

async function transformMainApplication(contents: string): Promise<string> {
  const config = withMusicAudio({ name: 'Riffcue', slug: 'riffcue' });
  const input = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.android.mainApplication(input)).modResults.contents;
}

it('sets the audio device module once, before React Native loads', async () => {
  const source = await transformMainApplication('super.onCreate()\n    loadReactNative(this)');
  expect(source).toMatch(
    /audioDeviceModule =.*EchoCanceler\(false\).*StereoInput\(true\).*loadReactNative/s,
  );
  expect(await transformMainApplication(source)).toBe(source);
});

it('fails on a template without the insertion anchor', async () => {
  await expect(transformMainApplication('')).rejects.toThrow('super.onCreate()');
});
