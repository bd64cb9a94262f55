import sharp from 'sharp';

/** Returns a valid body for updateAvatar. */
export async function buildAvatarInput() {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return { imageBase64: (await image.jpeg().toBuffer()).toString('base64') };
}
