import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {addMonths} from '../../domain/calendar';
import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {MonthJumpSheet} from './month_jump_sheet';

/** Names the month of `date`. `onChange` receives a date in another month. */
export const MonthBar = observer(function MonthBar({date, onChange}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {plan} = useStore().project;
  const {calendar} = plan;
  const label = plan.formatStoryDate(date, 'monthYear');

  async function chooseMonth() {
    const newDate = await sheets.open(MonthJumpSheet, {calendar, date});
    if (newDate) {
      onChange(newDate);
    }
  }

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityLabel={t('plan.jump.label', {label})}
        onPress={chooseMonth}
        style={styles.month}>
        <AppText
          variant="title"
          numberOfLines={1}
          ellipsizeMode="middle"
          aria-live="polite"
          style={styles.label}>
          {label}
        </AppText>
        <Icon
          icon={ChevronDown}
          size={SIZES.iconMedium}
          color="textSecondary"
        />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label={t('plan.calendar.previousMonth')}
        onPress={() => onChange(addMonths(calendar, date, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('plan.calendar.nextMonth')}
        onPress={() => onChange(addMonths(calendar, date, 1))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  month: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: {flexShrink: 1},
});
