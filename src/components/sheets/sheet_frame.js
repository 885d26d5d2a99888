import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import {OPACITY, useTheme} from '../../theme';
import {useDismissHandler} from '../use_dismiss_handler';
import {SheetEntryContext, useSheets} from './sheet_context';

const OPEN_SPRING = {
  stiffness: 700,
  damping: 50,
  mass: 1,
  overshootClamping: true,
};
const INITIAL_TRANSLATE_FACTOR = 0.6;
const DOUBLE_TAP_INTERVAL_MS = 400;
const HIDDEN_FROM_ACCESSIBILITY = {
  accessible: false,
  focusable: false,
  'aria-hidden': true,
};

/**
 * Animates one entry of the SheetStack, and routes every way of dismissing it
 * through the Sheet's `isDirty` and `isDismissible`.
 *
 * ActionSheet repositions only when its content resizes. Its container is
 * therefore transparent and fills the host, with the Sheet at the bottom, so
 * that rotation and the keyboard always resize it.
 */
export function SheetFrame({entry, isTopmost}) {
  const sheets = useSheets();
  const {colors} = useTheme();
  const actionSheetRef = useRef(null);
  const guardRef = useRef({isDirty: false, isDismissible: true});
  const [openTime] = useState(() => performance.now());

  const close = useCallback(
    result => {
      sheets.markClosing(entry);
      actionSheetRef.current?.hide();
      entry.resolve(result);
    },
    [entry, sheets],
  );

  const dismiss = useCallback(async () => {
    const {isDirty, isDismissible} = guardRef.current;
    if (sheets.topEntry !== entry || !isDismissible) {
      return;
    }
    if (!isDirty || (await sheets.confirmDiscard())) {
      close();
    }
  }, [close, entry, sheets]);

  // A double tap on the control that opens the sheet must not close it again.
  function handleBackdropPress() {
    if (performance.now() - openTime > DOUBLE_TAP_INTERVAL_MS) {
      dismiss();
    }
  }

  // ActionSheet reports a swipe and the back button alike, and keeps its back
  // listener after closing. Only a clean sheet on top may close itself.
  const handleCloseRequest = useCallback(() => {
    const {isDirty, isDismissible} = guardRef.current;
    return sheets.topEntry === entry && isDismissible && !isDirty;
  }, [entry, sheets]);

  const handleBeforeClose = useCallback(
    () => sheets.markClosing(entry),
    [entry, sheets],
  );

  const handleClose = useCallback(() => {
    sheets.removeEntry(entry);
    entry.resolve(undefined);
  }, [entry, sheets]);

  useEffect(() => actionSheetRef.current.show(), []);
  useDismissHandler(dismiss, isTopmost);

  const context = useMemo(() => ({guardRef, dismiss}), [dismiss]);
  const content = useMemo(
    () => <entry.Component {...entry.props} close={close} />,
    [close, entry],
  );
  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isTopmost && styles.inert]}>
      <ActionSheet
        ref={actionSheetRef}
        isModal={false}
        gestureEnabled
        keyboardHandlerEnabled={false}
        useBottomSafeAreaPadding={false}
        overdrawEnabled={false}
        disableElevation
        CustomHeaderComponent={
          <Pressable
            {...HIDDEN_FROM_ACCESSIBILITY}
            onPress={handleBackdropPress}
            style={styles.spacer}
          />
        }
        closeOnTouchBackdrop={false}
        onTouchBackdrop={handleBackdropPress}
        backdropProps={HIDDEN_FROM_ACCESSIBILITY}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={OPACITY.scrim}
        openAnimationConfig={OPEN_SPRING}
        initialTranslateFactor={INITIAL_TRANSLATE_FACTOR}
        containerStyle={[
          styles.container,
          {backgroundColor: colors.transparent},
        ]}
        onRequestClose={handleCloseRequest}
        onBeforeClose={handleBeforeClose}
        onClose={handleClose}>
        <SheetEntryContext value={context}>{content}</SheetEntryContext>
      </ActionSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // A closing sheet absorbs the second tap of a double tap.
  inert: {pointerEvents: 'box-only'},
  container: {height: '100%'},
  spacer: {flexGrow: 1, minHeight: 8},
});
