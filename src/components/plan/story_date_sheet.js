import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {clampDate, isSameMonth} from '../../domain/calendar';
import {SIZES, SPACING} from '../../theme';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {Banner} from '../feedback/banner';
import {useIsShortWindow} from '../layout/use_is_short_window';
import {Sheet} from '../sheets/sheet';
import {useSelectedRowScroll} from '../sheets/use_selected_row_scroll';
import {useStore} from '../store_context';
import {MonthBar} from './month_bar';
import {layOutMonthInWidth, MonthGrid} from './month_grid';

/** The sheet of `pickStoryDate`. */
export const StoryDateSheet = observer(function StoryDateSheet({
  title,
  value,
  suggestedDate,
  close,
}) {
  const {t} = useTranslation();
  const {plan} = useStore().project;
  const [requestedDate, setRequestedDate] = useState(
    () => value ?? suggestedDate ?? plan.suggestDate(),
  );
  const date = clampDate(plan.calendar, requestedDate);
  const gridWidth =
    Math.min(useSafeAreaFrame().width, SIZES.sheet) - 2 * SPACING.lg;
  const layouts = plan.calendar.months.map((_, index) =>
    layOutMonthInWidth(plan.calendar, {...date, month: index + 1}, gridWidth),
  );
  // A sheet grows upwards, so a change of height would move the month's buttons.
  const minRowCount = Math.max(...layouts.map(({rows}) => rows.length));
  // In a short window, a footer would take the room of a week.
  const isShortWindow = useIsShortWindow();
  const {scrollViewRef, selectedRowProps} = useSelectedRowScroll();
  const clearProps = {
    label: t('plan.actions.clearDate'),
    onPress: () => close(null),
  };

  return (
    <Sheet
      title={title}
      subtitle={value ? plan.formatStoryDate(value) : t('plan.picker.hint')}
      scrollViewRef={scrollViewRef}
      headerAction={
        value &&
        isShortWindow && <IconButton icon={CalendarX} {...clearProps} />
      }
      footer={
        value &&
        !isShortWindow && <Button variant="secondary" {...clearProps} />
      }>
      {plan.isOutsideCalendar(value) && (
        <Banner icon={TriangleAlert} message={t('plan.picker.outside')} />
      )}
      <View>
        <MonthBar date={date} onChange={setRequestedDate} />
        <MonthGrid
          date={date}
          layout={layouts[date.month - 1]}
          minRowCount={minRowCount}
          selectedDay={value && isSameMonth(value, date) ? value.day : null}
          selectedRowProps={selectedRowProps}
          onPressDay={day => close({...date, day})}
        />
      </View>
    </Sheet>
  );
});
