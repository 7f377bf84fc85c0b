import { COLUMNS } from './layout';

export const MARGIN = 8;
export const TITLES_HEIGHT = 26;
/** How far a card widens under large text. */
export const MOST_WIDENING = 1.6;

/** The sizes for the close-up, or for the whole bracket within `viewport`. */
export function sizesFor({ isWhole, viewport, fontScale }) {
  if (!isWhole)
    return {
      width: 176 * Math.min(fontScale, MOST_WIDENING),
      height: 136 * Math.max(1, fontScale * 0.9),
      columnGap: 24,
      rowGap: 10,
      titleGap: 20 * fontScale,
    };
  const columnGap = 8;
  const width = (viewport.width - 2 * MARGIN - (COLUMNS.length - 1) * columnGap) / COLUMNS.length;
  const step = Math.max(24, (viewport.height - 2 * MARGIN) / 16);
  const rowGap = step > 26 ? 2 : 0;
  return { width, height: step - rowGap, columnGap, rowGap, titleGap: 32 };
}

export const columnStep = ({ width, columnGap }) => width + columnGap;

export const boardWidth = (sizes) => 2 * MARGIN + COLUMNS.length * columnStep(sizes) - sizes.columnGap;

/** The first column that shows when the bracket is scrolled to `x`. */
export const columnAt = (x, sizes) =>
  Math.min(COLUMNS.length - 1, Math.max(0, Math.floor((x + sizes.columnGap - MARGIN) / columnStep(sizes))));

export const frameOf = ({ column, row, isThirdPlace }, sizes) => ({
  left: MARGIN + column * columnStep(sizes),
  top: MARGIN + row * (sizes.height + sizes.rowGap) + (isThirdPlace ? sizes.titleGap : 0),
  width: sizes.width,
  height: sizes.height,
});

export const treeHeight = (places, sizes) =>
  Math.max(0, ...places.map((place) => frameOf(place, sizes).top)) + sizes.height + MARGIN;

/** The two strokes from a feeder's frame to its match's: a corner, drawn with two borders, and a stub. */
export function elbowBetween(from, to, thickness) {
  const [fromY, toY] = [from, to].map(({ top, height }) => top + (height - thickness) / 2);
  const start = from.left + from.width;
  const half = (to.left - start) / 2;
  return [
    {
      left: start,
      top: Math.min(fromY, toY),
      width: half + thickness,
      height: Math.abs(toY - fromY) + thickness,
      borderRightWidth: thickness,
      [fromY < toY ? 'borderTopWidth' : 'borderBottomWidth']: thickness,
    },
    { left: start + half, top: toY, width: half, borderTopWidth: thickness },
  ];
}
