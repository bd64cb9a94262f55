/** `npm test`: runs every check and test runner, and prints the combined count last. */
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface Stage {
  script: string;
  scriptArguments?: string[];
  /** Reads the JSON report that scriptArguments make the runner write to reportPath. */
  parseReport?: (json: string) => TestCounts;
}

const reportDirectory = await mkdtemp(path.join(tmpdir(), 'riffcue-reports-'));
const reportPath = path.join(reportDirectory, 'report.json');

function parseJestReport(json: string): TestCounts {
  const { numPassedTests, numFailedTests } = JSON.parse(json);
  return { passedCount: numPassedTests, failedCount: numFailedTests };
}

function parsePlaywrightReport(json: string): TestCounts {
  const { expected, unexpected } = JSON.parse(json).stats;
  return { passedCount: expected, failedCount: unexpected };
}

const STAGES: Stage[] = [
  { script: 'format:check' },
  { script: 'lint' },
  { script: 'typecheck' },
  {
    script: 'test:unit',
    scriptArguments: ['--reporter=default', '--reporter=json', `--outputFile=${reportPath}`],
    parseReport: parseJestReport,
  },
  {
    script: 'test:components',
    scriptArguments: ['--json', `--outputFile=${reportPath}`],
    parseReport: parseJestReport,
  },
  {
    script: 'test:e2e',
    scriptArguments: ['--reporter=list,json'],
    parseReport: parsePlaywrightReport,
  },
];

/** A stage that exits with an error but reports no failed test counts as one failure. */
async function runStage({ script, scriptArguments = [], parseReport }: Stage): Promise<TestCounts> {
  await rm(reportPath, { force: true });
  const { failed, durationMs } = await execa('npm', ['run', script, '--', ...scriptArguments], {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  console.log(`${script} ${failed ? 'FAILED' : 'succeeded'} in ${Math.round(durationMs / 1000)} s`);
  const counts = parseReport && (await readFile(reportPath, 'utf8').then(parseReport, () => null));
  return {
    passedCount: counts?.passedCount ?? 0,
    failedCount: Math.max(counts?.failedCount ?? 0, Number(failed)),
  };
}

let passedCount = 0;
let failedCount = 0;
for (const stage of STAGES) {
  const counts = await runStage(stage);
  passedCount += counts.passedCount;
  failedCount += counts.failedCount;
}
await rm(reportDirectory, { recursive: true });
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
