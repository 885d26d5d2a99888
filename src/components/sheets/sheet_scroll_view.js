import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {
  Gesture,
  GestureDetector,
  LegacyScrollView,
} from 'react-native-gesture-handler';

import {createThemedStyles, SIZES} from '../../theme';
import {useFocusedFieldScroll} from '../forms/use_focused_field_scroll';
import {useOverflow} from './use_overflow';

// The sheet's swipe activates sooner than a native control's own drag, and
// would cancel it. This makes the swipe wait until the touch ends.
function SwipeBlocker({swipeRefs, children}) {
  const [gesture] = useState(() =>
    Gesture.Native().blocksExternalGesture(...swipeRefs),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

/**
 * A ScrollView that shares touches with the sheet's swipe. For a FlashList in
 * a sheet, pass it as `renderScrollComponent`. ActionSheet's own ScrollView
 * passes `simultaneousHandlers`, which in Gesture Handler 3 only the legacy
 * component accepts. With `blocksSwipe`, a drag inside never moves the sheet.
 * Rules above and below mark content that continues out of view.
 */
export function SheetScrollView({
  ref,
  blocksSwipe,
  onScroll,
  onLayout,
  onContentSizeChange,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const handlers = useScrollHandlers();
  const overflow = useOverflow(handlers.ref);
  const fieldScrollProps = useFocusedFieldScroll(handlers.ref, {
    onScroll(event) {
      handlers.onScroll(event);
      onScroll?.(event);
    },
    onLayout(event) {
      handlers.onLayout();
      overflow.setViewportHeight(event.nativeEvent.layout.height);
      onLayout?.(event);
    },
  });
  useImperativeHandle(ref, () => handlers.ref.current);
  return (
    <LegacyScrollView
      keyboardShouldPersistTaps="handled"
      bounces={false}
      onContentSizeChange={(width, height) => {
        overflow.setContentHeight(height);
        onContentSizeChange?.(width, height);
      }}
      style={[overflow.isOverflowing && styles.overflowing, style]}
      {...props}
      {...handlers}
      {...fieldScrollProps}>
      {blocksSwipe ? (
        <SwipeBlocker swipeRefs={handlers.simultaneousHandlers}>
          {children}
        </SwipeBlocker>
      ) : (
        children
      )}
    </LegacyScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overflowing: {
    borderTopWidth: SIZES.border,
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
}));
