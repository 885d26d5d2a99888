import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {SIZES} from '../../../theme';
import {CardSegment} from '../../cells/card';
import {Row} from '../../cells/row';
import {IconButton} from '../../controls/icon_button';
import {joinDetails} from '../../formatting';
import {GripIcon} from '../../reorder/grip_icon';
import {useStore} from '../../store_context';
import {useDragGesture} from '../../use_drag_gesture';
import {getShownBookTitle} from '../item_labels';
import {ItemMarker} from '../item_marker';

/**
 * A scene or an event beside the month grid. Its grip drags it to a day, and a
 * tap on the grip changes its date without a drag.
 */
export const AgendaRow = observer(function AgendaRow({
  row: {item, isFirst, isLast},
  shownDate,
  actions,
  startDrag,
}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const {title} = item.source;
  const isOutside = project.plan.isOutsideCalendar(item.date);
  const {gesture, handlePress} = useDragGesture({
    startDrag: point => startDrag(item, point),
    onPress: () =>
      item.date
        ? actions.showDateMenu(item)
        : actions.chooseDate(item, shownDate),
  });
  const gripLabel = item.date ? 'common.moreFor' : 'plan.actions.setDateFor';

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row
        title={title}
        subtitle={joinDetails(
          isOutside && project.plan.formatStoryDate(item.date),
          item.kind === 'event' && t('plan.event.kind'),
          getShownBookTitle(project, item),
        )}
        icon={isOutside && TriangleAlert}
        iconColor="warning"
        leading={!isOutside && <ItemMarker item={item} />}
        onPress={() => actions.openItem(item)}
        accessory={
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <IconButton
                icon={GripIcon}
                size={SIZES.iconMedium}
                color="textSecondary"
                label={t(gripLabel, {name: title})}
                onPress={handlePress}
              />
            </View>
          </GestureDetector>
        }
      />
    </CardSegment>
  );
});
