import { tmpdir } from 'node:os';

import { type FfmpegRunner, withFfmpegRunner } from './ffmpeg-runner';
import { StartupError } from '../../../infra/startup-error';

/** The libavformat version of ffmpeg 5.1. A build from git reports no release number. */
const MIN_LIBAVFORMAT_VERSION = { major: 59, minor: 27 };

const REQUIRED_COMPONENTS = [
  { kind: 'encoder', listOption: '-encoders', names: 'libx264 aac' },
  { kind: 'decoder', listOption: '-decoders', names: 'h264 hevc aac' },
  { kind: 'bitstream filter', listOption: '-bsfs', names: 'filter_units noise setts' },
  {
    kind: 'filter',
    listOption: '-filters',
    names: 'aresample ebur128 fps lut3d pan scale setparams setsar sidedata tpad',
  },
];

const REMEDY =
  'Install ffmpeg 5.1 or later (Debian: sudo apt install ffmpeg; macOS: brew install ffmpeg), or set FFMPEG_PATH.';

function isVersionSupported(versionOutput: string): boolean {
  const [, major = 0, minor = 0] =
    /libavformat +(\d+)\. *(\d+)/.exec(versionOutput)?.map(Number) ?? [];
  return (major - MIN_LIBAVFORMAT_VERSION.major || minor - MIN_LIBAVFORMAT_VERSION.minor) >= 0;
}

async function listMissingComponents(runner: FfmpegRunner): Promise<string[]> {
  const missingLists = await Promise.all(
    REQUIRED_COMPONENTS.map(async ({ kind, listOption, names }) => {
      const listing = (await runner.runFfmpeg([listOption])).stdout.toString();
      // A line holds optional capability flags, the name and an optional description.
      const isListed = (name: string): boolean =>
        new RegExp(`^( \\S+ +)?${name}( |$)`, 'm').test(listing);
      return names.split(' ').flatMap((name) => (isListed(name) ? [] : `the ${name} ${kind}`));
    }),
  );
  return missingLists.flat();
}

async function findInstallationProblem(runner: FfmpegRunner): Promise<string | null> {
  const [ffmpegResult, ffprobeResult] = await Promise.allSettled([
    runner.runFfmpeg(['-version']),
    runner.runFfprobe(['-version']),
  ]);
  if (ffmpegResult.status === 'rejected') return 'cannot be run';
  if (ffprobeResult.status === 'rejected') return 'has no ffprobe beside it';
  if (!isVersionSupported(ffmpegResult.value.stdout.toString())) return 'is too old';
  const missingComponents = await listMissingComponents(runner);
  return missingComponents.length > 0 ? `lacks ${missingComponents.join(', ')}` : null;
}

export async function checkFfmpegPrerequisites(ffmpegPath: string): Promise<void> {
  const problem = await withFfmpegRunner(
    ffmpegPath,
    { workDirectory: tmpdir() },
    findInstallationProblem,
  );
  if (problem) throw new StartupError(`"${ffmpegPath}" ${problem}. ${REMEDY}`);
}
