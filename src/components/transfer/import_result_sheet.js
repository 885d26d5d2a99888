import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {formatCount, joinDetails} from '../formatting';
import {FieldFrame} from '../forms/field_frame';
import {navigateTo} from '../navigation';
import {Sheet} from '../sheets/sheet';
import {IconSummary} from './icon_summary';
import {SkippedFiles} from './skipped_files';

const MAX_WARNING_COUNT = 5;

function Warnings({warnings}) {
  const {t} = useTranslation();
  const hiddenCount = warnings.length - MAX_WARNING_COUNT;
  return (
    <FieldFrame
      label={t('import.needsAttention')}
      hint={hiddenCount > 0 && t('import.more', {count: hiddenCount})}>
      <Card>
        {warnings.slice(0, MAX_WARNING_COUNT).map(({id, code, params}) => (
          <Row
            key={id}
            icon={TriangleAlert}
            iconColor="warning"
            title={t(`warnings.${code}.cause`, params)}
            titleVariant="caption"
            titleLineCount={4}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}

/** The last step of an import: what arrived, and what did not. */
export function ImportResultSheet({session, close}) {
  const {t} = useTranslation();
  const {name, isBook, isOpen, sceneCount, wordCount, warnings} =
    session.result;

  function showCopy() {
    close();
    if (isBook) {
      navigateTo('Manuscript');
    } else {
      navigateTo('ProjectHome', undefined, {tabRootName: 'Projects'});
    }
  }

  return (
    <Sheet
      title={t('import.done')}
      footer={
        isOpen && (
          <Button
            label={t(isBook ? 'import.openBook' : 'import.openProject')}
            onPress={showCopy}
          />
        )
      }>
      <IconSummary
        icon={Check}
        tone="success"
        title={name}
        message={joinDetails(
          formatCount('scenes', sceneCount),
          isOpen && formatCount('words', wordCount),
        )}
      />
      {warnings.length > 0 && <Warnings warnings={warnings} />}
      <SkippedFiles
        label={t('import.skipped')}
        files={session.plan.skippedFiles}
      />
    </Sheet>
  );
}
