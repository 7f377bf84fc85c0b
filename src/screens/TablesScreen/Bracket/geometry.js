import { COLUMNS } from './layout';

export const MARGIN = 8;

/** The sizes for the close-up, or for the whole bracket within `viewport`. */
export function sizesFor({ isWhole, viewport, fontScale }) {
  if (!isWhole)
    return {
      width: 176 * Math.min(fontScale, 1.6),
      height: 136 * Math.max(1, fontScale * 0.9),
      columnGap: 24,
      rowGap: 10,
    };
  const columnGap = 10;
  const width = (viewport.width - 2 * MARGIN - (COLUMNS.length - 1) * columnGap) / COLUMNS.length;
  return { width, height: Math.max(24, (viewport.height - 2 * MARGIN) / 16 - 1), columnGap, rowGap: 1 };
}

export const frameOf = ({ column, row }, { width, height, columnGap, rowGap }) => ({
  left: MARGIN + column * (width + columnGap),
  top: MARGIN + row * (height + rowGap),
  width,
  height,
});

/** The three strokes of the elbow from a feeder's frame to its match's. */
export function elbowBetween(from, to, thickness) {
  const [fromY, toY] = [from, to].map(({ top, height }) => top + (height - thickness) / 2);
  const start = from.left + from.width;
  const half = (to.left - start) / 2;
  return [
    { left: start, top: fromY, width: half, height: thickness },
    {
      left: start + half,
      top: Math.min(fromY, toY),
      width: thickness,
      height: Math.abs(toY - fromY) + thickness,
    },
    { left: start + half, top: toY, width: half, height: thickness },
  ];
}
