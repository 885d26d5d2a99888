import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../../theme';
import {Card} from '../../cells/card';
import {ScreenList} from '../../layout/screen_content';
import {useContentMargin} from '../../layout/use_content_margin';
import {useStore} from '../../store_context';
import {useRunAction} from '../../use_run_action';
import {MonthBar} from '../month_bar';
import {layOutMonthInWidth, MonthGrid} from '../month_grid';
import {useInitialRowScroll} from '../../layout/use_initial_row_scroll';
import {useItemActions} from '../use_item_actions';
import {useScreenWidth} from '../../layout/use_screen_width';
import {AgendaListRow, buildAgendaRows} from './agenda';
import {DragPreview} from './drag_preview';
import {UndatedTray} from './undated_tray';
import {useCalendarMonth} from './use_calendar_month';
import {useDayDrag} from './use_day_drag';

const MIN_TWO_PANE_WIDTH = 640;
const SIDE_PANE_WIDTH = 270;
const CARD_INSET = SPACING.xs + SIZES.border;
const AGENDA_PREVIEW_HEIGHT = SIZES.touchTarget + SIZES.row + SPACING.sm;
const NO_ROWS = [];

const LIST_PROPS = {
  keyExtractor: row => row.key,
  getItemType: row => row.type,
  contentContainerStyle: {paddingBottom: SPACING.lg},
};

/** Returns the offset of `list` at which the day's heading and first row show. */
function getAgendaOffset(list) {
  const agendaBottom = list.getFirstItemOffset() + AGENDA_PREVIEW_HEIGHT;
  return Math.max(agendaBottom - list.getWindowSize().height, 0);
}

/** Scrolls `list` until the day's heading and first row show beneath the grid. */
function revealAgenda(list) {
  const offset = getAgendaOffset(list);
  if (offset > list.getAbsoluteLastScrollOffset()) {
    list.scrollToOffset({offset, animated: true});
  }
}

/**
 * A month of the calendar, the items of the selected day, and the undated ones
 * to drag onto a day: in a tray below, or in a side pane on a wide screen.
 */
export const CalendarView = observer(function CalendarView() {
  const {t} = useTranslation();
  const {plan} = useStore().project;
  const actions = useItemActions();
  const runAction = useRunAction();
  const margin = useContentMargin();
  const screenWidth = useScreenWidth();
  const month = useCalendarMonth();
  const {date, selectDay, undatedItems} = month;

  const contentWidth = screenWidth - 2 * margin;
  const hasSidePane = screenWidth >= MIN_TWO_PANE_WIDTH;
  const paneWidth = hasSidePane
    ? contentWidth - SIDE_PANE_WIDTH - SPACING.lg
    : contentWidth;
  const layout = layOutMonthInWidth(
    plan.calendar,
    date,
    paneWidth - 2 * CARD_INSET,
  );
  const {refs, pointer, draggedItem, targetDay, startDrag} = useDayDrag({
    layout,
    onDrop(item, day) {
      runAction(() => plan.setStoryDate(item, {...date, day}));
      selectDay(day);
    },
  });
  const handlePressDay = useCallback(
    day => {
      selectDay(day);
      if (!hasSidePane) {
        revealAgenda(refs.list.current);
      }
    },
    [hasSidePane, refs.list, selectDay],
  );
  // The view opens on the selected day, and on its items if both fit.
  const selectedRowProps = useInitialRowScroll(
    refs.viewport,
    ({rowTop, rowOffset}) => {
      const list = refs.list.current;
      const hasItemsBelow = !hasSidePane && month.dayItems.length > 0;
      const agendaOffset = hasItemsBelow ? getAgendaOffset(list) : Infinity;
      const offset = agendaOffset <= rowTop ? agendaOffset : rowOffset;
      list.scrollToOffset({offset, animated: false});
    },
  );

  const rows = buildAgendaRows({
    plan,
    month,
    hasUndatedSection: hasSidePane,
    onAdd: () => actions.addToDay(date),
  });

  const renderRow = ({item: row}) => (
    <AgendaListRow
      row={row}
      shownDate={date}
      actions={actions}
      startDrag={startDrag}
    />
  );

  return (
    <View ref={refs.container} collapsable={false} style={styles.fill}>
      <View style={[styles.panes, {paddingHorizontal: margin}]}>
        <View style={styles.fill}>
          <MonthBar date={date} onChange={month.selectDate} />
          <View ref={refs.viewport} collapsable={false} style={styles.fill}>
            <ScreenList
              {...LIST_PROPS}
              ref={refs.list}
              data={hasSidePane ? NO_ROWS : rows}
              renderItem={renderRow}
              ListHeaderComponent={
                <Card isPadded style={styles.card}>
                  <MonthGrid
                    date={date}
                    layout={layout}
                    selectedDay={date.day}
                    dropTargetDay={targetDay}
                    dotsByDay={month.dotsByDay}
                    rowsRef={refs.rows}
                    selectedRowProps={selectedRowProps}
                    onPressDay={handlePressDay}
                  />
                </Card>
              }
            />
          </View>
        </View>
        {hasSidePane && (
          <View style={styles.sidePane}>
            <ScreenList {...LIST_PROPS} data={rows} renderItem={renderRow} />
          </View>
        )}
      </View>
      {!hasSidePane && undatedItems.length > 0 && (
        <UndatedTray
          items={undatedItems}
          draggedItem={draggedItem}
          startDrag={startDrag}
          onPress={item => actions.chooseDate(item, date)}
        />
      )}
      {draggedItem && (
        <DragPreview
          title={draggedItem.source.title}
          dateLabel={
            targetDay === null
              ? t('plan.calendar.dropHint')
              : plan.formatStoryDate({...date, day: targetDay})
          }
          pointer={pointer}
          containerWidth={screenWidth}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  panes: {flex: 1, flexDirection: 'row', gap: SPACING.lg},
  sidePane: {width: SIDE_PANE_WIDTH},
  card: {padding: SPACING.xs},
});
