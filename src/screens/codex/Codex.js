import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Shapes from 'lucide-react-native/icons/shapes';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Chip,
  EmptyState,
  Header,
  IconButton,
  LargeTitle,
  navigateTo,
  ProjectGate,
  Screen,
  SearchField,
  useStore,
} from '../../components';
import {ChipBar} from '../../components/codex/chip_bar';
import {CodexList} from '../../components/codex/codex_list';
import {useCreateEntity} from '../../components/codex/use_create_entity';
import {useMentionRefresh} from '../../components/codex/use_mention_refresh';
import {PaletteButton} from '../../components/commands/palette_button';
import {useIsShortWindow} from '../../components/layout/use_is_short_window';
import {useIsKeyboardVisible} from '../../components/use_keyboard_visibility';
import {getPluralName} from '../../stores/world/built_in_types';
import {SPACING} from '../../theme';

// A Codex of up to this many entities is quicker to scroll than to filter.
const MAX_UNFILTERED_COUNT = 12;

function filterGroups(groups, matches) {
  return groups
    .map(({type, entities}) => ({
      type,
      entities: entities.filter(entity => matches.has(entity.id)),
    }))
    .filter(({entities}) => entities.length > 0);
}

function TypeFilter({types, typeId, onChange}) {
  const {t} = useTranslation();
  return (
    <ChipBar>
      <Chip
        label={t('world.codex.allTypes')}
        isSelected={!typeId}
        onPress={() => onChange(undefined)}
      />
      {types.map(type => (
        <Chip
          key={type.id}
          label={getPluralName(type)}
          isSelected={type.id === typeId}
          onPress={() => onChange(type.id)}
        />
      ))}
    </ChipBar>
  );
}

const CodexContent = observer(function CodexContent({route, navigation}) {
  const {t} = useTranslation();
  const {name, world} = useStore().project;
  const createEntity = useCreateEntity();
  const [query, setQuery] = useState('');
  // Above the keyboard, the title yields its space to matches. In a short
  // window, so do the header and the filter.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCramped = useIsShortWindow() && isKeyboardVisible;
  useMentionRefresh();

  const group = world.groups.find(({type}) => type.id === route.params?.typeId);
  const matches = query.trim() ? world.search.findEntities(query) : null;
  const typeGroups = group ? [group] : world.groups;
  const newTypeId = world.types.get(group?.type.id)?.id;
  const hasTypeFilter = group || world.entities.length > MAX_UNFILTERED_COUNT;

  const header = (
    <Header subtitle={t('world.codex.scope', {name})}>
      <PaletteButton />
      <IconButton
        icon={Waypoints}
        label={t('world.map.open')}
        onPress={() => navigateTo('RelationshipMap')}
      />
      <IconButton
        icon={Shapes}
        label={t('world.types.title')}
        onPress={() => navigateTo('EntityTypes')}
      />
      <IconButton
        icon={Plus}
        color="accent"
        label={t('world.newEntry')}
        onPress={() => createEntity(newTypeId)}
      />
    </Header>
  );
  return (
    <Screen header={!isCramped && header}>
      <CodexList
        groups={matches ? filterGroups(typeGroups, matches) : typeGroups}
        matches={matches}
        ListHeaderComponent={
          <View style={[styles.controls, isCramped && styles.cramped]}>
            {!isKeyboardVisible && (
              <LargeTitle title={t('world.codex.title')} />
            )}
            <SearchField
              placeholder={t('world.codex.search')}
              value={query}
              onChangeText={setQuery}
            />
            {hasTypeFilter && !isCramped && (
              <TypeFilter
                types={world.groups.map(({type}) => type)}
                typeId={group?.type.id}
                onChange={typeId => navigation.setParams({typeId})}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            isInline
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('world.codex.noMatchesMessage')}
            action={{
              label: t('world.codex.addNamed'),
              onPress: () => createEntity(newTypeId, {name: query.trim()}),
            }}
          />
        }
      />
    </Screen>
  );
});

/** Every entity of the series, by type. The param `typeId` shows one type. */
export function Codex(props) {
  const {t} = useTranslation();
  return (
    <ProjectGate title={t('world.codex.title')} needsRecords>
      <CodexContent {...props} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.xs},
  cramped: {paddingTop: SPACING.sm},
});
