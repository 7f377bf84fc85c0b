import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useWording } from '../../components/common';
import { FeedList } from '../../components/feed';
import { StandingsCard } from '../../components/football';
import { paths } from '../../feed';
import { selectTables } from '../../redux/tournament';
import { GroupsHeader } from './GroupsHeader';

const renderCard = ({ item }) => <StandingsCard table={item} />;
const keyOf = ({ group }) => group;

export const Groups = memo(function Groups() {
  const { t } = useWording();
  const tables = useSelector(selectTables);
  return (
    <FeedList
      testID="groups"
      path={paths.standings}
      data={tables?.groups}
      keyExtractor={keyOf}
      renderItem={renderCard}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={3}
      ListHeaderComponent={tables && <GroupsHeader thirds={tables.thirds} marks={tables.marks} />}
      empty={{ title: t('tables.noGroups') }}
    />
  );
});
