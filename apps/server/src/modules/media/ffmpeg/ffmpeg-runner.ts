import { setMaxListeners } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { MINUTE_MS } from '../../../infra/clock';

/** Admits 8K video (7680 × 4320) with a decoder's padding. */
export const MAX_SOURCE_PIXEL_COUNT = 34_000_000;
export const MAX_SOURCE_STREAM_COUNT = 16;

const FFPROBE_TIMEOUT_MS = MINUTE_MS;
const FFMPEG_TIMEOUT_MS = 15 * MINUTE_MS;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
/** Added to the nice value, so that requests on the same machine are served first. */
const NICE_INCREMENT = 10;

interface ProcessOutput {
  stdout: Buffer;
  stderr: string;
}

interface FfmpegOptions {
  logLevel?: 'error' | 'info';
  timeoutMs?: number;
  /** Provides standard input. ffmpeg starts first, and loads its libraries while this is pending. */
  readInput?: () => Promise<Uint8Array>;
}

/** Runs programs in workDirectory, so arguments may name its files without a directory. */
export interface FfmpegRunner {
  workDirectory: string;
  runFfmpeg(args: string[], options?: FfmpegOptions): Promise<ProcessOutput>;
  runFfprobe(args: string[]): Promise<ProcessOutput>;
}

/** The program ran and reported a failure, as opposed to being killed or not starting. */
export class FfmpegExitError extends Error {
  override readonly name = 'FfmpegExitError';
  readonly exitCode: number;
  readonly stderr: string;

  constructor(program: string, exitCode: number, stderr: string) {
    const stderrTail = stderr.slice(-4000);
    super(`${program} exited with code ${exitCode}: ${stderrTail}`);
    this.exitCode = exitCode;
    this.stderr = stderrTail;
  }
}

const MAX_ERROR_RATE_EXIT_CODE = 69;

/** True when ffmpeg failed because of its input's content, and not, say, a full disk. */
export function isDecodingError(error: unknown): boolean {
  return (
    error instanceof FfmpegExitError &&
    (error.exitCode === MAX_ERROR_RATE_EXIT_CODE ||
      /Invalid data found|corrupt input packet|Error while opening decoder|Decoder .* not found|no decoder found|Cannot determine format/.test(
        error.stderr,
      ))
  );
}

/** Returns the arguments that open an upload. A playlist or other reference is never followed. */
export function buildUntrustedInputArgs(filePath: string): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
    ...['-max_streams', `${MAX_SOURCE_STREAM_COUNT}`, '-max_pixels', `${MAX_SOURCE_PIXEL_COUNT}`],
    ...['-i', `file:${path.resolve(filePath)}`],
  ];
}

export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

/** Omits `-ss 0`, which would skip the packets that prime a decoder. */
export function buildSeekArgs(positionMs: number): string[] {
  return positionMs > 0 ? ['-ss', formatSeconds(positionMs)] : [];
}

function lowerPriority(processId: number): void {
  const priority = Math.min(getPriority() + NICE_INCREMENT, constants.priority.PRIORITY_LOW);
  try {
    setPriority(processId, priority);
  } catch {
    // The process has already exited.
  }
}

/** ffprobe is expected beside ffmpeg. A name without a directory is looked up in PATH. */
function resolveProgramPath(ffmpegPath: string, program: string): string {
  const { dir: directory, base: fileName } = path.parse(ffmpegPath);
  const programFileName = fileName.replace('ffmpeg', program);
  return directory ? path.resolve(directory, programFileName) : programFileName;
}

async function* generateInput(readInput: FfmpegOptions['readInput']): AsyncIterable<Uint8Array> {
  if (readInput) yield await readInput();
}

/** Calls callback with a runner. No process that it started is running when this settles. */
export async function withFfmpegRunner<Result>(
  ffmpegPath: string,
  { workDirectory, signal }: { workDirectory: string; signal?: AbortSignal },
  callback: (runner: FfmpegRunner) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const cancelSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
  setMaxListeners(0, cancelSignal);
  const subprocesses: Promise<unknown>[] = [];

  async function runProgram(
    program: string,
    args: string[],
    { logLevel = 'error', timeoutMs = FFMPEG_TIMEOUT_MS, readInput }: FfmpegOptions,
  ): Promise<ProcessOutput> {
    cancelSignal.throwIfAborted();
    const programPath = resolveProgramPath(ffmpegPath, program);
    const subprocess = execa(programPath, ['-hide_banner', '-v', logLevel, ...args], {
      cwd: workDirectory,
      // The server's environment holds its secrets.
      extendEnv: false,
      env: { PATH: process.env.PATH, LD_LIBRARY_PATH: process.env.LD_LIBRARY_PATH },
      stdin: generateInput(readInput),
      encoding: 'buffer',
      stripFinalNewline: false,
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: timeoutMs,
      cancelSignal,
      killSignal: 'SIGKILL',
      reject: false,
    });
    subprocesses.push(subprocess);
    if (subprocess.pid) lowerPriority(subprocess.pid);
    const result = await subprocess;
    if (result.failed && (!result.exitCode || result.isMaxBuffer)) {
      throw new Error(result.shortMessage);
    }
    const stderr = Buffer.from(result.stderr).toString();
    if (result.exitCode) throw new FfmpegExitError(program, result.exitCode, stderr);
    return { stdout: Buffer.from(result.stdout), stderr };
  }

  try {
    return await callback({
      workDirectory,
      runFfmpeg: (args, options = {}) =>
        runProgram('ffmpeg', ['-nostdin', '-nostats', '-y', ...args], options),
      runFfprobe: (args) => runProgram('ffprobe', args, { timeoutMs: FFPROBE_TIMEOUT_MS }),
    });
  } finally {
    controller.abort();
    await Promise.all(subprocesses);
  }
}
