/** Returns the headers of a tus PATCH at offset, or of a HEAD when offset is absent. */
export function buildTusHeaders(token: string, offset?: number): Record<string, string> {
  return {
    Authorization: `Bearer ${token}`,
    'Tus-Resumable': '1.0.0',
    ...(offset !== undefined && {
      'Upload-Offset': String(offset),
      'Content-Type': 'application/offset+octet-stream',
    }),
  };
}

export function sendUploadHead(uploadUrl: string, token: string): Promise<Response> {
  return fetch(uploadUrl, { method: 'HEAD', headers: buildTusHeaders(token) });
}

export function sendUploadPatch(
  uploadUrl: string,
  token: string,
  offset: number,
  body: Uint8Array<ArrayBuffer>,
): Promise<Response> {
  return fetch(uploadUrl, { method: 'PATCH', headers: buildTusHeaders(token, offset), body });
}

export async function getUploadOffset(uploadUrl: string, token: string): Promise<number> {
  const response = await sendUploadHead(uploadUrl, token);
  if (!response.ok) throw new Error(`HEAD ${uploadUrl} returned ${response.status}`);
  return Number(response.headers.get('Upload-Offset'));
}

/** Sends the part of content that the server does not have yet. */
export async function uploadFile(
  uploadUrl: string,
  token: string,
  content: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const offset = await getUploadOffset(uploadUrl, token);
  const response = await sendUploadPatch(uploadUrl, token, offset, content.subarray(offset));
  if (!response.ok) {
    throw new Error(`PATCH ${uploadUrl} returned ${response.status}: ${await response.text()}`);
  }
}
