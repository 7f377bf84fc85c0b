import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon, Row, Text, useWording } from '../components/common';
import { Screen } from '../components/feed';
import { Crest, TeamList } from '../components/football';
import { paths } from '../feed';
import { changeAlerts, favouriteToggled, selectSettings } from '../redux';

const TeamRow = memo(function TeamRow({ id }) {
  const name = useWording().team(id);
  const dispatch = useDispatch();
  const isFavourite = useSelector((state) => selectSettings(state).favouriteTeamIds.includes(id));
  return (
    <Row
      role="checkbox"
      aria-checked={isFavourite}
      label={name}
      onPress={() => dispatch(changeAlerts(favouriteToggled(id)))}
    >
      <Crest teamId={id} size={26} />
      <Text style={styles.name}>{name}</Text>
      <Icon name={isFavourite ? 'check-square' : 'square'} tone={isFavourite ? 'primary' : 'muted'} />
    </Row>
  );
});

const renderTeam = ({ item }) => <TeamRow id={item.id} />;

export const FavouritesScreen = () => (
  <Screen path={paths.teams} canRefresh={false}>
    <TeamList renderItem={renderTeam} />
  </Screen>
);

const styles = StyleSheet.create({ name: { flex: 1 } });
