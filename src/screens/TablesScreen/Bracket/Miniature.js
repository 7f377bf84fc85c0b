import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnderWay, parseSlot, SIDES, winningSide } from '../../../../contract';
import { Tappable, Text, useWording } from '../../../components/common';
import { LiveDot } from '../../../components/football';
import { provisionalTeamId, showsScore } from '../../../i18n';

/** `1A` or `2B` as they are. A third's slot names five groups, and a bare 3 would read as a score. */
function shortSlot(name, t) {
  const place = parseSlot(name)?.place;
  if (!place) return '–';
  return place === 3 ? t('bracket.short.THIRD') : name;
}

/** A match in the whole bracket: codes and goals, with a shoot-out's in brackets. */
export const Miniature = memo(function Miniature({ match, isAhead, onZoom }) {
  const wording = useWording();
  const label = [
    wording.round(match),
    wording.matchLine(match),
    wording.status(match),
    ...SIDES.map((side) => wording.provisional(match, side)),
    isAhead && wording.t('bracket.ahead'),
  ];

  function renderSide(side) {
    const [teamId, kicks] = [match[`${side}TeamId`], match[`${side}Pens`]];
    const provisionalId = provisionalTeamId(match, side);
    const text = {
      variant: winningSide(match) === side ? 'label' : 'figure',
      tone: isUnderWay(match) ? 'live' : 'text',
      allowFontScaling: false,
    };
    return (
      <View key={side} style={styles.line}>
        <Text {...text} style={styles.tiny}>
          {teamId ? wording.code(teamId) : shortSlot(match[`${side}Slot`], wording.t)}
        </Text>
        {provisionalId && (
          <Text {...text} tone="muted" style={[styles.tiny, styles.tinier]}>
            {`${wording.code(provisionalId)}?`}
          </Text>
        )}
        {showsScore(match) && (
          <Text {...text} style={[styles.tiny, kicks != null && styles.tinier]}>
            {`${match[`${side}Score`]}${kicks == null ? '' : `(${kicks})`}`}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Tappable label={label.filter(Boolean).join(', ')} onPress={() => onZoom(match.id)} style={styles.card}>
      {SIDES.map(renderSide)}
      {isUnderWay(match) && <LiveDot testID="live-mark" style={styles.dot} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 3 },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  tiny: { fontSize: 11, lineHeight: 11 },
  tinier: { fontSize: 10, letterSpacing: 0.2 },
  dot: { position: 'absolute', left: -6, top: '50%', marginTop: -3.5 },
});
