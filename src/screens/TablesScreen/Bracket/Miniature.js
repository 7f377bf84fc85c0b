import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInPlay, SIDES, winningSide } from '../../../../contract';
import { Tappable, Text, useWording } from '../../../components/common';
import { LiveDot } from '../../../components/football';
import { showsScore } from '../../../i18n';

const shortSlot = (slot) => slot?.match(/^[12][A-L]|^3/)?.[0] ?? '–';

/** A match in the whole bracket: codes and goals, with a shoot-out's in brackets. */
export const Miniature = memo(function Miniature({ match, onZoom }) {
  const wording = useWording();
  const label = [wording.round(match), wording.matchLine(match), wording.status(match)].join(', ');

  function renderSide(side) {
    const [teamId, kicks] = [match[`${side}TeamId`], match[`${side}Pens`]];
    const text = {
      variant: winningSide(match) === side ? 'label' : 'figure',
      tone: isInPlay(match) ? 'live' : 'text',
      allowFontScaling: false,
    };
    return (
      <View key={side} style={styles.line}>
        <Text {...text} style={styles.tiny}>
          {teamId ? wording.code(teamId) : shortSlot(match[`${side}Slot`])}
        </Text>
        {showsScore(match) && (
          <Text {...text} style={[styles.tiny, kicks != null && styles.withKicks]}>
            {`${match[`${side}Score`]}${kicks == null ? '' : `(${kicks})`}`}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Tappable label={label} onPress={() => onZoom(match.id)} style={styles.card}>
      {SIDES.map(renderSide)}
      {isInPlay(match) && <LiveDot testID="live-mark" style={styles.dot} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 3 },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  tiny: { fontSize: 11, lineHeight: 11 },
  withKicks: { fontSize: 10, letterSpacing: 0.2 },
  dot: { position: 'absolute', left: -6, top: '50%', marginTop: -3.5 },
});
