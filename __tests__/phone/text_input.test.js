import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, TextInput} from 'react-native';
import {StoreContext} from '../../src/components/store_context';
import {BufferInput} from '../../src/components/text/buffer_input';
import {StyledTextInput} from '../../src/components/text/styled_text_input';
import {FONTS} from '../../src/theme';
import {openEditor} from '../editor/support/editor_driver';

const STORE = {services: {StyledTextInput}, settings: {pageFontSize: 18}};

const getInput = () => screen.getByLabelText('Page');
const getNativeView = () => screen.UNSAFE_getByType(TextInput).instance;
const advanceFrame = () => act(() => jest.runOnlyPendingTimers());

function renderInput(markdown) {
  const editor = openEditor(markdown);
  render(
    <StoreContext value={STORE}>
      <BufferInput buffer={editor.buffer} accessibilityLabel="Page" autoFocus />
    </StoreContext>,
  );
  fireEvent(getInput(), 'layout');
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
  const {buffer, select} = renderInput('The sea.');
  act(() => {
    select('sea');
    buffer.format.toggleMark('bold');
  });
  advanceFrame();
  expect(getNativeView().setSelection).toHaveBeenLastCalledWith(4, 7);
});

test.each([
  ['The sea.', false],
  ['The sea 🌊.', Platform.OS === 'ios'],
])('formatting %j remounts the input: %s', (markdown, expected) => {
  const {buffer, select} = renderInput(markdown);
  const view = getNativeView();
  act(() => {
    select('sea');
    buffer.format.toggleMark('bold');
  });
  expect(getNativeView() !== view).toBe(expected);
});

test('a restore remounts the input', () => {
  const {buffer} = renderInput('New.');
  const view = getNativeView();
  act(() => buffer.replaceContent({markdown: 'Old.', comments: []}));
  expect(getNativeView() === view).toBe(false);
});
