import { fileURLToPath } from 'node:url';

/** The source file, relative to src/, of each bundle that the build writes to dist/<name>.js. */
export const ENTRY_POINTS = {
  main: 'main.ts',
  analysis: 'analysis-main.ts',
  operator: 'operator-main.ts',
  relay: 'relay-main.ts',
};

/** Returns the module path and Node options that start an entry point as a process or thread. */
export function getEntryPoint(name: keyof typeof ENTRY_POINTS): {
  path: string;
  execArgv: string[];
} {
  const isSource = import.meta.url.endsWith('.ts');
  const relativePath = isSource ? `../${ENTRY_POINTS[name]}` : `./${name}.js`;
  return {
    path: fileURLToPath(new URL(relativePath, import.meta.url)),
    execArgv: isSource ? ['--import', 'tsx'] : [],
  };
}
