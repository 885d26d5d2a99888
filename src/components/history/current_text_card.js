import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Button} from '../controls/button';
import {formatCount, formatRelativeTime, joinDetails} from '../formatting';
import {useStore} from '../store_context';
import {useSaveVersion} from './use_save_version';

/** The head of History. Without a `scene`, it explains that the file is missing. */
export const CurrentTextCard = observer(function CurrentTextCard({scene}) {
  const {t} = useTranslation();
  const {saveErrorCode} = useStore();
  const saveVersion = useSaveVersion();

  function getDetail() {
    if (!scene) {
      return t('history.missing.message');
    }
    const time = formatRelativeTime(scene.updatedAt);
    return joinDetails(
      formatCount('words', scene.wordCount),
      !saveErrorCode && t('history.savedAt', {time}),
    );
  }

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="cardTitle">
          {t(scene ? 'history.currentText' : 'history.missing.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {getDetail()}
        </AppText>
      </View>
      {scene && !scene.isReadOnly && (
        <Button
          isCompact
          label={t('history.saveVersion')}
          onPress={() => saveVersion(scene.id)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginTop: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {flex: 1},
});
