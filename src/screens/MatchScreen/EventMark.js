import { View } from 'react-native';
import { isGoal } from '../../../contract';
import { Icon } from '../../components/common';
import { themedStyles } from '../../theme';
import { Ball } from './Ball';

export function EventMark({ type, size = 20 }) {
  const styles = useStyles();
  if (type === 'SUB') return <Icon name="repeat" size={size - 2} />;
  if (isGoal({ type })) return <Ball size={size} />;
  const card = { width: size * 0.65, height: size * 0.9, marginHorizontal: size * 0.15 };
  return <View style={[styles.card, styles[type], card]} />;
}

export const KickMark = ({ scored, size = 18 }) => (
  <Icon name={scored ? 'check-circle' : 'x'} size={size} tone={scored ? 'accentText' : 'danger'} />
);

export const eventName = ({ type, secondYellow }, t) => t(`events.${secondYellow ? 'SECOND_YELLOW' : type}`);

const useStyles = themedStyles((roles) => ({
  card: { borderRadius: 2 },
  YELLOW: { backgroundColor: roles.yellowCard },
  RED: { backgroundColor: roles.redCard },
}));
