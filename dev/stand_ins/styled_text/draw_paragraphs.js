import {BLOCK_SEPARATOR} from '../../../src/editor/display_text';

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

function fillElement(element, {paragraph, isLast, getRunStyle, gap}) {
  const spans = paragraph.runs.map(run => {
    const span = document.createElement('span');
    Object.assign(span.style, toCss(getRunStyle(paragraph.style, run.styles)));
    span.textContent = run.text;
    return span;
  });
  element.removeAttribute('style');
  Object.assign(element.style, toCss(getRunStyle(paragraph.style, [])));
  element.style.margin = `0 0 ${isLast ? 0 : gap}px`;
  element.replaceChildren(...spans);
  if (/(?:^|\n)$/.test(paragraph.text)) {
    element.append(document.createElement('br'));
  }
  // Makes the input's textContent equal its plain text.
  if (!isLast) {
    const separator = document.createElement('span');
    Object.assign(separator, {hidden: true, textContent: BLOCK_SEPARATOR});
    element.append(separator);
  }
}

/**
 * Makes the children of `root` show `paragraphs`, one element each. `drawn` is
 * the Map that the previous call returned; unchanged paragraphs are not touched.
 */
export function drawParagraphs(root, drawn, {paragraphs, getRunStyle, gap}) {
  const nextDrawn = new Map();
  paragraphs.forEach((paragraph, index) => {
    const isLast = index === paragraphs.length - 1;
    const previous = drawn.get(paragraph.key);
    const element = previous?.element ?? document.createElement('p');
    const entry = {element, paragraph, isLast, getRunStyle, gap};
    if (
      !previous ||
      Object.keys(entry).some(key => entry[key] !== previous[key])
    ) {
      fillElement(element, entry);
    }
    nextDrawn.set(paragraph.key, entry);
  });

  const elements = new Set([...nextDrawn.values()].map(entry => entry.element));
  for (const child of [...root.childNodes]) {
    if (!elements.has(child)) {
      child.remove();
    }
  }
  let nextSibling = root.firstChild;
  for (const element of elements) {
    if (element === nextSibling) {
      nextSibling = element.nextSibling;
    } else {
      root.insertBefore(element, nextSibling);
    }
  }
  return nextDrawn;
}
