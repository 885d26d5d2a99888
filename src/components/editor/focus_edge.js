import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SIZES} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';

const HINT_TIMEOUT_MS = 2500;

/** The top edge in focus mode. It names itself for a moment, then is blank. */
export function FocusEdge({onPress}) {
  const {t} = useTranslation();
  const [isHintVisible, setIsHintVisible] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsHintVisible(false),
      HINT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Touchable
      feedback="fill"
      accessibilityLabel={t('editor.focusMode.exit')}
      onPress={onPress}
      style={styles.edge}>
      {isHintVisible && (
        <AppText variant="small" color="textSecondary">
          {t('editor.focusMode.hint')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edge: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
