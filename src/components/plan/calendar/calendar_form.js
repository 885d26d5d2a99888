import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CALENDAR_RANGES} from '../../../domain/calendar';
import {setMonthCount, setWeekLength} from '../../../domain/calendar_draft';
import {SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Card} from '../../cells/card';
import {SectionLabel} from '../../cells/section_label';
import {ChoiceField} from '../../forms/choice_field';
import {FieldFrame} from '../../forms/field_frame';
import {FormField} from '../../forms/form_field';
import {IntegerField} from '../integer_field';
import {useFirstFrameSlice} from '../use_first_frame_slice';

const NUMBER_WIDTH = 22;
const DAYS_WIDTH = 72;
const FIRST_FRAME_MONTH_COUNT = 10;

function listCountOptions({min, max}) {
  return Array.from({length: max - min + 1}, (_, index) => ({
    value: min + index,
    label: String(min + index),
  }));
}

function replaceItem(items, index, newItem) {
  return items.map((item, otherIndex) =>
    otherIndex === index ? newItem : item,
  );
}

function NumberedRow({number, errorCodes, children}) {
  const {t} = useTranslation();
  const messages = errorCodes.filter(Boolean).map(code => t(`errors.${code}`));
  return (
    <FieldFrame error={messages.join(' ')}>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.number}>
          {number}
        </AppText>
        {children}
      </View>
    </FieldFrame>
  );
}

function MonthFields({draft, errorCodes, onChange}) {
  const {t} = useTranslation();
  const createName = number => t('plan.date.monthName', {number});
  const monthCodes = useFirstFrameSlice(
    errorCodes.months,
    FIRST_FRAME_MONTH_COUNT,
  );
  const patchMonth = (index, patch) =>
    onChange({
      ...draft,
      months: replaceItem(draft.months, index, {
        ...draft.months[index],
        ...patch,
      }),
    });
  return (
    <Card isPadded style={styles.fields}>
      <ChoiceField
        label={t('plan.settings.monthCount')}
        hint={t('plan.settings.monthCountHint')}
        options={listCountOptions(CALENDAR_RANGES.monthCount)}
        value={draft.monthCount}
        onChange={count => onChange(setMonthCount(draft, count, createName))}
      />
      <View aria-hidden style={[styles.row, styles.columnLabels]}>
        <AppText
          variant="captionStrong"
          color="textSecondary"
          style={styles.name}>
          {t('common.name')}
        </AppText>
        <AppText
          variant="captionStrong"
          color="textSecondary"
          style={styles.days}>
          {t('plan.settings.days')}
        </AppText>
      </View>
      {monthCodes.map((codes, index) => (
        <NumberedRow
          key={index}
          number={index + 1}
          errorCodes={[codes.name, codes.days]}>
          <FormField
            accessibilityLabel={t('plan.settings.monthName', {
              number: index + 1,
            })}
            value={draft.months[index].name}
            onChangeText={name => patchMonth(index, {name})}
            selectTextOnFocus
            style={styles.name}
          />
          <IntegerField
            accessibilityLabel={t('plan.settings.monthLength', {
              number: index + 1,
            })}
            value={draft.months[index].days}
            onChangeText={days => patchMonth(index, {days})}
            style={styles.days}
          />
        </NumberedRow>
      ))}
    </Card>
  );
}

function WeekFields({draft, errorCodes, onChange}) {
  const {t} = useTranslation();
  const createName = number => t('plan.date.weekDayName', {number});
  const renameWeekDay = (index, name) =>
    onChange({...draft, weekDays: replaceItem(draft.weekDays, index, name)});
  return (
    <Card isPadded style={styles.fields}>
      <ChoiceField
        label={t('plan.settings.weekLength')}
        options={listCountOptions(CALENDAR_RANGES.weekLength)}
        value={draft.weekLength}
        onChange={count => onChange(setWeekLength(draft, count, createName))}
      />
      {errorCodes.weekDays.map((code, index) => (
        <NumberedRow key={index} number={index + 1} errorCodes={[code]}>
          <FormField
            accessibilityLabel={t('plan.settings.weekDayName', {
              number: index + 1,
            })}
            value={draft.weekDays[index]}
            onChangeText={name => renameWeekDay(index, name)}
            selectTextOnFocus
            style={styles.name}
          />
        </NumberedRow>
      ))}
    </Card>
  );
}

/** The fields of a calendar `draft`, with the `errorCodes` of parseCalendarDraft. */
export function CalendarForm({draft, errorCodes, yearLength, onChange}) {
  const {t} = useTranslation();
  const fieldProps = {draft, errorCodes, onChange};
  return (
    <>
      <SectionLabel title={t('plan.settings.year')} />
      <Card isPadded>
        <IntegerField
          isSigned
          label={t('plan.settings.epochYear')}
          hint={t('plan.settings.epochYearHint')}
          error={errorCodes.epochYear && t(`errors.${errorCodes.epochYear}`)}
          value={draft.epochYear}
          onChangeText={epochYear => onChange({...draft, epochYear})}
        />
      </Card>
      <SectionLabel
        title={t('plan.settings.months')}
        detail={yearLength && t('plan.settings.dayCount', {count: yearLength})}
      />
      <MonthFields {...fieldProps} />
      <SectionLabel title={t('plan.settings.week')} />
      <WeekFields {...fieldProps} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  columnLabels: {marginTop: SPACING.sm, paddingLeft: NUMBER_WIDTH + SPACING.sm},
  number: {minWidth: NUMBER_WIDTH},
  name: {flex: 1},
  days: {width: DAYS_WIDTH},
});
