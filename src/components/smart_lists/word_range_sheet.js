import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {parseWordRange} from '../../domain/smart_lists';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {IntegerField} from '../plan/integer_field';
import {Sheet} from '../sheets/sheet';

/** Edits the `minWords` and `maxWords` of `filters`, and closes with them. */
export function WordRangeSheet({filters, close}) {
  const {t} = useTranslation();
  const initialTexts = {
    minWords: String(filters.minWords ?? ''),
    maxWords: String(filters.maxWords ?? ''),
  };
  const [texts, setTexts] = useState(initialTexts);
  const [errorCodes, setErrorCodes] = useState({});
  const keys = Object.keys(texts);

  function handleChangeText(key, text) {
    setTexts({...texts, [key]: text});
    setErrorCodes({});
  }

  function submit() {
    const result = parseWordRange(texts);
    setErrorCodes(result.errorCodes);
    if (result.range) {
      close(result.range);
    }
  }

  return (
    <Sheet
      title={t('smartLists.filters.words')}
      isDirty={keys.some(key => texts[key] !== initialTexts[key])}
      footer={<Button label={t('common.done')} onPress={submit} />}>
      <View style={styles.fields}>
        {keys.map(key => (
          <IntegerField
            key={key}
            label={t(`smartLists.words.${key}`)}
            placeholder={t('smartLists.words.noLimit')}
            value={texts[key]}
            error={errorCodes[key] && t(`errors.${errorCodes[key]}`)}
            onChangeText={text => handleChangeText(key, text)}
            onSubmitEditing={submit}
            style={styles.field}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: SPACING.md},
  field: {flex: 1},
});
