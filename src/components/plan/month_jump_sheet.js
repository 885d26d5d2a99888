import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CALENDAR_RANGES, clampDate} from '../../domain/calendar';
import {parseInteger} from '../../domain/integers';
import {getMonthName} from '../../stores/plan/date_formats';
import {Button} from '../controls/button';
import {ChoiceField} from '../forms/choice_field';
import {Sheet} from '../sheets/sheet';
import {IntegerField} from './integer_field';

/** Asks for a month and year of `calendar`. Closes with `date` moved there. */
export function MonthJumpSheet({calendar, date, close}) {
  const {t} = useTranslation();
  const [month, setMonth] = useState(date.month);
  const [yearText, setYearText] = useState(String(date.year));
  const [error, setError] = useState(null);
  const yearInputRef = useRef(null);

  function handleChangeYear(text) {
    setYearText(text);
    setError(null);
  }

  function submit() {
    const year = parseInteger(yearText, CALENDAR_RANGES.year);
    if (year === null) {
      setError(t('errors.year'));
      yearInputRef.current.focus();
    } else {
      close(clampDate(calendar, {year, month, day: date.day}));
    }
  }

  return (
    <Sheet
      title={t('plan.jump.title')}
      footer={<Button label={t('plan.jump.confirm')} onPress={submit} />}>
      <ChoiceField
        label={t('plan.jump.month')}
        options={calendar.months.map((_, index) => ({
          value: index + 1,
          label: getMonthName(calendar, index + 1),
        }))}
        value={month}
        onChange={setMonth}
      />
      <IntegerField
        ref={yearInputRef}
        isSigned
        label={t('plan.jump.year')}
        value={yearText}
        error={error}
        onChangeText={handleChangeYear}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
