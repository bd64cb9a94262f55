import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createS3Client, type ServerContext } from '@riffcue/server';

async function listDirectoryKeys(storageUrl: URL) {
  const rootDirectory = fileURLToPath(storageUrl);
  const entries = await readdir(rootDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)));
}

async function listS3Keys(storageUrl: URL) {
  const client = createS3Client(storageUrl);
  const Prefix = `${storageUrl.pathname.slice(1)}/`;
  const { Contents = [] } = await client.listObjectsV2({ Bucket: storageUrl.hostname, Prefix });
  client.destroy();
  return Contents.map((object) => object.Key!.slice(Prefix.length));
}

/** Lists every file of user in the server's store, as sorted keys relative to the user's prefix. */
export async function listStoredKeys(server: { context: ServerContext }, user: { id: string }) {
  const storageUrl = new URL(server.context.config.storageUrl);
  const keys = await (storageUrl.protocol === 's3:' ? listS3Keys : listDirectoryKeys)(storageUrl);
  return keys.flatMap((key) => key.split(`users/${user.id}/`)[1] ?? []).sort();
}
