import {observer} from 'mobx-react';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZES, SPACING, useTheme} from '../../theme';
import {useStore} from '../store_context';
import {useManuscriptStyles} from './manuscript_styles';

/**
 * Shows and edits an EditorBuffer in a centred column, filling its parent and
 * scrolling by itself.
 *
 * Two inputs may show one buffer. Give `isActive={false}` to the one that the
 * toolbar does not act on, so that commands leave its caret and scroll alone.
 * `ref` has `focus()` and `isFocused()`.
 */
export const BufferInput = observer(function BufferInputView({
  ref,
  buffer,
  accessibilityLabel,
  placeholder,
  isReadOnly = false,
  isActive = true,
  autoFocus = false,
  onFocus,
  onBlur,
}) {
  const {services, settings} = useStore();
  const {colors, isDark} = useTheme();
  const {getRunStyle, separatorStyle} = useManuscriptStyles(
    settings.pageFontSize,
  );
  const inputRef = useRef(null);
  const ownSelectionRef = useRef(null);
  const [hasFocus, setHasFocus] = useState(autoFocus && !isReadOnly);
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const windowWidth = useWindowDimensions().width;
  const {contentKey, selectionRequest} = buffer;
  const appliedRequestRef = useRef(selectionRequest);

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    isFocused: () => inputRef.current.isFocused(),
  }));

  useEffect(() => {
    if (isActive && appliedRequestRef.current !== selectionRequest) {
      ownSelectionRef.current = null;
      inputRef.current.setSelection(buffer.selection);
    }
    appliedRequestRef.current = selectionRequest;
  }, [buffer, isActive, selectionRequest]);

  useEffect(() => {
    ownSelectionRef.current = null;
  }, [contentKey]);

  function handleChange(event) {
    ownSelectionRef.current = null;
    buffer.handleTextChange(event);
  }

  // An update from the other input also moves this one's native selection, so it
  // reaches the buffer only once this input has focus.
  function handleSelectionChange(selection) {
    ownSelectionRef.current = selection;
    if (inputRef.current?.isFocused()) {
      buffer.setSelection(selection);
    }
  }

  function handleFocus() {
    setHasFocus(true);
    if (ownSelectionRef.current) {
      buffer.setSelection(ownSelectionRef.current);
    }
    buffer.clearRevealedRange();
    onFocus?.();
  }

  function handleBlur() {
    setHasFocus(false);
    onBlur?.();
  }

  const paddingHorizontal = Math.max(
    SPACING.page,
    ((measuredWidth ?? windowWidth) - SIZES.textColumn) / 2,
  );
  return (
    <View
      style={styles.container}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <services.StyledTextInput
        key={contentKey}
        ref={inputRef}
        paragraphs={buffer.paragraphs}
        getRunStyle={getRunStyle}
        separatorStyle={separatorStyle}
        getSelection={() => buffer.selection}
        style={[styles.input, getRunStyle('body', []), {paddingHorizontal}]}
        accessibilityLabel={accessibilityLabel}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        editable={!isReadOnly}
        autoFocus={hasFocus}
        onChange={handleChange}
        onSelectionChange={handleSelectionChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
  input: {flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg},
});
