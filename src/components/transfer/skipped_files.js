import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {formatNumber} from '../formatting';
import {FieldFrame} from '../forms/field_frame';

const INITIAL_PATH_COUNT = 5;
const PAGE_PATH_COUNT = 100;

function ReasonRow({reason, paths}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PATH_COUNT);
  const hiddenCount = paths.length - visibleCount;
  return (
    <Row
      title={t(`import.skipReasons.${reason}`)}
      titleVariant="bodyMedium"
      value={formatNumber(paths.length)}
      style={styles.row}>
      {paths.slice(0, visibleCount).map(path => (
        <AppText
          key={path}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle">
          {path}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('import.showMore', {
            count: Math.min(hiddenCount, PAGE_PATH_COUNT),
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_PATH_COUNT)}
          style={styles.moreButton}
        />
      )}
    </Row>
  );
}

/** Lists `files`, each `{path, reason}`, by reason. Renders nothing for none. */
export function SkippedFiles({label, files}) {
  const reasons = [...new Set(files.map(file => file.reason))];
  const listPaths = reason =>
    files.filter(file => file.reason === reason).map(file => file.path);
  return (
    files.length > 0 && (
      <FieldFrame label={label}>
        <Card>
          {reasons.map(reason => (
            <ReasonRow key={reason} reason={reason} paths={listPaths(reason)} />
          ))}
        </Card>
      </FieldFrame>
    )
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  moreButton: {alignSelf: 'flex-start', marginLeft: -SPACING.xs},
});
