import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Layers from 'lucide-react-native/icons/layers';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {
  BookSwitcher,
  EmptyScreen,
  EmptyState,
  Header,
  IconButton,
  LargeTitle,
  navigateTo,
  ProjectGate,
  Screen,
  useCreateFlows,
  useRunAction,
  useSheets,
  useStore,
} from '../../components';
import {PaletteButton} from '../../components/commands/palette_button';
import {Outline} from '../../components/manuscript/outline';
import {ProjectWarningBanner} from '../../components/warnings/warning_badges';

// A scene's own warning is a badge on its row.
const isProjectLevel = warning => !warning.sceneId;

function ManuscriptHeader() {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {createAct, createChapter, createScene} = useCreateFlows();

  function showAddMenu() {
    sheets.showMenu({
      title: t('manuscript.add'),
      actions: [
        {label: t('create.scene'), icon: FilePlus, onPress: createScene},
        {label: t('create.chapter'), icon: FolderPlus, onPress: createChapter},
        {label: t('create.act'), icon: Layers, onPress: createAct},
      ],
    });
  }

  return (
    <Header leading={<BookSwitcher />}>
      <PaletteButton />
      <IconButton
        icon={ListFilter}
        label={t('projectHome.smartLists')}
        onPress={() => navigateTo('SmartLists')}
      />
      <IconButton
        icon={Plus}
        color="accent"
        label={t('manuscript.add')}
        onPress={showAddMenu}
      />
    </Header>
  );
}

const CurrentBook = observer(function CurrentBook({title}) {
  const {t} = useTranslation();
  const book = useStore().project.currentBook;
  const runAction = useRunAction();
  const {createChapter} = useCreateFlows();

  if (book.chapters.length === 0 && book.acts.length === 1) {
    return (
      <EmptyScreen title={title} header={<ManuscriptHeader />}>
        <EmptyState
          icon={BookOpenText}
          title={t('manuscript.emptyTitle')}
          message={t('manuscript.emptyMessage')}
          action={{
            label: t('create.chapter'),
            onPress: () => runAction(createChapter),
          }}
        />
      </EmptyScreen>
    );
  }
  return (
    <Screen header={<ManuscriptHeader />}>
      <Outline
        key={book.id}
        book={book}
        header={
          <>
            <LargeTitle title={title} />
            <ProjectWarningBanner filter={isProjectLevel} />
          </>
        }
      />
    </Screen>
  );
});

/** The second tab: the current book's acts, chapters and scenes. */
export function Manuscript() {
  const {t} = useTranslation();
  const title = t('tabs.ManuscriptTab');
  return (
    <ProjectGate title={title} needsBook>
      <CurrentBook title={title} />
    </ProjectGate>
  );
}
