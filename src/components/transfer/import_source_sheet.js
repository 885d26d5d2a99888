import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {Sheet} from '../sheets/sheet';
import {ErrorBanner} from './error_banner';
import {IconTile} from './icon_summary';

/** The first step of an import: a directory or a ZIP file. */
export const ImportSourceSheet = observer(function ImportSourceSheet({
  session,
}) {
  const {t} = useTranslation();
  const renderChoice = (key, icon, onPress) => (
    <Row
      leading={<IconTile icon={icon} />}
      title={t(`import.${key}`)}
      subtitle={t(`import.${key}Help`)}
      accessibilityLabel={t(`import.${key}`)}
      hasChevron
      onPress={onPress}
    />
  );
  return (
    <Sheet title={t('import.title')}>
      <ErrorBanner error={session.task.error} />
      <Card>
        {renderChoice('folder', FolderOpen, () => session.chooseDirectory())}
        {renderChoice('zip', FileArchive, () => session.chooseZip())}
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('import.copies')}
      </AppText>
    </Sheet>
  );
});
