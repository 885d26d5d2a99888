import {useCreateFlows} from '../manuscript/use_create_flows';
import {
  getTabName,
  navigateTo,
  navigationRef,
  TAB_ROOT_NAMES,
} from '../navigation';
import {useStore} from '../store_context';
import {useExportFlow} from '../transfer/use_export_flow';
import {useImportFlow} from '../transfer/use_import_flow';
import {useGlobalCommands} from './use_commands';

const THEMES_BY_COMMAND_ID = {
  useLightTheme: 'light',
  useSepiaTheme: 'sepia',
  useDarkTheme: 'dark',
  useSystemTheme: 'system',
};

// Like the tab bar: another tab comes back as it was left, and the current one
// returns to its root.
function showTab(rootName) {
  const {routes, index} = navigationRef.getRootState();
  if (routes[index].name === getTabName(rootName)) {
    navigateTo(rootName);
  } else {
    navigationRef.navigate(getTabName(rootName));
  }
}

function createNavigationHandlers(store, hasProject) {
  const createHandler = (id, navigate, isAvailable) => ({
    id,
    isAvailable,
    run() {
      // A covered input would keep receiving keys.
      store.services.softKeyboard.dismiss();
      navigate();
    },
  });
  const createRouteHandler = (id, routeName, isAvailable) =>
    createHandler(id, () => navigateTo(routeName), isAvailable);
  return [
    ...TAB_ROOT_NAMES.map(name =>
      createHandler(`show${name}`, () => showTab(name)),
    ),
    createRouteHandler('searchAllBooks', 'Search', hasProject),
    createRouteHandler('showSmartLists', 'SmartLists', hasProject),
    createRouteHandler('showRelationshipMap', 'RelationshipMap', hasProject),
    createRouteHandler('showRecentlyDeleted', 'RecentlyDeleted'),
    createRouteHandler('showShortcuts', 'Shortcuts'),
    createRouteHandler('showExtensions', 'Extensions'),
  ];
}

function createThemeHandlers({settings}) {
  return Object.entries(THEMES_BY_COMMAND_ID).map(([id, theme]) => ({
    id,
    run: () => settings.update({theme}),
    isAvailable: () => settings.theme !== theme,
  }));
}

/** Gives a handler to each command that applies on every screen. */
export function useAppCommands() {
  const store = useStore();
  const {commands} = store;
  const flows = useCreateFlows();
  const {openImport} = useImportFlow();
  const {openExport} = useExportFlow();
  const hasProject = () => store.project?.isAvailable === true;
  const hasBook = () => hasProject() && Boolean(store.project.currentBook);
  const getCurrentScene = () =>
    store.project.manuscript.getScene(commands.getContext().sceneId);

  function createScene() {
    const scene = getCurrentScene();
    return flows.createScene(
      scene && {
        chapter: scene.chapter,
        index: scene.chapter.scenes.indexOf(scene) + 1,
      },
    );
  }

  async function createChapter() {
    const chapter = await flows.createChapter(getCurrentScene()?.act);
    if (chapter) {
      store.project.selectBook(chapter.book.id);
      navigateTo('Manuscript');
    }
  }

  useGlobalCommands([
    {id: 'openPalette', run: () => commands.setPaletteOpen(true)},
    {
      id: 'rescan',
      run: () => store.rescan(),
      isAvailable: () => store.project !== null,
    },
    {id: 'newScene', run: createScene, isAvailable: hasBook},
    {id: 'newChapter', run: createChapter, isAvailable: hasBook},
    {id: 'newBook', run: () => flows.createBook(), isAvailable: hasProject},
    {id: 'newProject', run: () => flows.createProject()},
    {id: 'importProject', run: () => openImport()},
    {
      id: 'exportBook',
      run: () => openExport({bookId: getCurrentScene()?.book.id}),
      isAvailable: hasBook,
    },
    {
      id: 'exportProject',
      run: () => openExport({format: 'zip'}),
      isAvailable: hasProject,
    },
    ...createNavigationHandlers(store, hasProject),
    ...createThemeHandlers(store),
  ]);
}
