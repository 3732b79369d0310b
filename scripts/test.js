// Lint and every test. With TEST_DATABASE_URL set, the server's tests run on that PostgreSQL as well as embedded.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { chromiumPath } from './chromiumPath.js';
import { ROOT, run } from './commands.js';

const testsIn = (folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => `${folder}/${file}`);
const nodeTest = (...folders) =>
  `node --test --test-reporter=spec --test-concurrency=2 ${folders.flatMap(testsIn).join(' ')}`;

const cwd = path.join(ROOT, 'app');
// Hermes ships no compiler for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

// Longest first, so that the cores finish together.
const CHECKS = [
  ['npx playwright test'],
  ['npx jest --runInBand', { cwd }],
  [nodeTest('rules/tests', 'server/tests'), { env: { TEST_DATABASE_URL: '' } }],
  [`npx expo export --platform ios --platform android --output-dir .expo/phones ${bytecodeFlag}`, { cwd }],
  ...(process.env.TEST_DATABASE_URL ? [[nodeTest('server/tests')]] : []),
  ['node scripts/checkPackage.js'],
  ['npx eslint --max-warnings 0 . && npx prettier --check --log-level warn .'],
];

if (!chromiumPath()) await run('npx playwright install chromium');

const whenCoreIsFree = pLimit(Math.max(2, availableParallelism() - 1));
const outcomes = await Promise.allSettled(
  CHECKS.map(([command, options]) => whenCoreIsFree(run, command, { ...options, isBuffered: true })),
);
const failures = outcomes.filter(({ status }) => status === 'rejected');
failures.forEach(({ reason }) => console.error(reason.message));
console.log(`checks: ${outcomes.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
