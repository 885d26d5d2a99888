import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Platform} from 'react-native';

import {useTheme} from '../../theme';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {joinDetails} from '../formatting';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {formatLastExported} from '../transfer/last_exported';
import {useExportFlow} from '../transfer/use_export_flow';
import {useRunAction} from '../use_run_action';
import {MessageSheet} from './message_sheet';

const FILES_PARAGRAPH_KEYS = [
  'privacy',
  Platform.OS === 'ios' ? 'ios' : 'android',
  'editing',
  'uninstall',
];

function RescanRow() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const store = useStore();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);

  async function rescan() {
    setIsBusy(true);
    await runAction(() => store.rescan());
    setIsBusy(false);
  }

  return (
    <Row
      icon={RefreshCw}
      color="accent"
      title={t('commands.titles.rescan')}
      titleVariant="bodyMedium"
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colors.accent} />
      }
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={rescan}
    />
  );
}

/** The rows about extensions and the project's files. */
export const FilesCard = observer(function FilesCardView() {
  const {t} = useTranslation();
  const {extensions, project} = useStore();
  const {openExport} = useExportFlow();
  const sheets = useSheets();

  function showFileLocations() {
    sheets.open(MessageSheet, {
      title: t('settings.files.title'),
      paragraphs: FILES_PARAGRAPH_KEYS.map(key => t(`settings.files.${key}`)),
    });
  }

  return (
    <Card>
      <Row
        title={t('extensions.title')}
        value={t('extensions.enabledCount', {
          count: extensions.enabledItems.length,
        })}
        hasChevron
        onPress={() => navigateTo('Extensions')}
      />
      <Row
        title={t('settings.files.title')}
        hasChevron
        onPress={showFileLocations}
      />
      {project?.isAvailable && (
        <Row
          title={t('export.openProject')}
          titleVariant="body"
          subtitle={joinDetails(project.name, formatLastExported(project))}
          hasChevron
          onPress={() => openExport({format: 'zip'})}
        />
      )}
      <RescanRow />
    </Card>
  );
});
