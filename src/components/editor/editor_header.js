import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {PaletteButton} from '../commands/palette_button';
import {joinDetails} from '../formatting';
import {Header} from '../layout/header';
import {ActionButton} from './action_button';
import {useEditorLayout} from './use_editor_layout';

/**
 * The bar above the page: `title`, then `location` and whether the text is
 * saved. Undo, Redo and the palette come before `children`, further buttons.
 */
export const EditorHeader = observer(function EditorHeader({
  session,
  actions,
  title,
  location,
  children,
}) {
  const {t} = useTranslation();
  const {isWide} = useEditorLayout();
  const {document} = session;
  const saveState = document?.isReadOnly ? 'readOnly' : document?.saveState;
  return (
    <Header
      isFullWidth
      isCompact={!isWide}
      title={title}
      subtitle={joinDetails(
        location,
        saveState && t(`editor.saveStates.${saveState}`),
      )}>
      <ActionButton action={actions.undo} />
      <ActionButton action={actions.redo} />
      <PaletteButton />
      {children}
    </Header>
  );
});
