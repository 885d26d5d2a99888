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

function fillElement({element, paragraph, isLast, getRunStyle, gap}) {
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
}

/** Returns true if two entries differ in the text of their runs alone. */
function hasSameShape(previous, entry) {
  const describeShape = ({paragraph: {style, runs, text}}) =>
    JSON.stringify([style, runs.map(run => run.styles), text.endsWith('\n')]);
  return (
    ['isLast', 'getRunStyle', 'gap'].every(
      key => previous[key] === entry[key],
    ) && describeShape(previous) === describeShape(entry)
  );
}

/** Edits text nodes in place, which lets the browser reuse most of the layout. */
function updateText({element, paragraph}) {
  paragraph.runs.forEach((run, index) => {
    const textNode = element.children[index].firstChild;
    if (textNode.data !== run.text) {
      const {start, end, text} = findTextEdit(textNode.data, run.text);
      textNode.replaceData(start, end - start, text);
    }
  });
}

/** Makes `nodes` the children of `root`, without moving those that are in order. */
function setChildren(root, nodes) {
  const nodeSet = new Set(nodes);
  [...root.childNodes]
    .filter(child => !nodeSet.has(child))
    .forEach(child => child.remove());
  let nextSibling = root.firstChild;
  for (const node of nodes) {
    if (node === nextSibling) {
      nextSibling = node.nextSibling;
    } else {
      root.insertBefore(node, nextSibling);
    }
  }
}

/**
 * Makes `root` show `paragraphs`, one element each. The invisible separators
 * between them make its textContent equal the plain text. `drawn` is the Map that
 * the previous call returned; unchanged paragraphs are not touched.
 */
export function drawParagraphs(root, drawn, {paragraphs, getRunStyle, gap}) {
  const nextDrawn = new Map();
  const nodes = paragraphs.flatMap((paragraph, index) => {
    const previous = drawn.get(paragraph.key);
    const entry = {
      element: previous?.element ?? document.createElement('p'),
      separator:
        previous?.separator ?? document.createTextNode(BLOCK_SEPARATOR),
      isLast: index === paragraphs.length - 1,
      paragraph,
      getRunStyle,
      gap,
    };
    if (
      !previous ||
      Object.keys(entry).some(key => entry[key] !== previous[key])
    ) {
      const redraw =
        previous && hasSameShape(previous, entry) ? updateText : fillElement;
      redraw(entry);
    }
    nextDrawn.set(paragraph.key, entry);
    return entry.isLast ? [entry.element] : [entry.element, entry.separator];
  });
  setChildren(root, nodes);
  return nextDrawn;
}
