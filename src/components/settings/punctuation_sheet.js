import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PUNCTUATION_PRESETS} from '../../editor/punctuation_presets';
import {AppText} from '../app_text';
import {Row} from '../cells/row';
import {Icon} from '../icon';
import {Sheet} from '../sheets/sheet';
import {useSelectedRowScroll} from '../sheets/use_selected_row_scroll';

/** Lists the presets, each with its sample in the page's font. Closes with a code. */
export function PunctuationSheet({selectedCode, close}) {
  const {t} = useTranslation();
  const {scrollViewRef, selectedRowProps} = useSelectedRowScroll();
  return (
    <Sheet
      title={t('settings.punctuation.title')}
      subtitle={t('settings.punctuation.subtitle')}
      scrollViewRef={scrollViewRef}
      isFlush>
      {PUNCTUATION_PRESETS.map(({code, name, sample}) => (
        <View key={code} {...(code === selectedCode && selectedRowProps)}>
          <Row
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
        </View>
      ))}
    </Sheet>
  );
}
