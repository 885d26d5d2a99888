import {useMemo} from 'react';

import {i18n} from '../../locales';
import {navigateOrUpdate, navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {formatOrdinal} from './node_labels';

function getLast(items) {
  return items[items.length - 1];
}

function listSortedChapters(book) {
  return book.chapters.filter(chapter => !chapter.isUnsorted);
}

function buildCreateFlows(store, sheets) {
  function promptForTitle(kind, existingCount) {
    return sheets.prompt({
      title: i18n.t(`create.${kind}`),
      label: i18n.t('common.title'),
      initialValue: formatOrdinal(kind, existingCount + 1),
      confirmLabel: i18n.t('common.create'),
    });
  }

  async function createProject() {
    const name = await sheets.prompt({
      title: i18n.t('create.project'),
      initialValue: i18n.t('create.defaultProjectName'),
      confirmLabel: i18n.t('common.create'),
      onSubmit: async projectName =>
        store.openProject(await store.library.createProject(projectName)),
    });
    if (name) {
      navigateTo('ProjectHome', undefined, {tabRootName: 'Projects'});
    }
  }

  async function createBook({shouldOpen = true} = {}) {
    const {project} = store;
    const title = await promptForTitle('book', project.manuscript.books.length);
    if (title) {
      project.selectBook(project.manuscript.addBook(title).id);
    }
    if (title && shouldOpen) {
      navigateTo('Manuscript');
    }
  }

  async function createAct(book = store.project.currentBook) {
    const title = await promptForTitle('act', book.acts.length);
    return title && store.project.manuscript.addAct(book.id, title);
  }

  async function createChapter(act = getLast(store.project.currentBook.acts)) {
    const title = await promptForTitle(
      'chapter',
      listSortedChapters(act.book).length,
    );
    return title && store.project.manuscript.addChapter(act.id, title);
  }

  function getOrAddLastChapter() {
    const {currentBook, manuscript} = store.project;
    return (
      getLast(listSortedChapters(currentBook)) ??
      manuscript.addChapter(
        getLast(currentBook.acts).id,
        formatOrdinal('chapter', 1),
      )
    );
  }

  async function createScene({chapter, index} = {}) {
    const {currentBook, manuscript} = store.project;
    const title = await promptForTitle(
      'scene',
      (chapter?.book ?? currentBook).scenes.length,
    );
    if (!title) {
      return undefined;
    }
    const chapterId = (chapter ?? getOrAddLastChapter()).id;
    const scene = manuscript.addScene(chapterId, title, {index});
    navigateOrUpdate('Editor', {sceneId: scene.id, shouldFocus: true});
    return scene;
  }

  return {createProject, createBook, createAct, createChapter, createScene};
}

/**
 * Returns the flows that ask for a name and create something:
 *
 * - `createProject()` opens Project Home.
 * - `createBook({shouldOpen})` selects the book, and by default opens Manuscript.
 * - `createAct(book)` and `createChapter(act)` resolve with the node, or undefined.
 * - `createScene({chapter, index})` also opens the editor with the caret in it.
 *   An editor that is showing is reused, as for its next and previous scene.
 *
 * An omitted parent means the end of the current book, which must exist.
 */
export function useCreateFlows() {
  const store = useStore();
  const sheets = useSheets();
  return useMemo(() => buildCreateFlows(store, sheets), [store, sheets]);
}
