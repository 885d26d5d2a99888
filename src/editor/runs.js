import {getCommentIds, getMarkNames, schema} from './schema';

function getSegmentStyles({node}, openCommentIds) {
  const styles = getMarkNames(node.marks);
  if (node.type === schema.nodes.footnote) {
    styles.push('footnote');
  }
  if (getCommentIds(node.marks).some(id => openCommentIds.includes(id))) {
    styles.push('comment');
  }
  return styles;
}

/** Returns the offsets at which `decorations` divide the range `start` to `end`. */
function findBoundaries(start, end, decorations) {
  const innerOffsets = decorations
    .flatMap(decoration => [decoration.start, decoration.end])
    .filter(offset => offset > start && offset < end);
  return [start, ...new Set(innerOffsets), end].sort(
    (first, second) => first - second,
  );
}

/**
 * Returns a layout block as `{key, style, text, runs: [{text, styles}]}`.
 * `styles` holds mark names, 'footnote', 'comment' (for `openCommentIds`) and the
 * `style` of each of `decorations`, a list of `{start, end, style}`.
 */
export function createParagraph(block, openCommentIds, decorations) {
  const runs = [];
  for (const segment of block.segments) {
    const styles = getSegmentStyles(segment, openCommentIds);
    if (decorations.length === 0) {
      runs.push({text: segment.text, styles});
      continue;
    }
    const segmentEnd = segment.start + segment.text.length;
    const boundaries = findBoundaries(segment.start, segmentEnd, decorations);
    boundaries.slice(1).forEach((end, index) => {
      const start = boundaries[index];
      const decorationStyles = decorations
        .filter(decoration => decoration.start < end && decoration.end > start)
        .map(decoration => decoration.style);
      runs.push({
        text: block.text.slice(start, end),
        styles: [...styles, ...decorationStyles],
      });
    });
  }
  return {key: block.key, style: block.style, text: block.text, runs};
}
