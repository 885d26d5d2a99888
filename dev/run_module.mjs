// Usage: node dev/run_module.mjs [NODE_OPTION…] ENTRY_FILE [ARGUMENT…]
//
// Node cannot load the app's source as it is (extensionless imports, JSON
// modules), so this bundles ENTRY_FILE and runs it in a child process.
import {build} from 'esbuild';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const parameters = process.argv.slice(2);
const entryIndex = parameters.findIndex(value => !value.startsWith('--'));
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'deckle-'));
const outputPath = path.join(outputDirectory, 'main.cjs');

try {
  await build({
    entryPoints: [parameters[entryIndex]],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    // As in a release build: MobX and others skip their development checks.
    define: {'process.env.NODE_ENV': '"production"', __DEV__: 'false'},
    logLevel: 'error',
  });
  const {status} = spawnSync(
    process.execPath,
    parameters.with(entryIndex, outputPath),
    {stdio: 'inherit'},
  );
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, {recursive: true});
}
