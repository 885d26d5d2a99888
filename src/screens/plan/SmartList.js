import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {
  EmptyState,
  formatCount,
  Header,
  HeaderButton,
  joinDetails,
  ProjectGate,
  Screen,
  ScreenList,
  SectionLabel,
  useDiscardGuard,
  useRunAction,
  useSheets,
  useStore,
} from '../../components';
import {FilterForm} from '../../components/smart_lists/filter_form';
import {FilterSummary} from '../../components/smart_lists/filter_summary';
import {MissingReferenceBanners} from '../../components/smart_lists/missing_reference_banners';
import {ResultRow} from '../../components/smart_lists/result_row';
import {areFiltersEqual, EMPTY_FILTERS} from '../../domain/smart_lists';

const MIN_HEIGHT_FOR_FORM_AND_RESULTS = 740;

const getId = scene => scene.id;

function NoMatches({filters, onClear}) {
  const {t} = useTranslation();
  const hasFilters = !areFiltersEqual(filters, EMPTY_FILTERS);
  return (
    <EmptyState
      isInline
      icon={SearchX}
      title={t('smartLists.noMatchesTitle')}
      message={t(`smartLists.${hasFilters ? 'noMatches' : 'noScenes'}Message`)}
      action={
        hasFilters && {
          variant: 'secondary',
          label: t('smartLists.clearFilters'),
          onPress: onClear,
        }
      }
    />
  );
}

const Builder = observer(function Builder({initialListId}) {
  const {t} = useTranslation();
  const {project, notices} = useStore();
  const {smartLists} = project.plan;
  const sheets = useSheets();
  const runAction = useRunAction();
  const [listId, setListId] = useState(initialListId);
  const list = smartLists.get(listId);
  const [filters, setFilters] = useState(list?.filters ?? EMPTY_FILTERS);
  const isEdited = Boolean(list) && !areFiltersEqual(filters, list.filters);
  useDiscardGuard(isEdited);
  // Where the form would fill the window, a saved list opens on its results.
  const {height} = useWindowDimensions();
  const [isFormShown, setIsFormShown] = useState(
    !list || height >= MIN_HEIGHT_FOR_FORM_AND_RESULTS,
  );

  const scenes = smartLists.findScenes(filters);
  const sceneCount = formatCount('scenes', scenes.length);
  const wordCount = scenes.reduce((total, scene) => total + scene.wordCount, 0);
  const patchFilters = patch => setFilters(current => ({...current, ...patch}));

  async function saveList() {
    if (list) {
      smartLists.setFilters(list.id, filters);
      notices.show({message: t('smartLists.saved', {name: list.name})});
      return;
    }
    await sheets.prompt({
      title: t('smartLists.saveTitle'),
      initialValue: t('smartLists.defaultName', {
        number: smartLists.values.length + 1,
      }),
      onSubmit: name => setListId(smartLists.add(name, filters).id),
    });
  }

  const header = (
    <Header title={list?.name ?? t('smartLists.new')} subtitle={sceneCount}>
      {(!list || isEdited) && (
        <HeaderButton
          label={t('common.save')}
          onPress={() => runAction(saveList)}
        />
      )}
    </Header>
  );
  const form = (
    <>
      <MissingReferenceBanners filters={filters} onChange={patchFilters} />
      {isFormShown ? (
        <FilterForm filters={filters} onChange={patchFilters} />
      ) : (
        <FilterSummary filters={filters} onPress={() => setIsFormShown(true)} />
      )}
      {scenes.length > 0 && (
        <SectionLabel
          title={joinDetails(sceneCount, formatCount('words', wordCount))}
        />
      )}
    </>
  );
  return (
    <Screen header={header}>
      <ScreenList
        data={scenes}
        keyExtractor={getId}
        ListHeaderComponent={form}
        ListEmptyComponent={
          <NoMatches
            filters={filters}
            onClear={() => setFilters(EMPTY_FILTERS)}
          />
        }
        renderItem={({item, index}) => (
          <ResultRow
            scene={item}
            isFirst={index === 0}
            isLast={index === scenes.length - 1}
          />
        )}
      />
    </Screen>
  );
});

/** Builds and runs a scene query: the saved list `listId`, or else a new one. */
export function SmartList({route}) {
  const {t} = useTranslation();
  return (
    <ProjectGate title={t('smartLists.title')} needsRecords>
      <Builder initialListId={route.params?.listId} />
    </ProjectGate>
  );
}
