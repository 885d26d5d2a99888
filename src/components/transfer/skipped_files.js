import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {formatNumber} from '../formatting';
import {FieldFrame} from '../forms/field_frame';

const MAX_PATH_COUNT = 5;

/** Lists `files`, each `{path, reason}`, by reason. Renders nothing for none. */
export function SkippedFiles({label, files}) {
  const {t} = useTranslation();
  const reasons = [...new Set(files.map(file => file.reason))];

  function renderReason(reason) {
    const paths = files
      .filter(file => file.reason === reason)
      .map(file => file.path);
    const hiddenCount = paths.length - MAX_PATH_COUNT;
    const lines = paths.slice(0, MAX_PATH_COUNT);
    if (hiddenCount > 0) {
      lines.push(t('import.more', {count: hiddenCount}));
    }
    return (
      <Row
        key={reason}
        title={t(`import.skipReasons.${reason}`)}
        titleVariant="bodyMedium"
        value={formatNumber(paths.length)}>
        {lines.map(line => (
          <AppText
            key={line}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle">
            {line}
          </AppText>
        ))}
      </Row>
    );
  }

  return (
    files.length > 0 && (
      <FieldFrame label={label}>
        <Card>{reasons.map(renderReason)}</Card>
      </FieldFrame>
    )
  );
}
