import { AVATAR_SIZE_PX } from '@riffcue/contracts';
import sharp from 'sharp';

import { createValidationError } from '../../infra/api-error';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_MEGAPIXELS = 50;

/** Returns the centre square of image as an upright JPEG. sharp copies no EXIF or XMP metadata. */
export async function encodeAvatar(image: Buffer): Promise<Buffer> {
  try {
    const pipeline = sharp(image, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000,
    });
    const { format } = await pipeline.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format ${format} is not accepted`);
    return await pipeline
      .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX, { fit: 'cover' })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    throw createValidationError({
      imageBase64: `Pick a JPEG, PNG or WebP photo of up to ${MAX_INPUT_MEGAPIXELS} megapixels`,
    });
  }
}
