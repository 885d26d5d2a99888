import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {isDatable} from '../../../domain/timeline';
import {SPACING} from '../../../theme';
import {CardSegment} from '../../cells/card';
import {Row} from '../../cells/row';
import {Button} from '../../controls/button';
import {formatNodeLabel} from '../../manuscript/node_labels';
import {useStore} from '../../store_context';
import {formatItemDetails, getShownBookTitle} from '../item_labels';

/** An item in the timeline's last group. `actions` come from useItemActions. */
export const UndatedRow = observer(function UndatedRow({
  row: {item, isFirst, isLast},
  actions,
}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const {source} = item;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isDatable(item) ? (
        <Row
          title={source.title}
          subtitle={formatItemDetails(project, item)}
          onPress={() => actions.openItem(item)}
          accessory={
            <Button
              variant="plain"
              isCompact
              label={t('plan.actions.setDate')}
              accessibilityLabel={t('plan.actions.setDateFor', {
                name: source.title,
              })}
              onPress={() => actions.chooseDate(item)}
              style={styles.button}
            />
          }
        />
      ) : (
        <Row
          title={formatNodeLabel(source)}
          titleVariant={item.kind === 'act' ? 'sectionLabel' : 'captionStrong'}
          color={item.kind === 'act' ? 'textSecondary' : 'text'}
          titleLineCount={1}
          value={getShownBookTitle(project, item)}
          style={styles.container}
        />
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  button: {marginHorizontal: SPACING.md},
  container: {minHeight: 0, paddingVertical: SPACING.sm},
});
