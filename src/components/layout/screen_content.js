import {FlashList} from '@shopify/flash-list';
import {
  startTransition,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {ScrollView, View} from 'react-native';

import {SPACING} from '../../theme';
import {useFocusedFieldScroll} from '../forms/use_focused_field_scroll';
import {useContentMargin} from './use_content_margin';

const DRAW_DISTANCE = 250;
const SCROLL_EVENT_INTERVAL_MS = 16;
// FlashList's default of two rows a pass costs several layouts on first draw.
const FIRST_DRAW = {initialDrawBatchSize: 12};
// FlashList would otherwise scroll to keep a row in view when rows reorder.
const FIXED_SCROLL_POSITION = {disabled: true};

function useScrollProps() {
  const margin = useContentMargin();
  return useMemo(
    () => ({
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: {
        paddingHorizontal: margin,
        paddingBottom: SPACING.xl,
      },
    }),
    [margin],
  );
}

/** Fixed content with the screen's side margins. */
export function ScreenBlock({style, children}) {
  const margin = useContentMargin();
  return <View style={[{paddingHorizontal: margin}, style]}>{children}</View>;
}

/** A ScrollView with the screen's side margins. It keeps a focused field in view. */
export function ScreenScrollView({ref, contentContainerStyle, ...props}) {
  const scrollProps = useScrollProps();
  const scrollViewRef = useRef(null);
  const fieldScrollProps = useFocusedFieldScroll(scrollViewRef, props);
  useImperativeHandle(ref, () => scrollViewRef.current);
  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        contentContainerStyle,
      ]}
      {...props}
      {...fieldScrollProps}
    />
  );
}

/** A FlashList with the screen's side margins. Wrap rows in CardSegment. */
export function ScreenList(props) {
  // The first frame mounts only visible rows. The off-screen buffer follows.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      {...useScrollProps()}
      drawDistance={drawDistance}
      overrideProps={FIRST_DRAW}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      {...props}
    />
  );
}
