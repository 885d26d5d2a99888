import {useCallback, useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {CALENDAR_RANGES} from '../../../domain/calendar';
import {setMonthCount, setWeekLength} from '../../../domain/calendar_draft';
import {SPACING} from '../../../theme';
import {Card} from '../../cells/card';
import {SectionLabel} from '../../cells/section_label';
import {ChoiceField} from '../../forms/choice_field';
import {IntegerField} from '../integer_field';
import {useFirstFrameSlice} from '../use_first_frame_slice';
import {MonthColumnLabels, MonthRow, WeekDayRow} from './calendar_form_rows';

const FIRST_FRAME_MONTH_COUNT = 8;

function listCountOptions({min, max}) {
  return Array.from({length: max - min + 1}, (_, index) => ({
    value: min + index,
    label: String(min + index),
  }));
}

/** Returns the name under which the first invalid input is registered. */
function findInvalidInputName({epochYear, months, weekDays}) {
  const codesByName = [
    ['epochYear', epochYear],
    ...months.flatMap(({name, days}, index) => [
      [`monthName${index}`, name],
      [`monthDays${index}`, days],
    ]),
    ...weekDays.map((code, index) => [`weekDay${index}`, code]),
  ];
  return codesByName.find(([, code]) => code)?.[0];
}

function MonthFields({draft, errorCodes, updateDraft, registerInput}) {
  const {t} = useTranslation();
  const createName = number => t('plan.date.monthName', {number});
  const monthCodes = useFirstFrameSlice(
    errorCodes.months,
    FIRST_FRAME_MONTH_COUNT,
  );
  return (
    <Card isPadded style={styles.fields}>
      <ChoiceField
        label={t('plan.settings.monthCount')}
        hint={t('plan.settings.monthCountHint')}
        options={listCountOptions(CALENDAR_RANGES.monthCount)}
        value={draft.monthCount}
        onChange={count =>
          updateDraft(current => setMonthCount(current, count, createName))
        }
      />
      <MonthColumnLabels />
      {monthCodes.map((codes, index) => (
        <MonthRow
          key={index}
          index={index}
          month={draft.months[index]}
          nameErrorCode={codes.name}
          daysErrorCode={codes.days}
          updateDraft={updateDraft}
          registerInput={registerInput}
        />
      ))}
    </Card>
  );
}

function WeekFields({draft, errorCodes, updateDraft, registerInput}) {
  const {t} = useTranslation();
  const createName = number => t('plan.date.weekDayName', {number});
  const weekDayCodes = useFirstFrameSlice(errorCodes.weekDays, 0);
  return (
    <Card isPadded style={styles.fields}>
      <ChoiceField
        label={t('plan.settings.weekLength')}
        options={listCountOptions(CALENDAR_RANGES.weekLength)}
        value={draft.weekLength}
        onChange={count =>
          updateDraft(current => setWeekLength(current, count, createName))
        }
      />
      {weekDayCodes.map((code, index) => (
        <WeekDayRow
          key={index}
          index={index}
          name={draft.weekDays[index]}
          errorCode={code}
          updateDraft={updateDraft}
          registerInput={registerInput}
        />
      ))}
    </Card>
  );
}

/**
 * The fields of a calendar `draft`, with the `errorCodes` of parseCalendarDraft.
 * `updateDraft(draft => newDraft)` applies an edit. `ref` receives
 * `{focusInvalidInput}`.
 */
export function CalendarForm({
  ref,
  draft,
  errorCodes,
  yearLength,
  updateDraft,
}) {
  const {t} = useTranslation();
  const inputsByName = useRef(new Map()).current;
  const registerInput = useCallback(
    name => input => {
      inputsByName.set(name, input);
    },
    [inputsByName],
  );
  useImperativeHandle(ref, () => ({
    focusInvalidInput: () =>
      inputsByName.get(findInvalidInputName(errorCodes))?.focus(),
  }));
  const fieldProps = {draft, errorCodes, updateDraft, registerInput};
  return (
    <>
      <SectionLabel title={t('plan.settings.year')} />
      <Card isPadded>
        <IntegerField
          ref={registerInput('epochYear')}
          isSigned
          label={t('plan.settings.epochYear')}
          hint={t('plan.settings.epochYearHint')}
          error={errorCodes.epochYear && t(`errors.${errorCodes.epochYear}`)}
          value={draft.epochYear}
          onChangeText={epochYear =>
            updateDraft(current => ({...current, epochYear}))
          }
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
});
