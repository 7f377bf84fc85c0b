import { StyleSheet } from 'react-native';
import { RADIUS, themedStyles } from '../../../theme';

export const CARD_GAP = 10;

export const useStyles = themedStyles((roles) => ({
  card: { marginHorizontal: 8, marginBottom: CARD_GAP, borderRadius: RADIUS, backgroundColor: roles.surface },
  caveat: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 8, paddingTop: 9 },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 4 },
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: roles.divider },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 6 },
  team: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  signs: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  // Beside a group's name there is room for one sign only.
  piled: { flexDirection: 'column' },
  names: { flexShrink: 1 },
  group: { fontSize: 12, lineHeight: 14 },
  name: { flexShrink: 1, lineHeight: 16 },
}));
