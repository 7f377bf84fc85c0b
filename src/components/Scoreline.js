import { View } from 'react-native';
import { isInPlay } from '../../contract';
import { penaltiesText, scoreText, showsScore } from '../i18n';
import { themedStyles, useTextScale } from '../theme';
import { Crest } from './Crest';
import { Text } from './Text';
import { useCalendar } from './useCalendar';
import { useWording } from './useWording';

export function Score({ match, variant = 'score' }) {
  const styles = useStyles();
  const { t } = useWording();
  if (!showsScore(match))
    return (
      <Text variant="title" tone="muted">
        {t('match.versus')}
      </Text>
    );
  return (
    <Text variant={variant} tone={isInPlay(match) ? 'live' : 'text'} style={styles.centred}>
      {scoreText(match.homeScore, match.awayScore)}
      {match.homePens != null && <Text variant="label">{penaltiesText(match)}</Text>}
    </Text>
  );
}

export const LiveDot = () => <View style={useStyles().dot} />;

/** The minute of a match in play, the time of one to come, or else its state. */
export function Status({ match }) {
  const styles = useStyles();
  const wording = useWording();
  const calendar = useCalendar();
  if (match.status === 'SCHEDULED') return <Text variant="title">{calendar.time(match.kickoffUtc)}</Text>;
  if (!isInPlay(match))
    return (
      <Text variant="caption" tone="muted">
        {wording.status(match)}
      </Text>
    );
  return (
    <View style={styles.status}>
      <LiveDot />
      <Text variant="label" tone="live">
        {wording.status(match)}
      </Text>
    </View>
  );
}

/** A side's crest, with a badge for its red cards. */
export function SideCrest({ match, side, size = 26 }) {
  const styles = useStyles();
  const redCards = match[`${side}RedCards`];
  return (
    <View>
      <Crest teamId={match[`${side}TeamId`]} size={size} />
      {redCards > 0 && (
        <View testID={`red-cards-${side}`} style={styles.redCards}>
          <Text variant="label" tone="onRedCard" allowFontScaling={false} style={styles.redCardCount}>
            {redCards}
          </Text>
        </View>
      )}
    </View>
  );
}

function Side({ match, side, isStacked }) {
  const styles = useStyles();
  const wording = useWording();
  const isMirrored = side === 'home' && !isStacked;
  return (
    <View style={[styles.side, !isStacked && styles.half, isMirrored && styles.mirrored]}>
      <SideCrest match={match} side={side} />
      <Text
        variant="name"
        tone={match[`${side}TeamId`] ? 'text' : 'muted'}
        numberOfLines={isStacked ? 1 : 2}
        style={[styles.name, isMirrored && styles.rightAligned]}
      >
        {wording.side(match, side)}
      </Text>
    </View>
  );
}

/** The height that a Scoreline needs, known ahead so that a list can open at any row. */
export const scorelineHeight = ({ fontScale, isLargeText }) =>
  isLargeText ? 2 * Math.max(28, 19 * fontScale) + 30 * fontScale : 46 * Math.max(fontScale, 1);

/** Both teams, with the score and status between them. */
export function Scoreline({ match }) {
  const styles = useStyles();
  const scale = useTextScale();
  const isStacked = scale.isLargeText;
  return (
    <View style={[isStacked ? styles.stack : styles.line, { height: scorelineHeight(scale) }]}>
      <Side match={match} side="home" isStacked={isStacked} />
      <View style={isStacked ? styles.stackedMiddle : styles.middle}>
        <Score match={match} />
        <Status match={match} />
      </View>
      <Side match={match} side="away" isStacked={isStacked} />
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  stack: { justifyContent: 'space-between' },
  middle: { minWidth: 68, paddingHorizontal: 4, alignItems: 'center' },
  stackedMiddle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  side: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  half: { flex: 1 },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flex: 1 },
  rightAligned: { textAlign: 'right' },
  centred: { textAlign: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: roles.live },
  redCards: {
    position: 'absolute',
    top: -6,
    right: -4,
    width: 12,
    borderRadius: 2,
    alignItems: 'center',
    backgroundColor: roles.redCard,
  },
  redCardCount: { fontSize: 11, lineHeight: 16 },
}));
