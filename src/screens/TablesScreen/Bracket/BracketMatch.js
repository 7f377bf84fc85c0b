import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { hasTeam, isInPlay, SIDES, winningSide } from '../../../../contract';
import { Crest, Icon, Tappable, Text, useCalendar, useWording } from '../../../components';
import { showsScore } from '../../../i18n';
import { selectMatch } from '../../../redux/feed';
import { themedStyles } from '../../../theme';

function CloseUp({ match, pathTeamId, onTeamPress }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wording = useWording();
  const calendar = useCalendar();
  const when = `${calendar.shortDay(match.kickoffUtc)} · ${calendar.time(match.kickoffUtc)}`;
  const summary = match.status === 'SCHEDULED' ? when : `${wording.status(match)} · ${wording.result(match)}`;
  return (
    <>
      <Tappable
        label={`${wording.round(match)}, ${wording.matchLine(match)}, ${when}`}
        onPress={() => navigation.navigate('Match', { id: match.id })}
        style={styles.line}
      >
        <Text
          variant="caption"
          tone={isInPlay(match) ? 'live' : 'muted'}
          numberOfLines={1}
          style={styles.name}
        >
          {summary}
        </Text>
        <Icon name="chevron-right" size={16} />
      </Tappable>
      {SIDES.map((side) => {
        const teamId = match[`${side}TeamId`];
        const name = wording.side(match, side);
        const Line = teamId ? Tappable : View;
        return (
          <Line
            key={side}
            label={wording.t('bracket.showPath', { team: name })}
            onPress={() => onTeamPress(teamId)}
            style={[styles.line, styles.team, teamId && teamId === pathTeamId && styles.followed]}
          >
            <Crest teamId={teamId} size={22} />
            <Text
              variant={winningSide(match) === side ? 'label' : 'figure'}
              tone={teamId ? 'text' : 'muted'}
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </Text>
            {showsScore(match) && <Text variant="title">{match[`${side}Score`]}</Text>}
          </Line>
        );
      })}
    </>
  );
}

function Miniature({ match, onPress }) {
  const styles = useStyles();
  const wording = useWording();
  return (
    <Tappable
      label={`${wording.round(match)}, ${wording.matchLine(match)}`}
      onPress={onPress}
      style={styles.miniature}
    >
      {SIDES.map((side) => (
        <View key={side} style={styles.miniatureLine}>
          {[
            match[`${side}TeamId`]
              ? wording.code(match[`${side}TeamId`])
              : (match[`${side}Slot`]?.match(/^[12][A-L]|^3/)?.[0] ?? '–'),
            showsScore(match) ? match[`${side}Score`] : '',
          ].map((text, index) => (
            <Text
              key={index}
              variant={winningSide(match) === side ? 'label' : 'figure'}
              allowFontScaling={false}
              style={styles.tiny}
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </Tappable>
  );
}

export const BracketMatch = memo(function BracketMatch({
  id,
  frame,
  isWhole,
  pathTeamId,
  onTeamPress,
  onZoom,
}) {
  const styles = useStyles();
  const match = useSelector((state) => selectMatch(state, id));
  const isOnPath = Boolean(pathTeamId && match && hasTeam(match, pathTeamId));
  const opacity = pathTeamId && !isOnPath ? 0.6 : 1;
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(opacity) }), [opacity]);
  if (!match) return null;
  return (
    <Animated.View
      testID={`bracket-${id}`}
      aria-selected={isOnPath}
      style={[styles.card, frame, isOnPath && styles.onPath, isOnPath && isWhole && styles.smallOnPath, fade]}
    >
      {isWhole ? (
        <Miniature match={match} onPress={() => onZoom(id)} />
      ) : (
        <CloseUp match={match} pathTeamId={pathTeamId} onTeamPress={onTeamPress} />
      )}
    </Animated.View>
  );
});

const useStyles = themedStyles((roles) => ({
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: roles.divider,
    backgroundColor: roles.surface,
  },
  onPath: { borderWidth: 2, borderColor: roles.accentText },
  // A miniature has no room for a thicker border.
  smallOnPath: { borderWidth: 1, backgroundColor: roles.accentSoft },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  team: { borderTopWidth: 1, borderColor: roles.divider },
  followed: { backgroundColor: roles.accentSoft },
  name: { flex: 1 },
  miniature: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 3 },
  miniatureLine: { flexDirection: 'row', justifyContent: 'space-between' },
  tiny: { fontSize: 11, lineHeight: 11 },
}));
