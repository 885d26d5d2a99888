import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';

import {i18n} from '../../../locales';
import {SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {SectionLabel} from '../../cells/section_label';
import {Button} from '../../controls/button';
import {AgendaRow} from './agenda_row';

/**
 * Returns the list rows of a section: its heading, then its `items` or else
 * `emptyMessage`. `addAction` is `{accessibilityLabel, onPress}`.
 */
export function buildAgendaSection({
  key,
  title,
  items,
  emptyMessage,
  addAction,
}) {
  const itemRows = items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  const emptyRow = {type: 'empty', key: `${key}:empty`, emptyMessage};
  return [
    {type: 'heading', key, title, addAction},
    ...(items.length > 0 ? itemRows : [emptyRow]),
  ];
}

/** Draws a row from buildAgendaSection. Other props go to AgendaRow. */
export function AgendaListRow({row, ...itemProps}) {
  if (row.type === 'item') {
    return <AgendaRow row={row} {...itemProps} />;
  }
  if (row.type === 'empty') {
    return (
      <AppText color="textSecondary" style={styles.empty}>
        {row.emptyMessage}
      </AppText>
    );
  }
  return (
    <SectionLabel
      title={row.title}
      action={
        row.addAction && (
          <Button
            variant="plain"
            isCompact
            icon={Plus}
            label={i18n.t('common.add')}
            {...row.addAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm},
});
