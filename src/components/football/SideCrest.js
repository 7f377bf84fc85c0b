import { View } from 'react-native';
import { provisionalTeamId } from '../../i18n';
import { themedStyles } from '../../theme';
import { Crest } from './Crest';
import { ProvisionalCrest } from './Provisional';
import { Text } from '../common/Text';

/** A side's crest, with a badge for its red cards on the corner nearest the score. */
export function SideCrest({ match, side, size = 26 }) {
  const styles = useStyles();
  const redCards = match[`${side}RedCards`];
  const provisionalId = provisionalTeamId(match, side);
  if (provisionalId) return <ProvisionalCrest teamId={provisionalId} size={size} />;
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
