import {useTranslation} from 'react-i18next';

import {AnnotationSheet} from './annotation_sheet';

const CONTEXT_LENGTH = 44;

/** Returns the words of the paragraph that lead up to a marker at `offset`. */
export function getMarkerContext(buffer, offset) {
  const line = buffer.text.slice(0, offset).split('\n').pop();
  return line.length <= CONTEXT_LENGTH
    ? line
    : `…${line.slice(-CONTEXT_LENGTH).replace(/^\S*\s/, '')}`;
}

/** Edits or deletes `footnote`, an item of `buffer.footnotes`, or inserts one. */
export function FootnoteSheet({buffer, footnote, close}) {
  const {t} = useTranslation();
  if (!footnote) {
    return (
      <AnnotationSheet
        kind="footnote"
        quote={getMarkerContext(buffer, buffer.selection.end)}
        onSave={text => buffer.footnotes.insert(text)}
        close={close}
      />
    );
  }
  return (
    <AnnotationSheet
      kind="footnote"
      title={t('editor.footnote.title', footnote)}
      quote={getMarkerContext(buffer, footnote.start)}
      initialText={footnote.text}
      hasTarget={() =>
        buffer.footnotes.items.some(({id}) => id === footnote.id)
      }
      onSave={text => buffer.footnotes.update(footnote.id, text)}
      onDelete={() => buffer.footnotes.remove(footnote.id)}
      close={close}
    />
  );
}
