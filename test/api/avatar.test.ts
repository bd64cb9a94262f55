import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';

import { useTestServer } from '../support/test-server';
import { listStoredKeys } from '../support/test-storage';
import { createTestUser } from '../support/test-users';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

function createImage(width, height, background) {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function uploadAvatar(user, image) {
  const response = await user.api.updateAvatar({ body: { imageBase64: image.toString('base64') } });
  return response.user.avatarUrl;
}

it('is stored as an upright 512 px square without location data', async () => {
  // Orientation 6 turns the red left half into the top half.
  const photo = await createImage(600, 800, 'red')
    .extend({ right: 600, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });

  const response = await fetch(await uploadAvatar(await createTestUser(server), photo));
  const avatar = sharp(await response.arrayBuffer());
  const metadata = await avatar.metadata();
  const [red, , blue] = await avatar
    .extract({ left: 500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
  expect(metadata.exif).toBeUndefined();
  expect(red - blue).toBeGreaterThan(200);
});

it('deletes the previous file on replacement and on removal', async () => {
  const user = await createTestUser(server);
  const firstUrl = await uploadAvatar(user, await createImage(8, 8, 'red').png().toBuffer());
  const secondUrl = await uploadAvatar(user, await createImage(8, 8, 'red').webp().toBuffer());
  await server.waitForJobs();
  expect((await fetch(firstUrl)).status).toBe(404);
  expect((await fetch(secondUrl)).status).toBe(200);

  expect((await user.api.deleteAvatar()).user.avatarUrl).toBeNull();
  await server.waitForJobs();
  expect((await fetch(secondUrl)).status).toBe(404);
});

it('deletes the file of an avatar whose database write fails, and keeps the current one', async () => {
  const user = await createTestUser(server);
  const photo = await createImage(8, 8, 'red').png().toBuffer();
  const avatarUrl = await uploadAvatar(user, photo);
  await server.queryRows('ALTER TABLE users ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID');
  onTestFinished(() => server.queryRows('ALTER TABLE users DROP CONSTRAINT refuse_writes'));

  await expect(uploadAvatar(user, photo)).rejects.toMatchObject({ status: 500 });
  expect(await listStoredKeys(server, user)).toHaveLength(2);
  await server.runDelayedJobs();

  expect(await listStoredKeys(server, user)).toHaveLength(1);
  expect((await fetch(avatarUrl)).status).toBe(200);
});

it('refuses a file that is not a photo and keeps the current avatar', async () => {
  const user = await createTestUser(server);
  const photo = await createImage(400, 400, 'red').jpeg().toBuffer();
  const avatarUrl = await uploadAvatar(user, photo);
  const invalidFiles = [
    Buffer.alloc(0),
    Buffer.from('not an image'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
    photo.subarray(0, photo.length / 2),
  ];

  for (const file of invalidFiles) {
    await expect(uploadAvatar(user, file)).rejects.toMatchObject({
      status: 422,
      fields: { imageBase64: expect.stringContaining('JPEG, PNG or WebP') },
    });
  }
  expect((await user.api.getCurrentUser()).user.avatarUrl).toBe(avatarUrl);
});
