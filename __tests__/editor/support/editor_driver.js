import {createEditorClipboard} from '../../../src/editor/clipboard';
import {EditorBuffer} from '../../../src/stores/editor/EditorBuffer';

/**
 * Opens a buffer with the caret at the end, and returns it with helpers that send
 * the events of an input that receives every update.
 */
export function openEditor(markdown = '', options = {}) {
  const {preset = 'en-US', clipboard = createEditorClipboard()} = options;
  const edits = [];
  const buffer = new EditorBuffer({
    markdown,
    comments: options.comments,
    settings: {
      punctuationPreset: preset,
      wpm: 250,
      isGrammarCheckEnabled: true,
      ...options.settings,
    },
    clipboard,
    onEdit: edit => edits.push(edit),
  });
  buffer.setSelection({start: buffer.text.length, end: buffer.text.length});

  function insert(insertedText, {start, end} = buffer.selection) {
    const caret = start + insertedText.length;
    buffer.handleTextChange({
      text: buffer.text.slice(0, start) + insertedText + buffer.text.slice(end),
      selection: {start: caret, end: caret},
    });
  }

  function findRange(text) {
    const start = buffer.text.indexOf(text);
    if (start === -1) {
      throw new Error(`text "${text}" is not in "${buffer.text}"`);
    }
    return {start, end: start + text.length};
  }

  return {
    buffer,
    edits,
    insert,
    findRange,
    type: text => [...text].forEach(character => insert(character)),
    select: text => buffer.setSelection(findRange(text)),
    moveCaret: offset => buffer.setSelection({start: offset, end: offset}),
    pressBackspace() {
      const {start, end} = buffer.selection;
      const length = [...buffer.text.slice(0, start)].pop()?.length ?? 0;
      insert('', {start: start === end ? start - length : start, end});
    },
    cut() {
      const {start, end} = buffer.selection;
      const cutText = buffer.text.slice(start, end);
      insert('');
      return cutText;
    },
    getMarkdown: () => buffer.serialize().markdown,
    reopen() {
      const content = buffer.serialize();
      return openEditor(content.markdown, {preset, comments: content.comments});
    },
  };
}

/** Opens a buffer and searches it for `query` from its start. */
export function openSearch(markdown, query) {
  const editor = openEditor(markdown);
  editor.moveCaret(0);
  editor.buffer.find.setQuery(query);
  return {...editor, find: editor.buffer.find};
}

/** Returns the text of every run of `buffer` that has the style `name`. */
export function getStyledTexts(buffer, name) {
  return buffer.paragraphs
    .flatMap(paragraph => paragraph.runs)
    .filter(run => run.styles.includes(name))
    .map(run => run.text);
}
