import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {colord} from 'colord';
import {Platform, TextInput} from 'react-native';
import {StoreContext} from '../../src/components/store_context';
import {BufferInput} from '../../src/components/text/buffer_input';
import {StyledTextInput} from '../../src/components/text/styled_text_input';
import {FONTS} from '../../src/theme';
import {openEditor} from '../editor/support/editor_driver';

const STORE = {services: {StyledTextInput}, settings: {pageFontSize: 18}};

const getInput = () => screen.getByLabelText('Page');
const getNativeView = () => screen.UNSAFE_getByType(TextInput).instance;
const getNativeText = (node = getInput()) =>
  typeof node === 'string' ? node : node.children.map(getNativeText).join('');
const isIos = Platform.OS === 'ios';
const advanceFrame = () => act(() => jest.runOnlyPendingTimers());

function sendLayout(height) {
  fireEvent(getInput(), 'layout', {nativeEvent: {layout: {height}}});
}

function renderInput(markdown) {
  const editor = openEditor(markdown);
  render(
    <StoreContext value={STORE}>
      <BufferInput buffer={editor.buffer} accessibilityLabel="Page" autoFocus />
    </StoreContext>,
  );
  sendLayout(600);
  advanceFrame();
  return editor;
}

function sendSelection(offset) {
  const selection = {start: offset, end: offset};
  fireEvent(getInput(), 'selectionChange', {nativeEvent: {selection}});
}

/** Sends the two events of a keystroke that leaves the caret at the end of `text`. */
function sendKeystroke(text) {
  const selection = {start: text.length, end: text.length};
  fireEvent(getInput(), 'change', {nativeEvent: {text, selection}});
  sendSelection(text.length);
}

function makeBold({buffer, select}, text) {
  act(() => {
    select(text);
    buffer.format.toggleMark('bold');
  });
}

// React Native's Jest preset models the input without these two behaviours.
beforeEach(() => {
  jest.useFakeTimers();
  TextInput.prototype.setSelection = jest.fn();
  TextInput.prototype.isFocused = () => true;
});
afterEach(() => jest.useRealTimers());

test("the nested text equals the buffer's plain text", () => {
  const {buffer} = renderInput(
    '# Dawn\n\nThe *sea*.[^1]\n\n* * *\n\n[^1]: Late.',
  );
  expect(getInput()).toHaveTextContent(buffer.text, {normalizer: text => text});
});

test('a run carries its complete style', () => {
  renderInput('# *Dawn*');
  const run = screen.UNSAFE_getByProps({children: 'Dawn'});
  expect(run.props.style).toMatchObject({
    fontFamily: FONTS.serifBoldItalic,
    fontSize: 23,
    lineHeight: 32,
  });
});

test("after Enter, the keystroke's own selection event leaves the caret in the new paragraph", () => {
  const {buffer} = renderInput('Dusk.');
  sendKeystroke('Dusk.\n');
  expect(buffer.caretParagraph).toEqual({text: '', offset: 0});
});

test('a later selection event moves the caret', () => {
  const {buffer} = renderInput('Dusk');
  sendKeystroke('Dusk.');
  sendSelection(2);
  expect(buffer.selection).toEqual({start: 2, end: 2});
});

test('the selection is restored after a formatting command', () => {
  makeBold(renderInput('The sea.'), 'sea');
  advanceFrame();
  expect(getNativeView().setSelection).toHaveBeenLastCalledWith(4, 7);
});

test.each([
  ['The sea.', false],
  ['The sea 🌊.\n\nDawn.', false],
  ['The sea 🌊.', isIos],
])('formatting %j remounts the input: %s', (markdown, expected) => {
  const editor = renderInput(markdown);
  const view = getNativeView();
  makeBold(editor, 'sea');
  expect(getNativeView() !== view).toBe(expected);
});

test.each([
  ['The sea.\n\nDawn.', false],
  ['The sea 🌊.\n\nDawn.', isIos],
])('formatting %j changes the native text: %s', (markdown, expected) => {
  const editor = renderInput(markdown);
  makeBold(editor, 'sea');
  expect(getNativeText() !== editor.buffer.text).toBe(expected);
});

test('a keystroke after formatting a scene with an emoji adds only its letter', () => {
  const editor = renderInput('The sea 🌊.\n\n*Dawn* came');
  makeBold(editor, 'sea');
  sendKeystroke(`${getNativeText()}.`);
  expect(editor.buffer.serialize().markdown).toContain(
    'The **sea** 🌊.\n\n*Dawn* came.',
  );
});

test("a keystroke leaves the writer's own U+2029 in the text", () => {
  const {buffer} = renderInput('Dusk\u2029fell.\n\nDawn');
  sendKeystroke(`${getNativeText()}.`);
  expect(buffer.text).toBe('Dusk\u2029fell.\n\nDawn.');
});

test('on iOS, text entered in a new paragraph inherits the full line height', () => {
  renderInput('Dusk.');
  sendKeystroke('Dusk.\n');
  const separator = screen.UNSAFE_getAllByProps({children: '\n'}).at(-1);
  expect(separator.props.style.lineHeight).toBe(isIos ? 29 : 14);
});

test('the caret is scrolled into view when the keyboard shortens the input', () => {
  renderInput('Dusk.');
  sendSelection(3);
  sendLayout(300);
  advanceFrame();
  expect(getNativeView().setSelection).toHaveBeenLastCalledWith(3, 3);
});

test.each([
  ['a touch that scrolls', ['touchStart', 'scroll'], true],
  ['a tap after a scroll', ['scroll', 'touchStart'], false],
])('%s is taken from the input: %j, %s', (description, events, expected) => {
  renderInput('Dusk.');
  events.forEach(eventName => fireEvent(getInput(), eventName));
  const container = screen.UNSAFE_getByProps({collapsable: false});
  expect(container.props.onMoveShouldSetResponder()).toBe(expected);
});

test('on Android, the selection is translucent so that its text stays legible', () => {
  renderInput('Dusk.');
  expect(colord(getInput().props.selectionColor).alpha() < 1).toBe(!isIos);
});

test('a restore remounts the input', () => {
  const {buffer} = renderInput('New.');
  const view = getNativeView();
  act(() => buffer.replaceContent({markdown: 'Old.', comments: []}));
  expect(getNativeView() === view).toBe(false);
});
