import {FlashList} from '@shopify/flash-list';
import {startTransition, useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';

import {SPACING} from '../../theme';
import {useContentMargin} from './use_content_margin';

const DRAW_DISTANCE = 250;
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

/** A ScrollView with the screen's side margins. */
export function ScreenScrollView({contentContainerStyle, ...props}) {
  const scrollProps = useScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        contentContainerStyle,
      ]}
      {...props}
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
