import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { hasScore, isGoal } from '../../../contract';
import { Note, Text, useFirstScreenful, useWording } from '../../components/common';
import { minuteMark } from '../../i18n';
import { EventMark, eventName, KickMark } from './EventMark';
import { lacksGoals, timelineOf } from './events';
import { TimelineRow } from './TimelineRow';

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function describeEvent(event, t) {
  const { type, playerName, relatedPlayerName } = event;
  const related =
    relatedPlayerName && `${t(type === 'SUB' ? 'match.replaces' : 'match.assist')} ${relatedPlayerName}`;
  return {
    testID: 'event',
    when: minuteMark(event),
    mark: <EventMark type={type} />,
    title: playerName ?? t(isGoal(event) ? 'match.unknownScorer' : 'match.official'),
    caption: joined([eventName(event, t), related], ' · '),
    isMajor: isGoal(event),
  };
}

const describeKick = ({ playerName, scored }, t) => ({
  testID: 'kick',
  mark: <KickMark scored={scored} />,
  title: playerName ?? t('timeline.unknownTaker'),
  caption: t(scored ? 'timeline.scored' : 'timeline.missed'),
});

/** While the score is unknown, an empty timeline is no proof that nothing has happened. */
function emptyKeyOf(match) {
  if (!hasScore(match)) return 'match.detailsToFollow';
  return match.status === 'FINISHED' ? 'match.noEventsReported' : 'match.noEvents';
}

/** The latest comes first, where a fan who has just opened the match looks. */
export function Timeline({ detail }) {
  const { t, side: nameOf } = useWording();
  const items = useMemo(() => timelineOf(detail), [detail]);
  const count = useFirstScreenful(7);
  const { match } = detail;

  function renderItem({ key, event, kick, title, side, score }) {
    if (title)
      return (
        <Text key={key} testID="break" variant="label" tone="muted" style={styles.pause}>
          {joined([t(title), score], ' · ')}
        </Text>
      );
    const row = event ? describeEvent(event, t) : describeKick(kick, t);
    const label = joined([row.when, row.caption, row.title, nameOf(match, side), score], ', ');
    return (
      <TimelineRow
        key={key}
        aria-label={label}
        side={side}
        teamId={match[`${side}TeamId`]}
        score={score}
        {...row}
      />
    );
  }

  const noteKey = lacksGoals(detail) ? 'match.goalsToFollow' : items.length === 0 && emptyKeyOf(match);
  return (
    <>
      {noteKey && <Note>{t(noteKey)}</Note>}
      {items.slice(0, count).map(renderItem)}
    </>
  );
}

const styles = StyleSheet.create({ pause: { padding: 7, textAlign: 'center' } });
