import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon, Row, Text, useWording } from '../components/common';
import { FeedList, Screen, useAnswer } from '../components/feed';
import { Crest } from '../components/football';
import { paths } from '../feed';
import { changeAlerts } from '../redux/alerts';
import { favouriteToggled, selectSettings } from '../redux/settings';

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

export function FavouritesScreen() {
  const { t, byTeamName } = useWording();
  const teams = useAnswer(paths.teams);
  const items = useMemo(
    () => teams && [...teams].sort((a, b) => byTeamName(a.id, b.id)),
    [teams, byTeamName],
  );
  // Opening draws little more than a screenful, and the rest follows once the fan scrolls.
  const [hasScrolled, setScrolled] = useState(false);
  return (
    <Screen path={paths.teams} canRefresh={false}>
      <FeedList
        testID="teams"
        path={paths.teams}
        data={items}
        renderItem={renderTeam}
        initialNumToRender={14}
        windowSize={hasScrolled ? 7 : 2}
        onScroll={() => setScrolled(true)}
        empty={{ title: t('settings.noTeams') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
