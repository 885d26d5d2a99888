import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {PickerField} from '../forms/picker_field';
import {useStore} from '../store_context';
import {useStoryDatePicker} from './use_story_date_picker';

/**
 * A form field for a story date or null, which flags a day that the calendar
 * lacks. Other props go to PickerField.
 */
export const StoryDateField = observer(function StoryDateField({
  label,
  value,
  suggestedDate,
  onChange,
  ...fieldProps
}) {
  const {t} = useTranslation();
  const {plan} = useStore().project;
  const pickStoryDate = useStoryDatePicker();

  async function chooseDate() {
    const date = await pickStoryDate({title: label, value, suggestedDate});
    if (date !== undefined) {
      onChange(date);
    }
  }

  return (
    <PickerField
      label={label}
      valueLabel={value && plan.formatStoryDate(value)}
      placeholder={t('plan.noDate')}
      error={plan.isOutsideCalendar(value) && t('plan.outsideCalendar')}
      onPress={chooseDate}
      {...fieldProps}
    />
  );
});
