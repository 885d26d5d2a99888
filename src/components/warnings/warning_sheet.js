import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Icon} from '../icon';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';

const MAX_LISTED_COUNT = 30;

function WarningItem({warning: {code, params}}) {
  const {t} = useTranslation();
  return (
    <View style={styles.item}>
      <Icon icon={TriangleAlert} color="warning" />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">
          {t(`warnings.${code}.cause`, params)}
        </AppText>
        <AppText color="textSecondary">
          {t(`warnings.${code}.remedy`, params)}
        </AppText>
      </View>
    </View>
  );
}

/** Explains the cause and remedy of each of `warnings`, and offers a rescan. */
export function WarningSheet({subject, warnings, close}) {
  const {t} = useTranslation();
  const store = useStore();
  const runAction = useRunAction();
  const unlistedCount = warnings.length - MAX_LISTED_COUNT;

  function rescan() {
    close();
    runAction(() => store.rescan());
  }

  return (
    <Sheet
      title={t('warningSheet.title', {count: warnings.length})}
      subtitle={subject}
      footer={
        <Button
          variant="secondary"
          label={t('warningSheet.rescan')}
          onPress={rescan}
        />
      }>
      {warnings.slice(0, MAX_LISTED_COUNT).map((warning, index) => (
        <WarningItem key={index} warning={warning} />
      ))}
      {unlistedCount > 0 && (
        <AppText color="textSecondary">
          {t('warningSheet.unlisted', {count: unlistedCount})}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1, gap: SPACING.xs},
});
