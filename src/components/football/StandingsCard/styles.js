import { StyleSheet } from 'react-native';
import { RADIUS, TARGET, themedStyles } from '../../../theme';

export const useStyles = themedStyles((roles) => ({
  card: { marginHorizontal: 8, marginBottom: 10, borderRadius: RADIUS, backgroundColor: roles.surface },
  caveat: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 8, paddingTop: 9 },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 4 },
  head: { paddingVertical: 9 },
  row: { minHeight: TARGET, borderTopWidth: StyleSheet.hairlineWidth, borderColor: roles.divider },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 6 },
  team: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  signs: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  // Beside a long name and a group's letter there is room for one sign only.
  piled: { flexDirection: 'column' },
  name: { flexShrink: 1, lineHeight: 16 },
}));
