import {useIsFocused} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import {observer} from 'mobx-react';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  EmptyState,
  Header,
  LoadingState,
  ProjectGate,
  Screen,
  SearchField,
  useStore,
} from '../../components';
import {LoadFailure} from '../../components/feedback/load_failure';
import {SearchResults} from '../../components/search/search_results';
import {useAsyncValue} from '../../components/use_async_value';
import {createTextSearch} from '../../editor/text_search';
import {SPACING} from '../../theme';

const ProjectSearch = observer(function ProjectSearch({initialQuery}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const [query, setQuery] = useState(initialQuery);
  const [progress, setProgress] = useState(null);
  const [searchTexts] = useState(createTextSearch);
  // Coming back from an excerpt reloads the texts, which may have been edited.
  // So does `isLoaded`, since comments load after the project opens.
  const {
    value: scenes,
    error,
    retry,
  } = useAsyncValue(
    useCallback(
      () => project.texts.loadAnnotatedTexts({onProgress: setProgress}),
      [project],
    ),
    `${useIsFocused()}:${project.isLoaded}:${project.manuscript.wordCount}`,
  );
  const searchedQuery = useDeferredValue(query).trim();
  const results = useMemo(
    () =>
      scenes && searchedQuery !== ''
        ? searchTexts(scenes.texts, searchedQuery, scenes.annotationsById)
        : [],
    [searchTexts, searchedQuery, scenes],
  );

  function renderContent() {
    if (error) {
      return (
        <LoadFailure
          title={t('search.loadFailed')}
          error={error}
          onRetry={retry}
        />
      );
    }
    if (searchedQuery === '') {
      return (
        <EmptyState
          icon={TextSearch}
          title={t('search.idle.title')}
          message={t('search.idle.message')}
        />
      );
    }
    if (!scenes) {
      return <LoadingState label={t('search.reading')} progress={progress} />;
    }
    if (results.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('search.empty.title')}
          message={t('search.empty.message')}
        />
      );
    }
    return <SearchResults key={searchedQuery} results={results} />;
  }

  const field = (
    <SearchField
      placeholder={t('search.placeholder')}
      value={query}
      onChangeText={setQuery}
      autoFocus={initialQuery === ''}
      style={styles.field}
    />
  );
  return <Screen header={<Header leading={field} />}>{renderContent()}</Screen>;
});

/** Route `Search {query}`: finds text in all scenes, with their footnotes and comments. */
export function SearchScreen({route}) {
  const {t} = useTranslation();
  const query = route.params?.query ?? '';
  return (
    <ProjectGate title={t('common.search')}>
      <ProjectSearch key={query} initialQuery={query} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  field: {alignSelf: 'stretch', marginRight: SPACING.xs + SPACING.xxs},
});
