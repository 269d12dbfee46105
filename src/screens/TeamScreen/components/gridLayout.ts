const NAME_WIDTH = 92;
const MIN_FITTED_COLUMN_WIDTH = 60;
const MIN_SCROLLING_COLUMN_WIDTH = 68;
const ROW_HEIGHT = 48;
const HEADER_HEIGHT = 48;
/** Text in the grid scales up to this factor; its rows and columns grow with it. */
export const MAX_GRID_FONT_SCALE = 1.4;

export interface GridLayout {
  nameWidth: number;
  columnWidth: number;
  rowHeight: number;
  headerHeight: number;
}

/**
 * Fits the columns to `viewportWidth`. When they must scroll, the last visible
 * column is cut in half, which shows that more follow.
 */
export function computeGridLayout(
  viewportWidth: number,
  columnCount: number,
  fontScale: number,
): GridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
  const nameWidth = NAME_WIDTH * scale;
  const availableWidth = viewportWidth - nameWidth;
  const doColumnsFit =
    columnCount * MIN_FITTED_COLUMN_WIDTH * scale <= availableWidth;
  const wholeColumnCount = Math.max(
    1,
    Math.floor(availableWidth / (MIN_SCROLLING_COLUMN_WIDTH * scale) - 0.5),
  );
  const visibleColumnCount = doColumnsFit
    ? columnCount
    : wholeColumnCount + 0.5;
  return {
    nameWidth,
    columnWidth: Math.floor(availableWidth / visibleColumnCount),
    rowHeight: ROW_HEIGHT * scale,
    headerHeight: HEADER_HEIGHT * scale,
  };
}
