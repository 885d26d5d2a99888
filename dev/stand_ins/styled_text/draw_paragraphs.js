import {findChangedRange} from '../../../src/editor/changed_range';
import {BLOCK_SEPARATOR} from '../../../src/editor/display_text';
import {findTextEdit} from '../../../src/editor/text_edits';

/** Converts the text styles that a nested Text supports on the phone to CSS. */
export function toCss(style) {
  return {
    fontFamily: style.fontFamily,
    fontSize: `${style.fontSize}px`,
    lineHeight: `${style.lineHeight}px`,
    color: style.color,
    backgroundColor: style.backgroundColor,
    textAlign: style.textAlign,
    textDecorationLine: style.textDecorationLine,
    textDecorationStyle: style.textDecorationStyle,
    textDecorationColor: style.textDecorationColor,
  };
}

function fillElement(element, paragraph, getRunStyle) {
  const spans = paragraph.runs.map(run => {
    const span = document.createElement('span');
    Object.assign(span.style, toCss(getRunStyle(paragraph.style, run.styles)));
    span.textContent = run.text;
    return span;
  });
  element.removeAttribute('style');
  Object.assign(element.style, toCss(getRunStyle(paragraph.style, [])));
  element.replaceChildren(...spans);
  if (/(?:^|\n)$/.test(paragraph.text)) {
    element.append(document.createElement('br'));
  }
}

/** Returns true if two paragraphs differ in the text of their runs alone. */
function hasSameShape(previous, paragraph) {
  return (
    previous.style === paragraph.style &&
    previous.text.endsWith('\n') === paragraph.text.endsWith('\n') &&
    previous.runs.length === paragraph.runs.length &&
    previous.runs.every(
      (run, index) => run.styles.join() === paragraph.runs[index].styles.join(),
    )
  );
}

/** Edits text nodes in place, which lets the browser reuse most of the layout. */
function updateText(element, previous, paragraph) {
  paragraph.runs.forEach((run, index) => {
    const previousText = previous.runs[index].text;
    if (previousText !== run.text) {
      const {start, end, text} = findTextEdit(previousText, run.text);
      element.children[index].firstChild.replaceData(start, end - start, text);
    }
  });
}

function insertElement(root, index) {
  const element = document.createElement('p');
  if (root.children.length === 0) {
    root.append(element);
  } else if (index === 0) {
    root.prepend(element, BLOCK_SEPARATOR);
  } else {
    root.children[index - 1].after(BLOCK_SEPARATOR, element);
  }
  return element;
}

function removeElement(element) {
  const separator = element.previousSibling ?? element.nextSibling;
  separator.remove();
  element.remove();
}

/**
 * Makes `root` show `paragraphs`, one element each. The invisible separators
 * between them make its textContent equal the plain text. `drawn` is the content
 * of the previous call, or null to draw everything again.
 */
export function drawParagraphs(root, drawn, {paragraphs, getRunStyle}) {
  const isReusable = drawn?.getRunStyle === getRunStyle;
  if (!isReusable) {
    root.replaceChildren();
  }
  const oldParagraphs = isReusable ? drawn.paragraphs : [];
  const {start, oldEnd, end} = findChangedRange(oldParagraphs, paragraphs);
  for (let index = oldEnd - 1; index >= end; index--) {
    removeElement(root.children[index]);
  }
  for (let index = start; index < end; index++) {
    const paragraph = paragraphs[index];
    if (index >= oldEnd) {
      fillElement(insertElement(root, index), paragraph, getRunStyle);
    } else if (hasSameShape(oldParagraphs[index], paragraph)) {
      updateText(root.children[index], oldParagraphs[index], paragraph);
    } else {
      fillElement(root.children[index], paragraph, getRunStyle);
    }
  }
}
