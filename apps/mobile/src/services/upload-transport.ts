export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** A video in the LocalMediaStore. */
  videoId: string;
  offsetBytes: number;
  signal: AbortSignal;
  /** Receives the number of bytes that this request has sent. */
  onProgress: (sentBytes: number) => void;
}

export interface UploadTransport {
  /** Sends the video from offsetBytes to its end as one PATCH, and returns the HTTP status. */
  sendVideo(request: UploadRequest): Promise<number>;
}
