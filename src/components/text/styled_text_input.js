import {memo, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, Text, TextInput, View} from 'react-native';

import {applyAlpha} from '../../theme';
import {useIosRestyling} from './use_ios_restyling';
import {useScrollResponder} from './use_scroll_responder';

const SELECTION_ALPHA = 0.3;
// Above the height of a candidate bar, which appears during composition.
const MIN_KEYBOARD_HEIGHT = 100;

// Android ranks at most 255 overlapping spans, so each run has its whole style.
const Paragraph = memo(
  ({paragraph, getRunStyle, separatorStyle, separatorText}) => (
    <>
      {paragraph.runs.map((run, index) => (
        <Text key={index} style={getRunStyle(paragraph.style, run.styles)}>
          {run.text}
        </Text>
      ))}
      {separatorStyle && (
        <>
          <Text style={getRunStyle(paragraph.style, [])}>{'\n'}</Text>
          <Text style={separatorStyle}>{separatorText}</Text>
        </>
      )}
    </>
  ),
);

// iOS derives a translucent highlight from the colour. Android paints it as it is.
function getSelectionColorProps(color) {
  return Platform.OS === 'android'
    ? {
        selectionColor: applyAlpha(color, SELECTION_ALPHA),
        cursorColor: color,
        selectionHandleColor: color,
      }
    : {selectionColor: color};
}

/**
 * A multiline input that fills its parent, draws styled paragraphs and reports
 * plain text, in which paragraphs are joined by "\n\n".
 *
 * - `paragraphs`: `[{key, style, text, runs: [{text, styles}]}]`.
 * - `getRunStyle(paragraphStyle, runStyles)`: the complete text style of a run.
 * - `separatorStyle`: the text style of the empty line between paragraphs.
 * - `getSelection()`: the `{start, end}` to show when the native view mounts,
 *   and when the keyboard shortens it.
 * - `selectionColor`: the opaque colour of the caret.
 * - `onChange({text, selection})`, `onSelectionChange(selection)`.
 * - `ref`: `focus()`, `blur()`, `isFocused()` and `setSelection(selection)`,
 *   which also scrolls the selection into view.
 *
 * `style`, `placeholder`, `placeholderTextColor`, `keyboardAppearance`,
 * `editable`, `autoFocus`, `accessibilityLabel`, `onFocus` and `onBlur` are
 * TextInput's.
 */
export function StyledTextInput({
  ref,
  paragraphs,
  getRunStyle,
  separatorStyle,
  getSelection,
  selectionColor,
  autoFocus,
  onChange,
  onSelectionChange,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const frameRef = useRef(null);
  const changeSelectionRef = useRef(null);
  const lastLayoutRef = useRef(null);
  const [hasFocus, setHasFocus] = useState(Boolean(autoFocus));
  const scrollResponder = useScrollResponder();
  const {hasFallbackFont, firstSeparatorText, remountKey, normalizeText} =
    useIosRestyling(paragraphs, getRunStyle);

  // Waiting a frame lets a text update of the same commit reach the view first.
  function setSelection({start, end}) {
    cancelAnimationFrame(frameRef.current);
    frameRef.current = requestAnimationFrame(() =>
      inputRef.current?.setSelection(start, end),
    );
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    blur: () => inputRef.current.blur(),
    isFocused: () => inputRef.current.isFocused(),
    setSelection,
  }));
  useEffect(() => () => cancelAnimationFrame(frameRef.current), []);

  function handleChange({nativeEvent: {text, selection}}) {
    cancelAnimationFrame(frameRef.current);
    changeSelectionRef.current = selection;
    onChange({text: normalizeText(text), selection});
  }

  // A change is followed by its own selection, whose offsets predate any
  // automatic change. iOS sends no corrected one, so the repeat is dropped.
  function handleSelectionChange({nativeEvent: {selection}}) {
    const changeSelection = changeSelectionRef.current;
    changeSelectionRef.current = null;
    const isRepeat =
      changeSelection?.start === selection.start &&
      changeSelection.end === selection.end;
    if (!isRepeat && lastLayoutRef.current?.remountKey === remountKey) {
      onSelectionChange(selection);
    }
  }

  // Resizing does not scroll the iOS input, so the keyboard could cover the caret.
  function handleLayout({nativeEvent: {layout}}) {
    const lastLayout = lastLayoutRef.current;
    lastLayoutRef.current = {remountKey, height: layout.height};
    if (
      lastLayout?.remountKey !== remountKey ||
      (hasFocus && lastLayout.height - layout.height >= MIN_KEYBOARD_HEIGHT)
    ) {
      setSelection(getSelection());
    }
  }

  function handleFocus() {
    setHasFocus(true);
    onFocus?.();
  }

  function handleBlur() {
    setHasFocus(false);
    onBlur?.();
  }

  // Text typed at the start of a paragraph inherits the style of the empty line
  // above. iOS keeps that style during dictation and composition, and with a
  // fallback font, so there the line is styled as the paragraph is.
  function getSeparatorStyle({style, text}) {
    return hasFallbackFont || (Platform.OS === 'ios' && text === '')
      ? getRunStyle(style, [])
      : separatorStyle;
  }

  function renderParagraph(paragraph, index) {
    const nextParagraph = paragraphs[index + 1];
    return (
      <Paragraph
        key={paragraph.key}
        paragraph={paragraph}
        getRunStyle={getRunStyle}
        separatorStyle={nextParagraph && getSeparatorStyle(nextParagraph)}
        separatorText={index === 0 ? firstSeparatorText : '\n'}
      />
    );
  }

  return (
    <View {...scrollResponder.containerProps} style={styles.container}>
      <TextInput
        {...inputProps}
        {...scrollResponder.inputProps}
        {...getSelectionColorProps(selectionColor)}
        key={remountKey}
        ref={inputRef}
        multiline
        autoFocus={hasFocus}
        spellCheck
        // Smart insert pads a paste with spaces, which hides it from the clipboard match.
        smartInsertDelete={false}
        disableFullscreenUI
        importantForAutofill="no"
        textAlignVertical="top"
        underlineColorAndroid="transparent"
        onChange={handleChange}
        onSelectionChange={handleSelectionChange}
        onLayout={handleLayout}
        onFocus={handleFocus}
        onBlur={handleBlur}>
        <Text>{paragraphs.map(renderParagraph)}</Text>
      </TextInput>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
