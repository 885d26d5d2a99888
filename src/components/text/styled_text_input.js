import {memo, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, Text, TextInput} from 'react-native';

// Characters outside the scripts and punctuation that the manuscript font has.
const FALLBACK_FONT_CHARACTER =
  /[^\t\n -\u052f\u1e00-\u1fff\u2010-\u2027\u2030-\u20bf]/;

// Android ranks at most 255 overlapping spans, so each run has its whole style.
const Paragraph = memo(({paragraph, isLast, getRunStyle, separatorStyle}) => (
  <>
    {paragraph.runs.map((run, index) => (
      <Text key={index} style={getRunStyle(paragraph.style, run.styles)}>
        {run.text}
      </Text>
    ))}
    {!isLast && (
      <>
        <Text style={getRunStyle(paragraph.style, [])}>{'\n'}</Text>
        <Text style={separatorStyle}>{'\n'}</Text>
      </>
    )}
  </>
));

/** Returns true if iOS would ignore the update, as it does for styles alone. */
function isIgnoredUpdate(previous, next) {
  return (
    Platform.OS === 'ios' &&
    previous.paragraphs.length === next.paragraphs.length &&
    next.paragraphs.every(
      ({text}, index) => text === previous.paragraphs[index].text,
    ) &&
    next.paragraphs.some(({text}) => FALLBACK_FONT_CHARACTER.test(text))
  );
}

/** Returns a key that changes when only a remount can show the new styles. */
function useRemountKey(paragraphs, getRunStyle) {
  const [previous, setPrevious] = useState({paragraphs, getRunStyle, key: 0});
  if (
    previous.paragraphs === paragraphs &&
    previous.getRunStyle === getRunStyle
  ) {
    return previous.key;
  }
  const key = previous.key + (isIgnoredUpdate(previous, {paragraphs}) ? 1 : 0);
  setPrevious({paragraphs, getRunStyle, key});
  return key;
}

/**
 * A multiline input that draws styled paragraphs and reports plain text, in
 * which paragraphs are joined by "\n\n".
 *
 * - `paragraphs`: `[{key, style, text, runs: [{text, styles}]}]`.
 * - `getRunStyle(paragraphStyle, runStyles)`: the complete text style of a run.
 * - `separatorStyle`: the text style of the empty line between paragraphs.
 * - `getSelection()`: the `{start, end}` to show when the native view mounts.
 * - `onChange({text, selection})`, `onSelectionChange(selection)`.
 * - `ref`: `focus()`, `blur()`, `isFocused()` and `setSelection(selection)`,
 *   which also scrolls the selection into view.
 *
 * `style`, `placeholder`, `placeholderTextColor`, `selectionColor`, `editable`,
 * `autoFocus`, `accessibilityLabel`, `onFocus` and `onBlur` are TextInput's.
 */
export function StyledTextInput({
  ref,
  paragraphs,
  getRunStyle,
  separatorStyle,
  getSelection,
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
  const laidOutKeyRef = useRef(null);
  const [hasFocus, setHasFocus] = useState(Boolean(autoFocus));
  const remountKey = useRemountKey(paragraphs, getRunStyle);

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
    onChange({text, selection});
  }

  // A change is followed by its own selection, whose offsets predate any
  // automatic change. iOS sends no corrected one, so the repeat is dropped.
  function handleSelectionChange({nativeEvent: {selection}}) {
    const changeSelection = changeSelectionRef.current;
    changeSelectionRef.current = null;
    const isRepeat =
      changeSelection?.start === selection.start &&
      changeSelection.end === selection.end;
    if (!isRepeat && laidOutKeyRef.current === remountKey) {
      onSelectionChange(selection);
    }
  }

  function handleLayout() {
    if (laidOutKeyRef.current !== remountKey) {
      laidOutKeyRef.current = remountKey;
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

  return (
    <TextInput
      {...inputProps}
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
      <Text>
        {paragraphs.map((paragraph, index) => (
          <Paragraph
            key={paragraph.key}
            paragraph={paragraph}
            isLast={index === paragraphs.length - 1}
            getRunStyle={getRunStyle}
            separatorStyle={separatorStyle}
          />
        ))}
      </Text>
    </TextInput>
  );
}
