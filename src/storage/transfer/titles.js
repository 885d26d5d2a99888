import {MAX_NAME_LENGTH} from '../../domain/names';
import {joinRuns} from '../../editor/plain_text';

/** Returns `text` on one line, cut to the length that a name may have. */
export function clampTitle(text) {
  const line = text.replace(/[ \t\r\n]+/g, ' ').trim();
  return Array.from(line).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Returns the title that `block` (from parseBody) gives if it is a heading, else ''. */
export function getHeadingTitle(block) {
  return block?.style === 'heading'
    ? clampTitle(joinRuns(block.runs.filter(run => !run.footnote)))
    : '';
}
