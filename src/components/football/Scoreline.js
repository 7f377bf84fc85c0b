import { StyleSheet, View } from 'react-native';
import { winningSide } from '../../../contract';
import { wentToExtraTime } from '../../i18n';
import { STRONG, useTextScale } from '../../theme';
import { KickoffTime } from './KickoffTime';
import { Score } from './Score';
import { SideCrest } from './SideCrest';
import { Status } from './Status';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** The height that a Scoreline needs, known ahead so that a list can open at any row. */
export const scorelineHeight = ({ fontScale, isLargeText }) =>
  isLargeText ? 2 * Math.max(28, 19 * fontScale) + 30 * fontScale : 46 * Math.max(fontScale, 1);

const isPastNormalTime = (match) =>
  match.period?.startsWith('EXTRA') ||
  (match.status === 'HALFTIME' && match.minute === 90) ||
  wentToExtraTime(match);

const hasWideMiddle = (match) =>
  match.homePens != null || match.interruption || isPastNormalTime(match) || match.status.startsWith('UN');

/** Both teams, with the score and status between them. The winner's name is the heavier. */
export function Scoreline({ match }) {
  const wording = useWording();
  const scale = useTextScale();
  const isStacked = scale.isLargeText;
  const isTight = !isStacked && hasWideMiddle(match);
  const winner = winningSide(match);

  function renderSide(side) {
    const isMirrored = side === 'home' && !isStacked;
    const isMuted = !match[`${side}TeamId`] || (winner && winner !== side);
    return (
      <View style={[styles.side, !isStacked && styles.half, isMirrored && styles.mirrored]}>
        <SideCrest match={match} side={side} size={isTight ? 22 : 26} />
        <Text
          variant={isTight ? 'caption' : 'name'}
          tone={isMuted ? 'muted' : 'text'}
          numberOfLines={isStacked ? 1 : 2}
          style={[styles.name, isMirrored && styles.rightAligned, winner === side && styles.winner]}
        >
          {wording.side(match, side)}
        </Text>
      </View>
    );
  }

  return (
    <View style={[isStacked ? styles.stack : styles.line, { height: scorelineHeight(scale) }]}>
      {renderSide('home')}
      <View style={isStacked ? styles.stackedMiddle : styles.middle}>
        <Score match={match} />
        {match.status === 'SCHEDULED' ? (
          <KickoffTime instant={match.kickoffUtc} />
        ) : (
          <Status match={match} numberOfLines={1} />
        )}
      </View>
      {renderSide('away')}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  stack: { justifyContent: 'space-between' },
  middle: { minWidth: 70, paddingHorizontal: 4, alignItems: 'center' },
  stackedMiddle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  side: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  half: { flex: 1 },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flex: 1 },
  rightAligned: { textAlign: 'right' },
  winner: { fontFamily: STRONG },
});
