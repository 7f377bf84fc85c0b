import { View } from 'react-native';
import { useTextScale } from '../../../theme';

export const TABLE_FONT_SIZE = 15;
const PADDING = 6;

// Rows are laid out one by one, so the columns' widths are worked out from their text.
// Barlow's capitals average 0.62 of the font's size, and its widest letters 0.9.
const widthOf = (text) => text.length * 0.62 + (text.match(/[MWmw@%]/g)?.length ?? 0) * 0.28;
// In font sizes. A cell is wide enough to take two lines, up to WIDEST_LINE, and never breaks a word but a URL.
const WIDEST_LINE = 12;
const WIDEST_WORD = 16;

const textOf = (node) => (node.children.length > 0 ? node.children.map(textOf).join('') : node.content);

function cellWidth(cell) {
  const text = textOf(cell) ?? '';
  const widestWord = Math.max(...text.split(' ').map(widthOf));
  return Math.max(Math.min(widthOf(text) / 2, WIDEST_LINE), Math.min(widestWord, WIDEST_WORD));
}

const measured = new WeakMap();

/** The width that each of a table node's columns needs so that no word is broken, in font sizes. */
function columnWidths(table) {
  if (!measured.has(table)) {
    const rows = table.children.flatMap((part) => part.children).map((row) => row.children.map(cellWidth));
    measured.set(
      table,
      rows[0].map((_, column) => Math.max(...rows.map((row) => row[column]))),
    );
  }
  return measured.get(table);
}

export function TableCell({ table, column, children }) {
  const { fontScale } = useTextScale();
  const width = Math.ceil(columnWidths(table)[column] * TABLE_FONT_SIZE * fontScale) + 2 * PADDING;
  return <View style={{ width, flexGrow: width, padding: PADDING }}>{children}</View>;
}
