import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createAvatarPicker } from '@/services/native/avatar-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it('crops the centre square of the decoded image and encodes a 512 px JPEG', async () => {
  const source = { width: 3024, height: 4033, release: jest.fn() };
  const avatar = { saveAsync: jest.fn(async () => ({ base64: 'anBlZw==' })), release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(source).mockResolvedValueOnce(avatar),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }],
  });

  expect(await createAvatarPicker().pickAvatar()).toBe('anBlZw==');

  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 504,
    width: 3024,
    height: 3024,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(avatar.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  for (const { release } of [context, source, avatar]) expect(release).toHaveBeenCalledTimes(1);
});

it('resolves to null when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createAvatarPicker().pickAvatar()).toBeNull();
});
