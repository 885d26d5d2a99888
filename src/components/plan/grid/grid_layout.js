import {SIZES} from '../../../theme';

const MIN_COLUMN_WIDTH = 68;
const MAX_COLUMN_WIDTH = 160;
const MAX_SCENE_WIDTH = 240;
const SCENE_WIDTH_FRACTION = 0.43;
const OVERSCAN_COLUMN_COUNT = 2;

/**
 * Returns `{viewportWidth, contentWidth, sceneWidth, columnWidth}` for a grid of
 * `columnCount` plotlines. On a wide screen the grid outgrows the content column
 * only when its plotlines need the room.
 */
export function layOutGrid(screenWidth, columnCount) {
  const sceneWidth = Math.floor(
    Math.min(screenWidth * SCENE_WIDTH_FRACTION, MAX_SCENE_WIDTH),
  );
  const minContentWidth = sceneWidth + columnCount * MIN_COLUMN_WIDTH;
  const viewportWidth =
    minContentWidth > SIZES.content
      ? screenWidth
      : Math.min(screenWidth, SIZES.content);
  const fittedWidth = Math.floor((viewportWidth - sceneWidth) / columnCount);
  return {
    viewportWidth,
    contentWidth: Math.max(viewportWidth, minContentWidth),
    sceneWidth,
    columnWidth: Math.min(
      Math.max(fittedWidth, MIN_COLUMN_WIDTH),
      MAX_COLUMN_WIDTH,
    ),
  };
}

/**
 * Returns `{plotline, left}` for the columns to mount while the column at
 * `firstIndex` is the first in view.
 */
export function listMountedColumns(plotlines, layout, firstIndex) {
  const {viewportWidth, sceneWidth, columnWidth} = layout;
  const visibleCount = Math.ceil((viewportWidth - sceneWidth) / columnWidth);
  const startIndex = Math.min(firstIndex, plotlines.length - visibleCount);
  return plotlines
    .map((plotline, index) => ({
      plotline,
      left: sceneWidth + index * columnWidth,
    }))
    .slice(
      Math.max(startIndex - OVERSCAN_COLUMN_COUNT, 0),
      Math.max(startIndex, 0) + visibleCount + OVERSCAN_COLUMN_COUNT,
    );
}
