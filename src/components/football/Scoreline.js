import { Dimensions, StyleSheet, View } from 'react-native';
import { winningSide } from '../../../contract';
import { provisionalTeamId, unbroken } from '../../i18n';
import { STRONG, useTextScale } from '../../theme';
import { KickoffTime } from './KickoffTime';
import { ProvisionalName } from './Provisional';
import { Score } from './Score';
import { SideCrest } from './SideCrest';
import { Status } from './Status';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** The height that a Scoreline needs, known ahead so that a list can open at any row. */
export const scorelineHeight = ({ fontScale, isLargeText }) =>
  isLargeText ? 2 * Math.max(28, 19 * fontScale) + 30 * fontScale : 46 * Math.max(fontScale, 1);

// About what fits under a score without taking room from the names.
const SHORT_STATUS = 10;

// Side by side, the longest word of a name just fits at 320 points, so it grows only as the screen does.
const nameLimit = () => Math.max(1, Dimensions.get('window').width / 320);

/** Both teams, with the score and status between them. The winner's name is the heavier. */
export function Scoreline({ match }) {
  const wording = useWording();
  const scale = useTextScale();
  const isStacked = scale.isLargeText;
  const isScheduled = match.status === 'SCHEDULED';
  const isTight =
    !isStacked && (match.homePens != null || (!isScheduled && wording.status(match).length > SHORT_STATUS));
  const winner = winningSide(match);

  function renderSide(side) {
    const isMirrored = side === 'home' && !isStacked;
    const isMuted = !match[`${side}TeamId`] || (winner && winner !== side);
    const alignment = isMirrored && styles.rightAligned;
    return (
      <View style={[styles.side, !isStacked && styles.half, isMirrored && styles.mirrored]}>
        <SideCrest match={match} side={side} size={isTight ? 22 : 26} />
        {provisionalTeamId(match, side) ? (
          <ProvisionalName match={match} side={side} isNarrow={!isStacked} style={alignment} />
        ) : (
          <Text
            variant={isTight ? 'caption' : 'name'}
            tone={isMuted ? 'muted' : 'text'}
            numberOfLines={isStacked ? 1 : 2}
            maxFontSizeMultiplier={isStacked ? undefined : nameLimit()}
            style={[styles.name, alignment, winner === side && styles.winner]}
          >
            {unbroken(wording.side(match, side))}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={[isStacked ? styles.stack : styles.line, { height: scorelineHeight(scale) }]}>
      {renderSide('home')}
      <View style={isStacked ? styles.stackedMiddle : styles.middle}>
        <Score match={match} />
        {isScheduled ? (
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
