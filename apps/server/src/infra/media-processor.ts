import type { PostFailureCode, TrimRange } from '@riffcue/contracts';

interface MediaRequest extends TrimRange {
  filePath: string;
  /** An empty directory for intermediate and output files. The caller removes it. */
  workDirectory: string;
  signal: AbortSignal;
}

interface DecodeAudioRequest extends MediaRequest {
  sampleRateHz: number;
}

export interface TranscodeResult {
  videoPath: string;
  thumbnailPath: string;
  thumbhash: string;
  /** At most trimEndMs minus trimStartMs: the video ends on a frame boundary of the source. */
  durationMs: number;
  /** The displayed size, after rotation. */
  widthPx: number;
  heightPx: number;
  waveformPeaks: number[];
}

/** Both media operations reject with InvalidMediaError when a retry cannot succeed. */
export interface MediaProcessor {
  /** Rejects with a StartupError that names the missing program or component. */
  checkPrerequisites(): Promise<void>;
  transcodeVideo(request: MediaRequest): Promise<TranscodeResult>;
  /** Resolves to mono samples on the same time base as transcodeVideo's output for the range. */
  decodeAudio(request: DecodeAudioRequest): Promise<Float32Array>;
}

type InvalidMediaCode = Exclude<PostFailureCode, 'upload_expired' | 'processing_failed'>;

export class InvalidMediaError extends Error {
  override readonly name = 'InvalidMediaError';
  readonly failureCode: InvalidMediaCode;

  constructor(failureCode: InvalidMediaCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failureCode = failureCode;
  }
}
