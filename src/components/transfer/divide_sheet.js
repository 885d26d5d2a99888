import Scissors from 'lucide-react-native/icons/scissors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {SegmentedControl} from '../controls/segmented_control';
import {formatCount} from '../formatting';
import {FieldFrame} from '../forms/field_frame';
import {Sheet} from '../sheets/sheet';
import {ErrorBanner} from './error_banner';
import {IconSummary} from './icon_summary';

const MAX_PREVIEW_COUNT = 20;

function PartList({parts}) {
  const {t} = useTranslation();
  const hiddenCount = parts.length - MAX_PREVIEW_COUNT;
  return (
    <FieldFrame
      hint={hiddenCount > 0 && t('divide.more', {count: hiddenCount})}>
      <Card>
        {parts.slice(0, MAX_PREVIEW_COUNT).map(({title, wordCount}, index) => (
          <Row
            key={index}
            title={title}
            value={formatCount('words', wordCount)}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}

/** Previews and runs `division`, a SceneDivision. Closes with the scene count. */
export function DivideSheet({division, close}) {
  const {t} = useTranslation();
  const {title, options} = division;
  const [method, setMethod] = useState(options[0]?.method);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  const parts = options.find(option => option.method === method)?.parts;

  async function submit() {
    setIsBusy(true);
    try {
      await division.divide(method);
      close(parts.length);
    } catch (divideError) {
      setError(divideError);
      setIsBusy(false);
    }
  }

  if (!parts) {
    return (
      <Sheet
        title={t('divide.title')}
        subtitle={title}
        footer={<Button label={t('common.done')} onPress={() => close()} />}>
        <IconSummary
          icon={Scissors}
          title={t('divide.nowhereTitle')}
          message={t('divide.nowhereMessage')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('divide.title')}
      subtitle={title}
      isDismissible={!isBusy}
      footer={
        <Button
          label={t('divide.start', {count: parts.length})}
          isBusy={isBusy}
          onPress={submit}
        />
      }>
      <ErrorBanner error={error} />
      {options.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('divide.method')}
          options={options.map(option => ({
            value: option.method,
            label: t(`divide.methods.${option.method}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {`${t(`divide.explanations.${method}`)} ${t('divide.safety')}`}
      </AppText>
      <PartList parts={parts} />
    </Sheet>
  );
}
