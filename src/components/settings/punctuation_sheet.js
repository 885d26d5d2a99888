import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';

import {PUNCTUATION_PRESETS} from '../../editor/punctuation_presets';
import {AppText} from '../app_text';
import {Row} from '../cells/row';
import {Icon} from '../icon';
import {Sheet} from '../sheets/sheet';

/** Lists the presets, each with its sample in the page's font. Closes with a code. */
export function PunctuationSheet({selectedCode, close}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('settings.punctuation.title')}
      subtitle={t('settings.punctuation.subtitle')}
      isFlush>
      {PUNCTUATION_PRESETS.map(({code, name, sample}) => (
        <Row
          key={code}
          role="radio"
          aria-checked={code === selectedCode}
          title={name}
          titleVariant="bodyMedium"
          color={code === selectedCode ? 'accent' : 'text'}
          trailing={
            code === selectedCode && <Icon icon={Check} color="accent" />
          }
          onPress={() => close(code)}>
          <AppText variant="excerpt" color="textSecondary">
            {sample}
          </AppText>
        </Row>
      ))}
    </Sheet>
  );
}
