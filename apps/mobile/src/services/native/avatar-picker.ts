import { AVATAR_SIZE_PX } from '@riffcue/contracts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { AvatarPicker } from '../avatar-picker';

/** Encoding the decoded pixels converts HEIC and leaves the photo's location behind. */
async function encodeCenterSquare(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own dimensions may be 0, or ignore the EXIF orientation.
    const source = await context.renderAsync();
    const sidePx = Math.min(source.width, source.height);
    const avatar = await context
      .crop({
        originX: Math.floor((source.width - sidePx) / 2),
        originY: Math.floor((source.height - sidePx) / 2),
        width: sidePx,
        height: sidePx,
      })
      .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
      .renderAsync();
    const { base64 } = await avatar.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.9,
      base64: true,
    });
    source.release();
    avatar.release();
    if (!base64) throw new Error(`saveAsync returned no base64 for ${uri}`);
    return base64;
  } finally {
    context.release();
  }
}

export function createAvatarPicker(): AvatarPicker {
  return {
    async pickAvatar() {
      // The system picker needs no permission, and `allowsEditing` adds its crop step.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
      });
      return assets?.[0] ? encodeCenterSquare(assets[0].uri) : null;
    },
  };
}
