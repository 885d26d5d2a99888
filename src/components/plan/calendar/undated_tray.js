import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {createThemedStyles, SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Chip} from '../../controls/chip';
import {ScreenList} from '../../layout/screen_content';
import {useContentMargin} from '../../layout/use_content_margin';
import {GripIcon} from '../../reorder/grip_icon';
import {useDragGesture} from '../../use_drag_gesture';

const MAX_CHIP_WIDTH = 240;

const getId = item => item.id;

function TrayChip({item, isDragged, startDrag, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {gesture, handlePress} = useDragGesture({
    startDrag: point => startDrag(item, point),
    onPress: () => onPress(item),
    isVerticalOnly: true,
  });
  const {title} = item.source;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View
        collapsable={false}
        style={[styles.chip, isDragged && styles.lifted]}>
        <Chip
          icon={GripIcon}
          label={title}
          accessibilityLabel={t('plan.actions.setDateFor', {name: title})}
          onPress={handlePress}
        />
      </View>
    </GestureDetector>
  );
}

/** A strip of undated `items`: a swipe scrolls it, and a pull upwards drags one. */
export function UndatedTray({items, draggedItem, startDrag, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const margin = useContentMargin();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.tray}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="textSecondary"
        style={{paddingHorizontal: margin + SPACING.xs}}>
        {t('plan.calendar.tray')}
      </AppText>
      <View style={{height: SIZES.touchTarget * Math.max(fontScale, 1)}}>
        <ScreenList
          horizontal
          data={items}
          keyExtractor={getId}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{paddingHorizontal: margin}}
          renderItem={({item}) => (
            <TrayChip
              item={item}
              isDragged={item.id === draggedItem?.id}
              startDrag={startDrag}
              onPress={onPress}
            />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tray: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.border,
  },
  chip: {maxWidth: MAX_CHIP_WIDTH, paddingRight: SPACING.sm},
  // It stays mounted under the gesture, while DragPreview stands for it.
  lifted: {opacity: 0},
}));
