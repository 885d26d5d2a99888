import {clampInteger} from '../../../domain/integers';
import {SIZES} from '../../../theme';

const COLUMN_WIDTH_RANGE = {min: 68, max: 160};
const MAX_SCENE_WIDTH = 240;
const SCENE_WIDTH_FRACTION = 0.43;
const OVERSCAN_COLUMN_COUNT = 2;

/**
 * Returns `{viewportWidth, contentWidth, sceneWidth, columnWidth, visibleCount}`
 * for a grid of `columnCount` plotlines. On a wide screen the grid outgrows the
 * content column only when its plotlines need the room.
 */
export function layOutGrid(screenWidth, columnCount) {
  const sceneWidth = Math.floor(
    Math.min(screenWidth * SCENE_WIDTH_FRACTION, MAX_SCENE_WIDTH),
  );
  const minContentWidth = sceneWidth + columnCount * COLUMN_WIDTH_RANGE.min;
  const viewportWidth =
    minContentWidth > SIZES.content
      ? screenWidth
      : Math.min(screenWidth, SIZES.content);
  const fittedWidth = Math.floor((viewportWidth - sceneWidth) / columnCount);
  const columnWidth = clampInteger(fittedWidth, COLUMN_WIDTH_RANGE);
  return {
    viewportWidth,
    contentWidth: Math.max(viewportWidth, minContentWidth),
    sceneWidth,
    columnWidth,
    visibleCount: Math.ceil((viewportWidth - sceneWidth) / columnWidth),
  };
}

/**
 * Returns `{plotline, left}` for the columns to mount while the column at
 * `firstIndex` is the first in view.
 */
export function listMountedColumns(plotlines, layout, firstIndex) {
  const {sceneWidth, columnWidth, visibleCount} = layout;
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
