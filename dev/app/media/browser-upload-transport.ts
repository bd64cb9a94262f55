import type { UploadTransport } from '@/services/upload-transport';

import { readVideoBlob } from './video-blobs';

export function createBrowserUploadTransport(): UploadTransport {
  return {
    async sendVideo({ url, headers, videoId, offsetBytes, signal, onProgress }) {
      const blob = await readVideoBlob(videoId);
      signal.throwIfAborted();
      const request = new XMLHttpRequest();
      request.open('PATCH', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = (event) => onProgress(event.loaded);
      signal.addEventListener('abort', () => request.abort());
      return new Promise((resolve, reject) => {
        request.onload = () => resolve(request.status);
        request.onerror = request.onabort = ({ type }) =>
          reject(new Error(`PATCH ${url}: ${type}`));
        request.send(blob.slice(offsetBytes));
      });
    },
  };
}
