import { memo, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Icon, Row, RowText, useWording } from '../components/common';
import { FeedList, Screen, useAnswer } from '../components/feed';
import { Crest } from '../components/football';
import { paths } from '../feed';
import { changeAlerts } from '../redux/alerts';
import { favouriteToggled, selectSettings } from '../redux/settings';

const TeamRow = memo(function TeamRow({ id, name }) {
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
      <RowText title={name} />
      <Icon name={isFavourite ? 'check-square' : 'square'} tone={isFavourite ? 'primary' : 'muted'} />
    </Row>
  );
});

const renderTeam = ({ item }) => <TeamRow id={item.id} name={item.name} />;

export function FavouritesScreen() {
  const { t, team } = useWording();
  const teams = useAnswer(paths.teams);
  const items = useMemo(
    () => teams?.map(({ id }) => ({ id, name: team(id) })).sort((a, b) => a.name.localeCompare(b.name)),
    [teams, team],
  );
  return (
    <Screen path={paths.teams} canRefresh={false}>
      <FeedList
        testID="teams"
        path={paths.teams}
        data={items}
        renderItem={renderTeam}
        initialNumToRender={16}
        empty={{ title: t('settings.noTeams') }}
      />
    </Screen>
  );
}
