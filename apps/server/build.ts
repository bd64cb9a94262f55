import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

import { ENTRY_POINTS } from './src/infra/entry-points';

const serverDirectory = import.meta.dirname;
const outputDirectory = path.join(serverDirectory, 'dist');
const PRODUCTION_SOURCE_PATTERN = /^(apps\/server\/src|packages)\//;

/** Workspace packages are TypeScript source, so they are bundled. All others load at run time. */
const externalizeDependencies: Plugin = {
  name: 'externalize-dependencies',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[^./]/ }, (module) =>
      module.path.startsWith('@riffcue/') ? undefined : { external: true },
    );
  },
};

await rm(outputDirectory, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: path.join(serverDirectory, '../..'),
  entryPoints: Object.entries(ENTRY_POINTS).map(([name, sourcePath]) => ({
    in: path.join(serverDirectory, 'src', sourcePath),
    out: name,
  })),
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
  plugins: [externalizeDependencies],
});

const inputPaths = Object.keys(metafile.inputs);
const unexpectedPaths = inputPaths.filter(
  (inputPath) => !PRODUCTION_SOURCE_PATTERN.test(inputPath),
);
if (unexpectedPaths.length > 0) {
  await rm(outputDirectory, { recursive: true });
  throw new Error(`The server bundle holds non-production files: ${unexpectedPaths.join(', ')}`);
}
console.log(`The server bundle holds ${inputPaths.length} source files and nothing from dev/.`);
