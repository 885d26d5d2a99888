import BookPlus from 'lucide-react-native/icons/book-plus';
import Feather from 'lucide-react-native/icons/feather';
import FolderX from 'lucide-react-native/icons/folder-x';
import Library from 'lucide-react-native/icons/library';
import {observer} from 'mobx-react';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../feedback/empty_state';
import {LoadingState} from '../feedback/progress';
import {useCreateFlows} from '../manuscript/use_create_flows';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {EmptyScreen} from './empty_screen';

/**
 * Renders `children`, a Screen, only while `store.project` is open and
 * available, and remounts them for another project. `needsBook` also requires
 * `project.currentBook`, and `needsRecords` waits for `project.isLoaded`.
 * Otherwise it shows a screen called `title` that offers the next step.
 */
export const ProjectGate = observer(function ProjectGate({
  title,
  needsBook = false,
  needsRecords = false,
  children,
}) {
  const {t} = useTranslation();
  const store = useStore();
  const runAction = useRunAction();
  const {createProject, createBook} = useCreateFlows();
  const {project} = store;

  function renderState(key, icon, onPress) {
    return (
      <EmptyState
        icon={icon}
        title={t(`gate.${key}.title`)}
        message={t(`gate.${key}.message`)}
        action={{
          label: t(`gate.${key}.action`),
          onPress: () => runAction(onPress),
        }}
      />
    );
  }

  function renderObstacle() {
    if (!project && (!store.isStarted || store.openingProgress)) {
      return <LoadingState progress={store.openingProgress} />;
    }
    if (!project) {
      return store.library.projects.length === 0
        ? renderState('noProjects', Feather, createProject)
        : renderState('noOpenProject', Library, () => navigateTo('Projects'));
    }
    if (!project.isAvailable) {
      return renderState('unavailable', FolderX, () => store.rescan());
    }
    if (needsBook && !project.currentBook) {
      return renderState('noBook', BookPlus, () =>
        createBook({shouldOpen: false}),
      );
    }
    return needsRecords && !project.isLoaded ? <LoadingState /> : null;
  }

  const obstacle = renderObstacle();
  if (obstacle) {
    return <EmptyScreen title={title}>{obstacle}</EmptyScreen>;
  }
  return <Fragment key={project.id}>{children}</Fragment>;
});
