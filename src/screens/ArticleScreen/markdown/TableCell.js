import { View } from 'react-native';
import { useTextScale } from '../../../theme';
import { columnWidths } from './columnWidths';

export const TABLE_FONT_SIZE = 15;
const PADDING = 6;

export function TableCell({ table, column, children }) {
  const { fontScale } = useTextScale();
  const width = Math.ceil(columnWidths(table)[column] * TABLE_FONT_SIZE * fontScale) + 2 * PADDING;
  return <View style={{ width, flexGrow: width, padding: PADDING }}>{children}</View>;
}
