import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  navigateTo,
  ProjectGate,
  useSheets,
  useStore,
} from '../../components';
import {useCommands} from '../../components/commands/use_commands';
import {EditorFrame} from '../../components/editor/editor_frame';
import {EditorHeader} from '../../components/editor/editor_header';
import {Page} from '../../components/editor/page';
import {createTextActions} from '../../components/editor/text_actions';
import {createNotesSession} from '../../stores/editor/editor_sessions';

const TOOLBAR_ACTION_IDS = [
  'bold',
  'italic',
  'underline',
  'addFootnote',
  'find',
  'toggleFocus',
];

const NotesEditor = observer(function NotesEditor({entityId}) {
  const {t} = useTranslation();
  const {project, notices} = useStore();
  const sheets = useSheets();
  const [session] = useState(() => createNotesSession(project, entityId));
  const actions = useMemo(
    () => createTextActions({session, sheets, notices}),
    [notices, session, sheets],
  );
  const entity = project.entities.get(entityId);
  useCommands(Object.values(actions));

  const header = (
    <EditorHeader
      session={session}
      actions={actions}
      title={entity?.name ?? t('editor.notes.title')}
      location={entity && t('editor.notes.title')}
    />
  );
  return (
    <EditorFrame
      session={session}
      actions={actions}
      toolbarActionIds={TOOLBAR_ACTION_IDS}
      header={header}>
      {entity ? (
        <Page
          session={session}
          pane={session.activePane}
          accessibilityLabel={t('editor.notes.pageLabel', {name: entity.name})}
          placeholder={t('editor.notes.placeholder')}
        />
      ) : (
        <EmptyState
          icon={Trash2}
          title={t('editor.notes.goneTitle')}
          message={t('editor.notes.goneMessage')}
          action={{
            label: t('editor.states.showDeleted'),
            onPress: () => navigateTo('RecentlyDeleted'),
          }}
        />
      )}
    </EditorFrame>
  );
});

/** The long notes of a Codex entity. Route params: `{entityId}`. */
export function EntityNotes({route}) {
  const {t} = useTranslation();
  const {entityId} = route.params;
  return (
    <ProjectGate title={t('editor.notes.title')} needsRecords>
      <NotesEditor key={entityId} entityId={entityId} />
    </ProjectGate>
  );
}
