import {i18n} from '../../locales';
import {COMMANDS} from '../commands/command_definitions';
import {FootnoteListSheet} from './footnote_list_sheet';
import {FootnoteSheet} from './footnote_sheet';

/** The paragraph style that each action applies, in menu order. */
export const BLOCK_STYLE_BY_ID = {
  styleBody: 'body',
  styleHeading: 'heading',
  styleBlockQuote: 'quote',
  styleSceneBreak: 'sceneBreak',
};

/**
 * Completes handlers, keyed by command id, into actions: `{id, label, icon, run,
 * isAvailable, isActive}`. The header, toolbar, menu and shortcuts share them.
 * Both predicates read observables, and only a toggle has `isActive`.
 */
export function defineActions(handlersById) {
  return Object.fromEntries(
    Object.entries(handlersById).map(([id, handler]) => [
      id,
      {
        id,
        label: i18n.t(`editor.actions.${id}`),
        icon: COMMANDS.find(command => command.id === id).icon,
        ...handler,
      },
    ]),
  );
}

/** Returns the actions that apply to any text, by command id. */
export function createTextActions({session, sheets, notices}) {
  const canEdit = () => session.canEdit;

  // Formatting acts at the caret, which an unfocused input does not show.
  const withCaret = applyFormat => () => {
    applyFormat(session.buffer.format);
    session.requestFocus();
  };

  function addFootnote() {
    const {buffer, isWriting} = session;
    const hasCaretPosition = isWriting || buffer.selection.end > 0;
    if (hasCaretPosition) {
      sheets.open(FootnoteSheet, {buffer});
    } else {
      notices.show({message: i18n.t('editor.footnote.noTarget')});
    }
  }

  const createMarkHandler = markName => ({
    isAvailable: canEdit,
    isActive: () =>
      canEdit() && session.buffer.format.activeMarks.includes(markName),
    run: withCaret(format => format.toggleMark(markName)),
  });
  const styleHandlers = Object.entries(BLOCK_STYLE_BY_ID).map(([id, style]) => [
    id,
    {
      isAvailable: canEdit,
      isActive: () => canEdit() && session.buffer.format.blockStyle === style,
      run: withCaret(format => format.setBlockStyle(style)),
    },
  ]);

  return defineActions({
    ...Object.fromEntries(styleHandlers),
    bold: createMarkHandler('bold'),
    italic: createMarkHandler('italic'),
    underline: createMarkHandler('underline'),
    undo: {
      isAvailable: () => canEdit() && session.buffer.canUndo,
      run: () => session.buffer.undo(),
    },
    redo: {
      isAvailable: () => canEdit() && session.buffer.canRedo,
      run: () => session.buffer.redo(),
    },
    addFootnote: {isAvailable: canEdit, run: addFootnote},
    showFootnotes: {
      isAvailable: canEdit,
      run: () => sheets.open(FootnoteListSheet, {buffer: session.buffer}),
    },
    find: {
      isAvailable: canEdit,
      run: () => session.setFindOpen(!session.isFindOpen),
    },
    toggleFocus: {
      isAvailable: () => canEdit() || session.isFocusMode,
      run: () => session.setFocusMode(!session.isFocusMode),
    },
  });
}
