import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Heading, useWording } from '../components/common';
import { FeedList, Screen } from '../components/feed';
import { AbsenceRow } from '../components/football';
import { paths } from '../feed';
import { selectAbsences } from '../redux';

function itemsByTeam(absences, { team, byTeamName }) {
  const teamIds = [...new Set(absences.map(({ teamId }) => teamId))];
  return teamIds
    .sort(byTeamName)
    .flatMap((id) => [
      { key: `team ${id}`, heading: team(id) },
      ...absences.filter(({ teamId }) => teamId === id),
    ]);
}

const renderItem = ({ item }) =>
  item.heading ? <Heading title={item.heading} /> : <AbsenceRow absence={item} />;

export function InjuriesScreen() {
  const wording = useWording();
  const absences = useSelector(selectAbsences);
  const items = useMemo(() => absences && itemsByTeam(absences, wording), [absences, wording]);
  return (
    <Screen path={paths.availability}>
      <FeedList
        path={paths.availability}
        data={items}
        renderItem={renderItem}
        initialNumToRender={10}
        empty={{ icon: 'activity', title: wording.t('injuries.none') }}
      />
    </Screen>
  );
}
