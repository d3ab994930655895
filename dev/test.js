import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { glob } from 'tinyglobby';
import { runExpo } from './expo.js';

/** Each test file holds a server and its connections, so more would only exhaust PostgreSQL. */
const MOST_FILES_AT_ONCE = 4;

async function finish(child) {
    const [code] = await once(child, 'exit');
    if (code !== 0) process.exitCode = 1;
    return code === 0;
}

const run = (command, ...parameters) =>
    finish(spawn(command, parameters, { stdio: 'inherit' }));

async function runTests(pattern) {
    const files = await glob(pattern, { ignore: '**/node_modules' });
    const concurrency = Math.min(availableParallelism(), MOST_FILES_AT_ONCE);
    return run(
        process.execPath,
        // The app's own modules are written for Metro, so its package.json names no type.
        '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
        '--test',
        '--test-reporter=spec',
        `--test-concurrency=${concurrency}`,
        ...files,
    );
}

// The browser tests need the app exported, which happens while the others run.
const exporting = finish(runExpo('export', '--platform', 'web'));
await runTests('{packages,apps/server,dev}/**/*.test.js');
await run('npm', 'test', '--workspace', 'apps/mobile');
if (await exporting) await runTests('tests/*.test.js');
