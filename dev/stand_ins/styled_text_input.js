import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import {flushSync} from 'react-dom';
import {StyleSheet} from 'react-native';
import {toCss} from './styled_text/draw_paragraphs';
import './styled_text/styled_text.css';
import {TextView} from './styled_text/text_view';

/** The preview's twin of src/components/text/styled_text_input.js. */
export function StyledTextInput({
  ref,
  paragraphs,
  getRunStyle,
  separatorStyle,
  getSelection,
  style,
  placeholder,
  placeholderTextColor,
  selectionColor,
  editable = true,
  autoFocus,
  accessibilityLabel,
  onChange,
  onSelectionChange,
  onFocus,
  onBlur,
}) {
  const rootRef = useRef(null);
  const viewRef = useRef(null);

  // The view cancels the browser's edit, so the redraw must precede the next key.
  const handleChange = useEffectEvent(event =>
    flushSync(() => onChange(event)),
  );
  const handleSelectionChange = useEffectEvent(onSelectionChange);
  const showInitialSelection = useEffectEvent(() => {
    viewRef.current.setSelection(getSelection());
    if (autoFocus) {
      viewRef.current.focus();
    }
  });

  useLayoutEffect(() => {
    const view = new TextView(rootRef.current, {
      onChange: event => handleChange(event),
      onSelectionChange: selection => handleSelectionChange(selection),
    });
    viewRef.current = view;
    return () => view.destroy();
  }, []);

  useLayoutEffect(
    () => viewRef.current.update({paragraphs, getRunStyle}),
    [paragraphs, getRunStyle],
  );
  useLayoutEffect(() => showInitialSelection(), []);

  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current.focus(),
    blur: () => rootRef.current.blur(),
    isFocused: () => viewRef.current.isFocused(),
    setSelection: selection => viewRef.current.setSelection(selection),
  }));

  const inputStyle = StyleSheet.flatten(style);
  return (
    <div
      ref={rootRef}
      className="styled-text"
      role="textbox"
      tabIndex={0}
      contentEditable={editable}
      aria-label={accessibilityLabel}
      aria-multiline
      aria-readonly={!editable}
      aria-placeholder={placeholder}
      data-empty={paragraphs.length === 1 && paragraphs[0].text === ''}
      style={{
        ...toCss(inputStyle),
        paddingTop: inputStyle.paddingTop,
        paddingBottom: inputStyle.paddingBottom,
        paddingInline: inputStyle.paddingHorizontal,
        caretColor: selectionColor,
        '--paragraph-gap': `${separatorStyle.lineHeight}px`,
        '--selection-color': selectionColor,
        '--placeholder-color': placeholderTextColor,
      }}
      onFocus={() => onFocus?.()}
      onBlur={() => onBlur?.()}
    />
  );
}
