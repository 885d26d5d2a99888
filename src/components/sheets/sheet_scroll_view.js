import {useImperativeHandle} from 'react';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';

/**
 * A ScrollView that shares touches with the sheet's swipe. For a FlashList in
 * a sheet, pass it as `renderScrollComponent`. ActionSheet's own ScrollView
 * passes `simultaneousHandlers`, which in Gesture Handler 3 only the legacy
 * component accepts.
 */
export function SheetScrollView({ref, onScroll, onLayout, ...props}) {
  const handlers = useScrollHandlers();
  useImperativeHandle(ref, () => handlers.ref.current);
  return (
    <LegacyScrollView
      keyboardShouldPersistTaps="handled"
      bounces={false}
      {...props}
      {...handlers}
      onScroll={event => {
        handlers.onScroll(event);
        onScroll?.(event);
      }}
      onLayout={event => {
        handlers.onLayout();
        onLayout?.(event);
      }}
    />
  );
}
