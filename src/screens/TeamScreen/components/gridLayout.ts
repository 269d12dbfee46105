const NAME_WIDTH = 92;
const MIN_COLUMN_WIDTH = 60;
const SCROLLING_COLUMN_WIDTH = 84;
const ROW_HEIGHT = 48;
const HEADER_HEIGHT = 52;
/** Text in the grid scales up to this factor; its rows and columns grow with it. */
export const MAX_GRID_FONT_SCALE = 1.4;

export interface GridLayout {
  nameWidth: number;
  columnWidth: number;
  rowHeight: number;
  headerHeight: number;
}

/** Fits the columns to `viewportWidth`, or gives them a fixed width when they must scroll. */
export function computeGridLayout(
  viewportWidth: number,
  columnCount: number,
  fontScale: number,
): GridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
  const nameWidth = NAME_WIDTH * scale;
  const fittedWidth = Math.floor((viewportWidth - nameWidth) / columnCount);
  return {
    nameWidth,
    columnWidth:
      fittedWidth >= MIN_COLUMN_WIDTH * scale
        ? fittedWidth
        : SCROLLING_COLUMN_WIDTH * scale,
    rowHeight: ROW_HEIGHT * scale,
    headerHeight: HEADER_HEIGHT * scale,
  };
}
