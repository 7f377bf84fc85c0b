import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { isUnderWay, SIDES, winningSide } from '../../../../contract';
import { Icon, Tappable, Text, useCalendar, useWording } from '../../../components/common';
import { Crest, LiveDot, ProvisionalCrest, ProvisionalName } from '../../../components/football';
import { provisionalTeamId, showsScore } from '../../../i18n';
import { themedStyles } from '../../../theme';
import { MOST_WIDENING } from './geometry';

/** A match at full size: its state, which opens it, and its teams, which show their paths. */
export const CloseUp = memo(function CloseUp({ match, pathTeamId, isAhead, onPathChange }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wording = useWording();
  const calendar = useCalendar();
  const isScheduled = match.status === 'SCHEDULED';
  const state = isScheduled
    ? `${calendar.shortDay(match.kickoffUtc)} · ${calendar.time(match.kickoffUtc)}`
    : wording.status(match);
  const summary =
    match.homePens != null && showsScore(match)
      ? `${wording.t('match.penalties')} · ${wording.result(match)}`
      : state;

  function renderSide(side) {
    const teamId = match[`${side}TeamId`];
    const name = wording.side(match, side);
    const provisionalId = provisionalTeamId(match, side);
    const tappedId = teamId ?? provisionalId;
    const Line = tappedId ? Tappable : View;
    const label = [
      provisionalId && name,
      wording.provisional(match, side),
      tappedId && wording.t('bracket.showPath', { team: wording.team(tappedId) }),
    ];
    return (
      <Line
        key={side}
        label={label.filter(Boolean).join(', ')}
        onPress={() => onPathChange(tappedId === pathTeamId ? null : tappedId)}
        style={[styles.line, styles.team, tappedId && tappedId === pathTeamId && styles.followed]}
      >
        {teamId && <Crest teamId={teamId} size={22} />}
        {provisionalId && <ProvisionalCrest teamId={provisionalId} size={22} />}
        {provisionalId ? (
          <ProvisionalName match={match} side={side} textLimit={MOST_WIDENING} />
        ) : (
          <Text
            variant={winningSide(match) === side ? 'label' : 'figure'}
            tone={teamId && (winningSide(match) ?? side) === side ? 'text' : 'muted'}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </Text>
        )}
        {showsScore(match) && (
          <Text variant="title" tone={isUnderWay(match) ? 'live' : 'text'}>
            {match[`${side}Score`]}
          </Text>
        )}
      </Line>
    );
  }

  return (
    <>
      <Tappable
        label={`${wording.round(match)}, ${wording.matchLine(match)}, ${state}${isAhead ? `, ${wording.t('bracket.ahead')}` : ''}`}
        onPress={() => navigation.navigate('Match', { id: match.id })}
        style={styles.line}
      >
        {isUnderWay(match) && <LiveDot />}
        <Text
          variant="caption"
          tone={isUnderWay(match) ? 'live' : 'muted'}
          numberOfLines={2}
          style={styles.name}
        >
          {summary}
        </Text>
        <Icon name="chevron-right" size={16} />
      </Tappable>
      {SIDES.map(renderSide)}
    </>
  );
});

const useStyles = themedStyles((roles) => ({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  team: { borderTopWidth: 1, borderColor: roles.divider },
  followed: { backgroundColor: roles.accentSoft },
  name: { flex: 1 },
}));
