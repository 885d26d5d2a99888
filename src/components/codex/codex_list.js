import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {createExcerpt} from '../../editor/text_search';
import {i18n} from '../../locales';
import {getPluralName} from '../../stores/world/built_in_types';
import {CardSegment} from '../cells/card';
import {SectionLabel} from '../cells/section_label';
import {formatNumber, joinDetails} from '../formatting';
import {ScreenList} from '../layout/screen_content';
import {useStore} from '../store_context';
import {ActionRow} from './action_row';
import {EntityRow, openEntity} from './entity_row';
import {useCreateEntity} from './use_create_entity';
import {useEntityActions} from './use_entity_actions';
import {formatBookList, getLeadField} from './world_labels';

function formatMatch(match) {
  if (match.kind === 'alias') {
    return i18n.t('world.codex.alias', {alias: match.text});
  }
  const excerpt = createExcerpt(match.text, match);
  return i18n.t('world.values.labelled', {
    label: match.label ?? i18n.t('world.notes.title'),
    text: excerpt.before + excerpt.match + excerpt.after,
  });
}

function formatSubtitle(world, entity, match) {
  if (match && match.kind !== 'name') {
    return formatMatch(match);
  }
  const leadField = getLeadField(world, entity);
  return (
    (leadField && world.formatValue(leadField, entity.values[leadField.key])) ||
    formatBookList(world.mentions.listAppearances(entity.id)) ||
    world.getType(entity).name
  );
}

const CodexRow = observer(function CodexRow({entity, match}) {
  const {world} = useStore().project;
  const {showMenu} = useEntityActions(entity.id);
  return (
    <EntityRow
      entity={entity}
      subtitle={formatSubtitle(world, entity, match)}
      onPress={() => openEntity(entity.id)}
      onLongPress={() => showMenu()}
    />
  );
});

function createRows({type, entities}) {
  const entityRows = entities.map((entity, index) => ({
    kind: 'entity',
    key: entity.id,
    entity,
    isFirst: index === 0,
    isLast: index === entities.length - 1,
  }));
  const emptyRow = {kind: 'empty', key: `empty:${type.id}`, type};
  return [
    {kind: 'label', key: `label:${type.id}`, type, count: entities.length},
    ...(entities.length > 0 ? entityRows : [emptyRow]),
  ];
}

/**
 * The entities of `groups` under their types. `matches` is a search result,
 * which explains each row. Other props go to ScreenList.
 */
export function CodexList({groups, matches, ...listProps}) {
  const {t} = useTranslation();
  const createEntity = useCreateEntity();

  function renderRow({item: {kind, type, count, entity, isFirst, isLast}}) {
    if (kind === 'label') {
      const title = joinDetails(
        getPluralName(type),
        count > 0 && formatNumber(count),
      );
      return <SectionLabel title={title} />;
    }
    if (kind === 'empty') {
      return (
        <CardSegment isFirst isLast>
          <ActionRow
            message={t('world.codex.empty')}
            label={t('world.codex.addOfType', {type: type.name.toLowerCase()})}
            onPress={() => createEntity(type.id)}
          />
        </CardSegment>
      );
    }
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <CodexRow entity={entity} match={matches?.get(entity.id)} />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={groups.flatMap(createRows)}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
