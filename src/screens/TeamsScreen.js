import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Row, RowText, Text, useWording } from '../components/common';
import { FeedList, Screen, useAnswer } from '../components/feed';
import { Crest, Star } from '../components/football';
import { paths } from '../feed';
import { selectSettings } from '../redux/settings';

const TeamRow = memo(function TeamRow({ team: { id, name, group } }) {
  const navigation = useNavigation();
  const wording = useWording();
  const isFavourite = useSelector((state) => selectSettings(state).favouriteTeamIds.includes(id));
  const label = [name, wording.group(group), isFavourite && wording.t('match.favourite')];
  return (
    <Row
      testID="team"
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Team', { id })}
    >
      <Crest teamId={id} size={26} />
      <RowText title={name} />
      {isFavourite && <Star />}
      <Text variant="figure" tone="muted">
        {wording.group(group)}
      </Text>
    </Row>
  );
});

const renderTeam = ({ item }) => <TeamRow team={item} />;

export function TeamsScreen() {
  const { t, team, byTeamName } = useWording();
  const teams = useAnswer(paths.teams);
  const items = useMemo(
    () =>
      teams?.map(({ id, group }) => ({ id, group, name: team(id) })).sort((a, b) => byTeamName(a.id, b.id)),
    [teams, team, byTeamName],
  );
  return (
    <Screen path={paths.teams}>
      <FeedList
        testID="team-list"
        path={paths.teams}
        data={items}
        renderItem={renderTeam}
        initialNumToRender={12}
        empty={{ icon: 'flag', title: t('team.none') }}
      />
    </Screen>
  );
}
