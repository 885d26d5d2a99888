// Builds the release bundle of each platform into build/bundles/ and compiles it
// to Hermes bytecode. Fails if development code is in a bundle.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|e2e|benchmarks|__tests__|node_modules\/(react-dom|react-native-web))\//;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

// hermes-compiler's only Linux binary is for x64.
const HAS_HERMESC = process.platform !== 'linux' || process.arch === 'x64';

const runCommand = (command, parameters) =>
  execFileSync(command, parameters, {stdio: ['ignore', 'ignore', 'inherit']});

function assertNoDevelopmentCode(sourceMapPath) {
  const developmentPaths = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${developmentPaths.join(', ')}`,
    );
  }
}

function buildBundle(platformName) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platformName}.jsbundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platformName}.hbc`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platformName}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platformName}`,
  ]);
  assertNoDevelopmentCode(`${bundlePath}.map`);
  if (!HAS_HERMESC) {
    console.log(`${bundlePath}: not compiled, no hermesc for ${process.arch}`);
    return;
  }
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeInMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeInMegabytes.toFixed(1)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(buildBundle);
