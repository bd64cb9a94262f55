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
  report?: {
    /** Returns the arguments that make the runner write a JSON report to reportPath. */
    getArguments: (reportPath: string) => string[];
    parse: (json: string) => TestCounts;
  };
}

/** Most stages use one core or spend their time waiting, so two run at once. */
const CONCURRENT_STAGE_COUNT = 2;

function parseJestReport(json: string): TestCounts {
  const { numPassedTests, numFailedTests } = JSON.parse(json);
  return { passedCount: numPassedTests, failedCount: numFailedTests };
}

function parsePlaywrightReport(json: string): TestCounts {
  const { expected, unexpected } = JSON.parse(json).stats;
  return { passedCount: expected, failedCount: unexpected };
}

/** The browser tests take longest, so they start first. */
const STAGES: Stage[] = [
  {
    script: 'test:e2e',
    report: { getArguments: () => ['--reporter=list,json'], parse: parsePlaywrightReport },
  },
  { script: 'format:check' },
  { script: 'lint' },
  { script: 'typecheck' },
  {
    script: 'test:unit',
    report: {
      getArguments: (reportPath) => [
        '--reporter=default',
        '--reporter=json',
        `--outputFile=${reportPath}`,
      ],
      parse: parseJestReport,
    },
  },
  {
    script: 'test:components',
    report: {
      getArguments: (reportPath) => ['--json', `--outputFile=${reportPath}`],
      parse: parseJestReport,
    },
  },
];

/** A stage that exits with an error but reports no failed test counts as one failure. */
async function runStage({ script, report }: Stage): Promise<TestCounts> {
  const reportDirectory = await mkdtemp(path.join(tmpdir(), 'riffcue-report-'));
  const reportPath = path.join(reportDirectory, 'report.json');
  console.log(`${script} started`);
  const { all, failed, durationMs } = await execa(
    'npm',
    ['run', script, '--', ...(report?.getArguments(reportPath) ?? [])],
    {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
      stdin: 'ignore',
      all: true,
      reject: false,
    },
  );
  console.log(
    `${all}\n${script} ${failed ? 'FAILED' : 'succeeded'} in ${Math.round(durationMs / 1000)} s`,
  );
  const counts = report && (await readFile(reportPath, 'utf8').then(report.parse, () => null));
  await rm(reportDirectory, { recursive: true });
  return {
    passedCount: counts?.passedCount ?? 0,
    failedCount: Math.max(counts?.failedCount ?? 0, Number(failed)),
  };
}

const pendingStages = STAGES.values();
let passedCount = 0;
let failedCount = 0;
await Promise.all(
  Array.from({ length: CONCURRENT_STAGE_COUNT }, async () => {
    for (const stage of pendingStages) {
      const counts = await runStage(stage);
      passedCount += counts.passedCount;
      failedCount += counts.failedCount;
    }
  }),
);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
