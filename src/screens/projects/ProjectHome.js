import BookPlus from 'lucide-react-native/icons/book-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import {observer} from 'mobx-react';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Card,
  Header,
  IconButton,
  LargeTitle,
  navigateTo,
  ProjectGate,
  ReorderableList,
  Row,
  Screen,
  SectionLabel,
  useCreateFlows,
  useRunAction,
  useStore,
} from '../../components';
import {PaletteButton} from '../../components/commands/palette_button';
import {formatProjectSize} from '../../components/formatting';
import {BookRow} from '../../components/projects/book_row';
import {QuickLinks} from '../../components/projects/quick_links';
import {useProjectMenu} from '../../components/projects/use_project_menu';
import {WorldBibleTiles} from '../../components/projects/world_bible_tiles';
import {useExportFlow} from '../../components/transfer/use_export_flow';
import {useImportFlow} from '../../components/transfer/use_import_flow';
import {ProjectWarningBanner} from '../../components/warnings/warning_badges';
import {SPACING} from '../../theme';

const getBookId = book => book.id;

const ProjectOverview = observer(function ProjectOverview() {
  const {t} = useTranslation();
  const {project} = useStore();
  const runAction = useRunAction();
  const {createBook} = useCreateFlows();
  const showProjectMenu = useProjectMenu();
  const {openImport} = useImportFlow();
  const {openExport} = useExportFlow();
  const {books, wordCount} = project.manuscript;
  const summary = {
    id: project.id,
    name: project.name,
    bookCount: books.length,
    wordCount,
  };
  const addBook = () => runAction(createBook);
  const transferActions = [
    {
      label: t('import.openAsBook'),
      icon: FolderInput,
      onPress: () => openImport({asBook: true}),
    },
    {
      label: t('export.openProject'),
      icon: Share,
      onPress: () => openExport({format: 'zip'}),
    },
  ];

  // The books appear first. Warnings, which visit every record, and the
  // sections below the books follow a frame later.
  const isAfterFirstFrame = useDeferredValue(true, false);

  function openBook(book) {
    project.selectBook(book.id);
    navigateTo('Manuscript');
  }

  return (
    <Screen
      header={
        <Header>
          <PaletteButton />
          <IconButton
            icon={Ellipsis}
            label={t('common.moreFor', {name: project.name})}
            onPress={() => showProjectMenu(summary, transferActions)}
          />
        </Header>
      }>
      <ReorderableList
        data={books}
        keyExtractor={getBookId}
        renderItem={({item, index}) => (
          <BookRow
            book={item}
            rowIndex={index}
            isLast={index === books.length - 1}
            onPress={() => openBook(item)}
          />
        )}
        onDrop={(book, {index}) =>
          runAction(() => project.manuscript.moveBook(book.id, index))
        }
        ListHeaderComponent={
          <>
            <LargeTitle
              title={project.name}
              subtitle={formatProjectSize(summary)}
            />
            {isAfterFirstFrame && (
              <ProjectWarningBanner style={styles.banner} />
            )}
            <SectionLabel
              title={t('projectHome.books')}
              action={
                <Button
                  variant="plain"
                  isCompact
                  label={t('create.addBook')}
                  onPress={addBook}
                />
              }
            />
          </>
        }
        ListEmptyComponent={
          <Card>
            <Row
              icon={BookPlus}
              title={t('projectHome.firstBook')}
              subtitle={t('projectHome.firstBookHelp')}
              hasChevron
              onPress={addBook}
            />
          </Card>
        }
        ListFooterComponent={
          isAfterFirstFrame && (
            <>
              <WorldBibleTiles />
              <QuickLinks />
            </>
          )
        }
      />
    </Screen>
  );
});

/** The open project's books, world bible and quick links. */
export const ProjectHome = observer(function ProjectHome() {
  const {t} = useTranslation();
  const {project} = useStore();
  return (
    <ProjectGate title={project?.name ?? t('recentlyDeleted.kinds.project')}>
      <ProjectOverview />
    </ProjectGate>
  );
});

const styles = StyleSheet.create({banner: {marginTop: SPACING.sm}});
