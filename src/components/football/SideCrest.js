import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Crest } from './Crest';
import { Text } from '../common/Text';

/** A side's crest, with a badge for its red cards on the corner nearest the score. */
export function SideCrest({ match, side, size = 26 }) {
  const styles = useStyles();
  const redCards = match[`${side}RedCards`];
  const crest = <Crest teamId={match[`${side}TeamId`]} size={size} />;
  if (!redCards) return crest;
  return (
    <View>
      {crest}
      <View testID={`red-cards-${side}`} style={[styles.redCards, styles[side]]}>
        <Text variant="label" tone="onRedCard" allowFontScaling={false} style={styles.count}>
          {redCards}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  redCards: {
    position: 'absolute',
    top: -6,
    width: 12,
    borderRadius: 2,
    alignItems: 'center',
    backgroundColor: roles.redCard,
  },
  home: { right: -4 },
  away: { left: -4 },
  count: { fontSize: 11, lineHeight: 16 },
}));
