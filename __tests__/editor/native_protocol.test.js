import fc from 'fast-check';
import {PUNCTUATION_PRESETS} from '../../src/editor/punctuation_presets';
import {openEditor} from './support/editor_driver';

const SEED = 20270111;
const KEYS = [
  ...'asesas  "\'--..?\n\n',
  'Backspace',
  'Backspace',
  'Undo',
  'as sea\n\nse',
];

function getLetters(text) {
  return text.replace(/[^a-z]/gi, '');
}

/** Models the native input, which drops an update that a newer keystroke overtakes. */
function createNativeInput(buffer) {
  const input = {
    text: buffer.text,
    caret: buffer.selection.end,
    deliverUpdate() {
      input.caret += buffer.text.length - input.text.length;
      input.text = buffer.text;
    },
    pressKey(key) {
      if (key === 'Undo') {
        buffer.undo();
        input.text = buffer.text;
        input.caret = buffer.selection.end;
        return;
      }
      const isDeletion = key === 'Backspace';
      const before = isDeletion
        ? input.text.slice(0, Math.max(0, input.caret - 1))
        : input.text.slice(0, input.caret) + key;
      const text = before + input.text.slice(input.caret);
      if (text !== input.text) {
        Object.assign(input, {text, caret: before.length});
        buffer.handleTextChange({
          text,
          selection: {start: input.caret, end: input.caret},
        });
      }
    },
  };
  return input;
}

function typeWithoutUpdates(keys) {
  const {buffer} = openEditor();
  const input = createNativeInput(buffer);
  [...keys].forEach(input.pressKey);
  return buffer.text;
}

test('no letter is lost, doubled or reordered when updates are dropped', () => {
  const stepArbitrary = fc.record({
    key: fc.constantFrom(...KEYS),
    isDelivered: fc.nat(3).map(value => value > 0),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...PUNCTUATION_PRESETS.map(({code}) => code)),
      fc.constantFrom('', 'Tail.', 'Tail.\n\nEnd.'),
      fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
      (preset, tail, steps) => {
        const {buffer, moveCaret} = openEditor(tail, {preset});
        moveCaret(0);
        const input = createNativeInput(buffer);
        for (const {key, isDelivered} of steps) {
          input.pressKey(key);
          expect(getLetters(buffer.text)).toBe(getLetters(input.text));
          if (isDelivered) {
            input.deliverUpdate();
          }
        }
      },
    ),
    {seed: SEED, numRuns: 600},
  );
});

test('punctuation and paragraphs are right when every update is dropped', () => {
  expect(typeWithoutUpdates('"Wait--"\nNo...')).toBe('“Wait—”\n\nNo…');
});

test('a second Enter counts although it matches the undelivered text', () => {
  expect(typeWithoutUpdates('a\n\nb')).toBe('a\n\n\n\nb');
});

test('a letter typed again after undo is kept', () => {
  const {buffer} = openEditor();
  ['s', 'Undo', 's'].forEach(createNativeInput(buffer).pressKey);
  expect(buffer.text).toBe('s');
});
