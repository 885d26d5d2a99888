import {countBlockWords} from '../../editor/plain_text';
import {getHeadingTitle} from './titles';

const HEADING_LEVELS = [1, 2, 3, 4, 5, 6];

const isHeading = block => block.style === 'heading';
const isSceneBreak = block => block.style === 'sceneBreak';
const isProse = block => !isHeading(block) && !isSceneBreak(block);

/**
 * Returns `{startIndex, endIndex}` for each part of `blocks`. Every part has
 * prose. The scene break between two parts belongs to neither.
 */
function findRanges(blocks, isDivisionPoint) {
  const lastProseIndex = blocks.map(isProse).lastIndexOf(true);
  const ranges = [];
  let startIndex = 0;
  let hasProse = false;
  blocks.forEach((block, index) => {
    if (hasProse && index < lastProseIndex && isDivisionPoint(block)) {
      ranges.push({startIndex, endIndex: index});
      startIndex = isSceneBreak(block) ? index + 1 : index;
      hasProse = false;
    }
    hasProse ||= isProse(block);
  });
  return [...ranges, {startIndex, endIndex: blocks.length}];
}

/** Divides at the highest heading level that gives more than one part. */
function findHeadingRanges(blocks) {
  const rangesByLevel = HEADING_LEVELS.map(level =>
    findRanges(blocks, block => isHeading(block) && block.level <= level),
  );
  return rangesByLevel.find(ranges => ranges.length > 1) ?? [];
}

/**
 * Returns the distinct ways to divide `blocks` (from parseBody), each `{method,
 * parts}`. `method` is 'headings', 'sceneBreaks' or 'all'. A part is
 * `{startIndex, endIndex, heading, wordCount}`, where `heading` may be ''.
 */
export function findDivisions(blocks) {
  const wordCounts = blocks.map(countBlockWords);
  const describePart = ({startIndex, endIndex}) => ({
    startIndex,
    endIndex,
    heading: getHeadingTitle(blocks[startIndex]),
    wordCount: wordCounts
      .slice(startIndex, endIndex)
      .reduce((total, wordCount) => total + wordCount, 0),
  });
  const headingRanges = findHeadingRanges(blocks);
  const breakRanges = findRanges(blocks, isSceneBreak);
  const allRanges = findRanges(blocks, block => !isProse(block));
  const isAllDistinct =
    allRanges.length > Math.max(headingRanges.length, breakRanges.length);
  return [
    {method: 'headings', ranges: headingRanges},
    {method: 'sceneBreaks', ranges: breakRanges},
    {method: 'all', ranges: isAllDistinct ? allRanges : []},
  ]
    .filter(({ranges}) => ranges.length > 1)
    .map(({method, ranges}) => ({method, parts: ranges.map(describePart)}));
}
