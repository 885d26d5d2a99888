import ListFilter from 'lucide-react-native/icons/list-filter';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {CardSegment} from '../cells/card';
import {Row} from '../cells/row';
import {formatCount} from '../formatting';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {summarizeFilters} from './filter_options';
import {SmartListMenuButton} from './smart_list_menu_button';

/** A saved smart list with its filters and its number of scenes. A tap runs it. */
export const SmartListRow = observer(function SmartListRow({
  list,
  isFirst,
  isLast,
}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const {smartLists} = project.plan;
  const [missing] = smartLists.findMissingReferences(list.filters);
  const summary = missing
    ? t(`smartLists.missing.${missing.key}`, {count: missing.ids.length})
    : summarizeFilters(project, list.filters);
  const count = formatCount(
    'scenes',
    smartLists.findScenes(list.filters).length,
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row
        title={list.name}
        subtitle={summary}
        accessibilityLabel={`${list.name}, ${count}, ${summary}`}
        icon={missing ? TriangleAlert : ListFilter}
        iconColor={missing ? 'warning' : 'accent'}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {count}
          </AppText>
        }
        onPress={() => navigateTo('SmartList', {listId: list.id})}
        accessory={<SmartListMenuButton list={list} />}
      />
    </CardSegment>
  );
});
