import {useFocusEffect} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Header,
  Screen,
  ScreenScrollView,
  useRunAction,
  useSheets,
  useStore,
} from '../../components';
import {
  ExtensionCard,
  RefusedFileCard,
} from '../../components/extensions/extension_card';
import {MessageSheet} from '../../components/settings/message_sheet';
import {SPACING} from '../../theme';

/** Lists the extensions, to enable, disable, run, import or remove them. */
export const Extensions = observer(function ExtensionsView() {
  const {t} = useTranslation();
  const {extensions, notices, project} = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();
  const refresh = useCallback(() => {
    extensions.refresh();
  }, [extensions]);
  useFocusEffect(refresh);

  async function importExtension() {
    const outcome = await runAction(() => extensions.importManifest());
    if (outcome?.problemMessage) {
      sheets.open(MessageSheet, {
        title: t('extensions.refusedTitle'),
        paragraphs: [outcome.problemMessage],
      });
    } else if (outcome) {
      const key = outcome.isUpdate ? 'extensions.updated' : 'extensions.added';
      notices.show({message: t(key, {name: outcome.manifest.name})});
    }
  }

  return (
    <Screen
      header={
        <Header title={t('extensions.title')}>
          <Button
            variant="plain"
            isCompact
            label={t('extensions.import')}
            accessibilityLabel={t('extensions.importLabel')}
            onPress={importExtension}
            style={styles.headerButton}
          />
        </Header>
      }>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('extensions.note')}
        </AppText>
        {extensions.isDirectoryUnavailable && (
          <Banner
            icon={CircleAlert}
            message={t('extensions.unavailable')}
            action={{label: t('common.tryAgain'), onPress: refresh}}
          />
        )}
        {extensions.items.map(extension => (
          <ExtensionCard
            key={extension.id}
            extension={extension}
            hasProject={Boolean(project?.isAvailable)}
          />
        ))}
        {extensions.refusedFiles.map(file => (
          <RefusedFileCard key={file.fileName} {...file} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  headerButton: {marginRight: SPACING.sm},
  content: {gap: SPACING.md},
  note: {paddingHorizontal: SPACING.xs},
});
