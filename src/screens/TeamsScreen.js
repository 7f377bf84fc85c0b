import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Row, RowText, Text, useWording } from '../components/common';
import { Screen } from '../components/feed';
import { Crest, Star, TeamList } from '../components/football';
import { paths } from '../feed';
import { selectSettings } from '../redux';
import { useTextScale } from '../theme';

const TeamRow = memo(function TeamRow({ team: { id, group } }) {
  const navigation = useNavigation();
  const wording = useWording();
  const { isLargeText } = useTextScale();
  const name = wording.team(id);
  const isFavourite = useSelector((state) => selectSettings(state).favouriteTeamIds.includes(id));
  const label = [name, wording.group(group), isFavourite && wording.t('match.favourite')];
  return (
    <Row
      testID="team"
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Team', { id })}
    >
      <Crest teamId={id} size={26} />
      <RowText title={name} description={isLargeText && wording.group(group)} />
      {isFavourite && <Star />}
      {!isLargeText && (
        <Text variant="figure" tone="muted">
          {wording.group(group)}
        </Text>
      )}
    </Row>
  );
});

const renderTeam = ({ item }) => <TeamRow team={item} />;

export function TeamsScreen() {
  return (
    <Screen path={paths.teams}>
      <TeamList renderItem={renderTeam} />
    </Screen>
  );
}
