import { View } from 'react-native';
import { isGoal } from '../../../contract';
import { Icon } from '../../components/common';
import { themedStyles } from '../../theme';

export function EventMark({ type }) {
  const styles = useStyles();
  if (type === 'SUB') return <Icon name="repeat" size={18} />;
  if (isGoal({ type })) return <Icon name="aperture" size={20} tone="text" />;
  return <View style={[styles.card, styles[type]]} />;
}

const useStyles = themedStyles((roles) => ({
  card: { width: 13, height: 18, marginHorizontal: 3, borderRadius: 2 },
  YELLOW: { backgroundColor: roles.yellowCard },
  RED: { backgroundColor: roles.redCard },
}));
