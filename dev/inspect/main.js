import path from 'node:path';
import {parseArgs} from 'node:util';
import {AppError} from '../../src/domain/app_error';
import {PUNCTUATION_PRESETS} from '../../src/editor/punctuation_presets';
import {i18n} from '../../src/locales';
import {inspectDirectory} from './inspect_directory';
import {readDirectory} from './read_directory';

const USAGE =
  'Usage: npm run -s inspect -- DIRECTORY [--input-text TEXT] [--preset CODE]';
const PRESET_CODES = PUNCTUATION_PRESETS.map(preset => preset.code);
const OPTIONS = {'input-text': {type: 'string'}, preset: {type: 'string'}};

function parseArguments() {
  // Strict parsing would refuse a TEXT that starts with a dash, as dialogue does.
  const {values, positionals} = parseArgs({options: OPTIONS, strict: false});
  const hasInvalidOption = Object.entries(values).some(
    ([name, value]) => !(name in OPTIONS) || typeof value !== 'string',
  );
  if (hasInvalidOption || positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const {preset, 'input-text': inputText} = values;
  if (preset !== undefined && !PRESET_CODES.includes(preset)) {
    throw new Error(
      `Unknown preset=${preset}; expected one of ${PRESET_CODES.join(', ')}`,
    );
  }
  const directoryPath = path.resolve(
    process.env.INIT_CWD ?? '',
    positionals[0],
  );
  return {directoryPath, inputText, preset};
}

async function runInspect() {
  const {directoryPath, ...options} = parseArguments();
  const result = await inspectDirectory(readDirectory(directoryPath), options);
  console.log(JSON.stringify(result, null, 2));
}

runInspect().catch(error => {
  console.error(
    error instanceof AppError
      ? i18n.t(`errors.${error.code}`, error.params)
      : error.message,
  );
  process.exitCode = 1;
});
