import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { FfmpegExitError, withFfmpegRunner } from './ffmpeg-runner';

let workDirectory;

beforeEach(async () => {
  workDirectory = await mkdtemp(path.join(tmpdir(), 'riffcue-test-'));
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(workDirectory, { recursive: true });
});

/** Returns the path of a program named ffmpeg that runs shellScript. */
async function writeProgram(shellScript) {
  const programPath = path.join(workDirectory, 'ffmpeg');
  await writeFile(programPath, `#!/bin/sh\n${shellScript}\n`, { mode: 0o755 });
  return programPath;
}

async function runProgram(shellScript, options) {
  return withFfmpegRunner(await writeProgram(shellScript), { workDirectory }, (runner) =>
    runner.runFfmpeg([], options),
  );
}

it('kills a command at timeoutMs, which is not a decoding failure', async () => {
  const error = await runProgram('exec sleep 600', { timeoutMs: 150 }).catch((cause) => cause);
  expect(error.message).toContain('timed out after 150 milliseconds');
  expect(error).not.toBeInstanceOf(FfmpegExitError);
});

it("hides the server's environment from a command", async () => {
  vi.stubEnv('SIGNING_SECRET', 'private');
  const { stdout } = await runProgram('printf %s "${SIGNING_SECRET-unset}"');
  expect(stdout.toString()).toBe('unset');
});

it('starts a command before its input exists', async () => {
  const readInput = () =>
    vi.waitFor(() => readFile(path.join(workDirectory, 'marker')), { timeout: 30_000 });
  const { stdout } = await runProgram('printf started >partial; mv partial marker; cat', {
    readInput,
  });
  expect(stdout.toString()).toBe('started');
}, 60_000);

it('rejects when readInput rejects, although the command succeeds on empty input', async () => {
  const readInput = () => Promise.reject(new Error('Decoding failed'));
  await expect(runProgram('cat', { readInput })).rejects.toThrow('Decoding failed');
});

it('ends a command that waits for input when callback fails', async () => {
  const error = new Error('Decoding failed');
  const result = withFfmpegRunner(
    await writeProgram('exec sleep 600'),
    { workDirectory },
    (runner) => {
      const input = Promise.reject(error);
      return Promise.all([runner.runFfmpeg([], { readInput: () => input }), input]);
    },
  );
  await expect(result).rejects.toBe(error);
});
