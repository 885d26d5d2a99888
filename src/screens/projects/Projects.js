import {useFocusEffect} from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderX from 'lucide-react-native/icons/folder-x';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyScreen,
  EmptyState,
  Header,
  IconButton,
  LargeTitle,
  LoadingState,
  navigateTo,
  Screen,
  ScreenList,
  SectionLabel,
  useCreateFlows,
  useRunAction,
  useStore,
} from '../../components';
import {PaletteButton} from '../../components/commands/palette_button';
import {ContinueCard} from '../../components/projects/continue_card';
import {ProjectCard} from '../../components/projects/project_card';
import {useImportFlow} from '../../components/transfer/use_import_flow';

const getProjectId = summary => summary.id;

/** The first tab: where the writer stopped, and every project on the device. */
export const Projects = observer(function Projects() {
  const {t} = useTranslation();
  const store = useStore();
  const {library, openingProgress} = store;
  const runAction = useRunAction();
  const {createProject} = useCreateFlows();
  const {openImport} = useImportFlow();
  const title = t('tabs.ProjectsTab');

  useFocusEffect(
    useCallback(() => {
      if (store.isStarted) {
        runAction(() => store.library.refresh());
      }
    }, [runAction, store]),
  );

  async function openProject(id) {
    await store.openProject(id);
    navigateTo('ProjectHome', undefined, {tabRootName: 'Projects'});
  }

  async function continueWriting() {
    const {projectId, sceneId} = library.lastEdit;
    await store.openProject(projectId);
    const scene = store.project.manuscript.getScene(sceneId);
    if (scene) {
      store.project.selectBook(scene.book.id);
    }
    navigateTo(
      'Editor',
      {sceneId, shouldFocus: true},
      {tabRootName: 'Manuscript'},
    );
  }

  function renderState() {
    if (openingProgress) {
      return (
        <LoadingState
          label={t('projects.opening')}
          progress={openingProgress}
        />
      );
    }
    if (library.status === 'loading') {
      return <LoadingState />;
    }
    if (library.status === 'unavailable') {
      return (
        <EmptyState
          icon={FolderX}
          title={t('gate.unavailable.title')}
          message={t('projects.unavailable')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => runAction(() => library.refresh()),
          }}
        />
      );
    }
    return (
      library.projects.length === 0 && (
        <EmptyState
          icon={Feather}
          title={t('projects.emptyTitle')}
          message={t('projects.emptyMessage')}
          action={{label: t('create.project'), onPress: createProject}}
          secondaryAction={{
            label: t('import.emptyStateAction'),
            onPress: () => runAction(openImport),
          }}
        />
      )
    );
  }

  const header = (
    <Header>
      <PaletteButton />
      <IconButton
        icon={FolderInput}
        label={t('import.title')}
        onPress={() => runAction(openImport)}
      />
      <IconButton
        icon={Plus}
        color="accent"
        label={t('projects.add')}
        onPress={createProject}
      />
    </Header>
  );
  const recentlyDeletedButton = library.deletedProjects.length > 0 && (
    <Button
      variant="plain"
      isCompact
      icon={Trash}
      label={t('recentlyDeleted.title')}
      onPress={() => navigateTo('RecentlyDeleted')}
    />
  );
  const state = renderState();
  if (state) {
    return (
      <EmptyScreen title={title} header={header}>
        {state}
        {recentlyDeletedButton}
      </EmptyScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        data={library.projects}
        keyExtractor={getProjectId}
        renderItem={({item}) => (
          <ProjectCard
            summary={item}
            onPress={() => runAction(() => openProject(item.id))}
          />
        )}
        ListHeaderComponent={
          <>
            <LargeTitle title={title} />
            {library.lastEdit && (
              <ContinueCard
                lastEdit={library.lastEdit}
                onPress={() => runAction(continueWriting)}
              />
            )}
            <SectionLabel title={t('projects.onThisDevice')} />
          </>
        }
        ListFooterComponent={recentlyDeletedButton || null}
      />
    </Screen>
  );
});
