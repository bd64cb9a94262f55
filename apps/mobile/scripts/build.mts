import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(projectDirectory, 'dist');

const PRODUCTION_SOURCE_PATTERN = /^\/(apps\/mobile|packages)\//;
/** Metro's generated modules have no path, and a NUL prefix or a bare name instead. */
const EXTERNAL_SOURCE_PATTERN = /^[^/]|\/node_modules\//;
const PREBUILD_INPUT_NAMES = ['app.json', 'assets', 'package.json', 'plugins'];

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Riffcue/Info.plist';

/** The first groups of the matches of each pattern must be exactly expectedNames, in any order. */
const CAPABILITY_CHECKS = [
  {
    filePath: ANDROID_MANIFEST_PATH,
    pattern: /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g,
    expectedNames: [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  {
    filePath: INFO_PLIST_PATH,
    pattern: /<key>NS(\w+)UsageDescription/g,
    // LocalNetwork serves debug builds; a build phase removes it from a release.
    expectedNames: ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'],
  },
  {
    filePath: INFO_PLIST_PATH,
    pattern: /<string>(audio|fetch|location|processing|remote-notification|voip)</g,
    expectedNames: ['processing'],
  },
];

const EXPECTED_TEXTS_BY_NATIVE_FILE = {
  // A right-to-left layout would mirror the timelines but not their drawings and translations.
  'android/app/src/main/res/values/strings.xml': ['supportsRTL" translatable="false">false<'],
  [ANDROID_MANIFEST_PATH]: ['android:scheme="riffcue"', 'android:scheme="app.riffcue"'],
  [INFO_PLIST_PATH]: [
    'BGTaskSchedulerPermittedIdentifiers',
    '<string>riffcue</string>',
    '<string>app.riffcue</string>',
  ],
};

function runExpo(directory: string, expoArguments: string[]): void {
  execFileSync('expo', expoArguments, {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

async function checkBundleSources(platform: string): Promise<void> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${bundleDirectory} holds no source map`);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(bundleDirectory, mapName), 'utf8'),
  );

  const ownPaths = sources.filter((source) => !EXTERNAL_SOURCE_PATTERN.test(source));
  const unexpectedPaths = ownPaths.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source));
  if (!ownPaths.includes('/apps/mobile/index.ts'))
    throw new Error(`${mapName} does not list the production entry`);
  if (unexpectedPaths.length > 0)
    throw new Error(
      `The ${platform} bundle holds non-production files: ${unexpectedPaths.join(', ')}`,
    );
  console.log(
    `The ${platform} bundle holds ${ownPaths.length} source files and nothing from dev/.`,
  );
}

async function checkCapabilities(directory: string): Promise<void> {
  for (const { filePath, pattern, expectedNames } of CAPABILITY_CHECKS) {
    const content = await readFile(path.join(directory, filePath), 'utf8');
    const names = Array.from(content.matchAll(pattern), ([, name]) => name);
    if (!isDeepStrictEqual(new Set(names), new Set(expectedNames))) {
      throw new Error(`The generated ${filePath} declares ${names}; expected ${expectedNames}`);
    }
  }
}

/** Runs in a copy of the project, because prebuild rewrites package.json, ios/ and android/. */
async function checkPrebuild(): Promise<void> {
  const copyDirectory = path.join(outputDirectory, 'prebuild');
  try {
    for (const name of PREBUILD_INPUT_NAMES) {
      await cp(path.join(projectDirectory, name), path.join(copyDirectory, name), {
        recursive: true,
      });
    }
    runExpo(copyDirectory, ['prebuild', '--no-install']);
    for (const [filePath, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_NATIVE_FILE)) {
      const content = await readFile(path.join(copyDirectory, filePath), 'utf8');
      const missingText = expectedTexts.find((text) => !content.includes(text));
      if (missingText) throw new Error(`The generated ${filePath} lacks ${missingText}`);
    }
    await checkCapabilities(copyDirectory);
    console.log('The generated native projects declare the expected permissions and no others.');
  } finally {
    await rm(copyDirectory, { recursive: true, force: true });
  }
}

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runExpo(projectDirectory, ['export', '--source-maps', ...bytecodeArguments]);
await checkBundleSources('ios');
await checkBundleSources('android');
await checkPrebuild();
