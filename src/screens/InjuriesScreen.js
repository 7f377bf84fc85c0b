import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  FeedList,
  Heading,
  Row,
  RowText,
  Screen,
  Tag,
  useAnswer,
  useCalendar,
  usePlayerName,
  useWording,
} from '../components';
import { paths } from '../feed';
import { selectMatch } from '../redux/feed';

function AbsenceRow({ absence }) {
  const { t, matchLine } = useWording();
  const calendar = useCalendar();
  const name = usePlayerName(absence);
  const match = useSelector((state) => selectMatch(state, absence.expectedReturnMatchId));
  const comeback = match
    ? t('injuries.back', {
        match: `${matchLine(match, t('match.versus'))}, ${calendar.shortDay(match.kickoffUtc)}`,
      })
    : t('injuries.noReturn');
  const lines = [absence.reason, comeback, absence.sample && t('common.sample')];
  return (
    <Row testID="absence">
      <RowText title={name} description={lines.filter(Boolean).join('\n')} />
      <Tag kind={absence.status === 'OUT' ? 'warning' : 'plain'} title={t(`injuries.${absence.status}`)} />
    </Row>
  );
}

function itemsByTeam(absences, nameOf) {
  const teamIds = [...new Set(absences.map(({ teamId }) => teamId))];
  return teamIds
    .sort((a, b) => nameOf(a).localeCompare(nameOf(b)))
    .flatMap((id) => [
      { key: `team ${id}`, heading: nameOf(id) },
      ...absences.filter(({ teamId }) => teamId === id),
    ]);
}

const renderItem = ({ item }) =>
  item.heading ? <Heading title={item.heading} /> : <AbsenceRow absence={item} />;

export function InjuriesScreen() {
  const { t, team } = useWording();
  const absences = useAnswer(paths.availability);
  const items = useMemo(() => absences && itemsByTeam(absences, team), [absences, team]);
  return (
    <Screen path={paths.availability}>
      <FeedList
        path={paths.availability}
        data={items}
        renderItem={renderItem}
        empty={{ icon: 'activity', title: t('injuries.none') }}
      />
    </Screen>
  );
}
