import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {patchMonth, renameWeekDay} from '../../../domain/calendar_draft';
import {SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {FieldFrame} from '../../forms/field_frame';
import {FormField} from '../../forms/form_field';
import {IntegerField} from '../integer_field';

// The form has up to 90 fields. Rows are memoized and call
// `updateDraft(draft => newDraft)`, so that a keystroke renders one of them.

const NUMBER_WIDTH = 22;
const DAYS_WIDTH = 72;

function NumberedRow({number, errorCodes, children}) {
  const {t} = useTranslation();
  const messages = errorCodes.filter(Boolean).map(code => t(`errors.${code}`));
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.number}>
          {number}
        </AppText>
        {children}
      </View>
      {messages.length > 0 && (
        <FieldFrame error={messages.join(' ')} style={styles.error} />
      )}
    </View>
  );
}

/** The column labels above the MonthRows. */
export function MonthColumnLabels() {
  const {t} = useTranslation();
  const textProps = {variant: 'captionStrong', color: 'textSecondary'};
  return (
    <View aria-hidden style={[styles.row, styles.columnLabels]}>
      <AppText {...textProps} style={styles.name}>
        {t('common.name')}
      </AppText>
      <AppText {...textProps} style={styles.days}>
        {t('plan.settings.days')}
      </AppText>
    </View>
  );
}

/** The name and length of the draft's month at `index`. */
export const MonthRow = memo(function MonthRow({
  index,
  month,
  nameErrorCode,
  daysErrorCode,
  updateDraft,
  registerInput,
}) {
  const {t} = useTranslation();
  const number = index + 1;
  const updateMonth = patch =>
    updateDraft(draft => patchMonth(draft, index, patch));
  return (
    <NumberedRow number={number} errorCodes={[nameErrorCode, daysErrorCode]}>
      <FormField
        ref={registerInput(`monthName${index}`)}
        accessibilityLabel={t('plan.settings.monthName', {number})}
        value={month.name}
        isInvalid={Boolean(nameErrorCode)}
        onChangeText={name => updateMonth({name})}
        selectTextOnFocus
        style={styles.name}
      />
      <IntegerField
        ref={registerInput(`monthDays${index}`)}
        accessibilityLabel={t('plan.settings.monthLength', {number})}
        value={month.days}
        isInvalid={Boolean(daysErrorCode)}
        onChangeText={days => updateMonth({days})}
        style={styles.days}
      />
    </NumberedRow>
  );
});

/** The name of the draft's weekday at `index`. */
export const WeekDayRow = memo(function WeekDayRow({
  index,
  name,
  errorCode,
  updateDraft,
  registerInput,
}) {
  const {t} = useTranslation();
  const number = index + 1;
  return (
    <NumberedRow number={number} errorCodes={[errorCode]}>
      <FormField
        ref={registerInput(`weekDay${index}`)}
        accessibilityLabel={t('plan.settings.weekDayName', {number})}
        value={name}
        isInvalid={Boolean(errorCode)}
        onChangeText={newName =>
          updateDraft(draft => renameWeekDay(draft, index, newName))
        }
        selectTextOnFocus
        style={styles.name}
      />
    </NumberedRow>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  columnLabels: {marginTop: SPACING.sm, paddingLeft: NUMBER_WIDTH + SPACING.sm},
  error: {
    paddingLeft: NUMBER_WIDTH + SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  number: {minWidth: NUMBER_WIDTH},
  name: {flex: 1},
  days: {width: DAYS_WIDTH},
});
