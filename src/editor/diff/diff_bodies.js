import {alignItems, alignTokens} from './align_tokens';
import {DiffBuilder} from './diff_builder';
import {getRunsKey, readBlocks} from './tokens';

function getBlockKey({style, runs}) {
  return `${style}\0${getRunsKey(runs)}`;
}

/**
 * Compares two Markdown bodies, first by paragraph and then by word. Returns
 * `{paragraphs, addedWordCount, removedWordCount}`. A paragraph is `{style,
 * previousStyle, isChanged, runs}`, and a run is `{text, styles, change}`, where
 * `change` is null, 'added', 'removed' or 'reformatted'. Footnotes follow the
 * last paragraph.
 */
export function diffBodies(oldMarkdown, newMarkdown) {
  const builder = new DiffBuilder();
  const hunks = alignItems(
    readBlocks(oldMarkdown),
    readBlocks(newMarkdown),
    getBlockKey,
  );
  for (const hunk of hunks) {
    if (hunk.isCommon) {
      hunk.newItems.forEach(block => builder.addUnchangedBlock(block));
      continue;
    }
    for (const section of alignTokens(hunk.oldItems, hunk.newItems)) {
      if (section.isCommon) {
        builder.addCommonTokens(section.oldItems, section.newItems);
      } else {
        builder.addReplacedTokens(section.oldItems, section.newItems);
      }
    }
  }
  return builder.result;
}
