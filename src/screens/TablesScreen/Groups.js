import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Disclosure, Note, useWording } from '../../components/common';
import { FeedList } from '../../components/feed';
import { layoutsOf, Legend, StandingsCard, standingsCardHeight } from '../../components/football';
import { paths } from '../../feed';
import { selectTables } from '../../redux';
import { GUTTER, useTextScale } from '../../theme';

const renderCard = ({ item }) => <StandingsCard table={item} />;
const keyOf = ({ group }) => group ?? 'thirds';

function GroupList({ groups, openingGroup, ...props }) {
  const { t } = useWording();
  const scale = useTextScale();
  const layouts = layoutsOf((groups ?? []).map((table) => standingsCardHeight(table, scale)));
  const openingIndex = layouts.findIndex(({ index }) => groups[index].group === openingGroup);
  return (
    <FeedList
      // A list can be opened at a group, but not scrolled there before it has grown.
      key={layouts.length}
      testID="groups"
      path={paths.standings}
      data={groups}
      keyExtractor={keyOf}
      renderItem={renderCard}
      getItemLayout={(_, index) => layouts[index]}
      initialScrollIndex={Math.max(openingIndex, 0)}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={3}
      empty={{ title: t('tables.noGroups') }}
      {...props}
    />
  );
}

/** The groups, opening on that of the `opening` match. The thirds are one tap away, wherever the list is. */
export const Groups = memo(function Groups({ opening }) {
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  const { groups, thirds, marks = [] } = useSelector(selectTables) ?? {};
  const [wantsThirds, setWantsThirds] = useState(false);
  const legend = marks.length > 0 ? <Legend marks={marks} /> : null;
  // Under large text, a legend that stayed in view would leave no room for the tables.
  const [above, below] = isLargeText ? [null, legend] : [legend, null];
  return (
    <>
      <View style={!thirds && styles.spaced}>
        {thirds && (
          <Disclosure
            title={t('tables.thirds')}
            isOpen={wantsThirds}
            onToggle={setWantsThirds}
            style={styles.thirds}
          />
        )}
        {above}
      </View>
      {thirds && wantsThirds ? (
        <FeedList
          path={paths.standings}
          data={[thirds]}
          keyExtractor={keyOf}
          renderItem={renderCard}
          ListFooterComponent={
            <>
              {below}
              <Note>{t('tables.thirdsRule')}</Note>
            </>
          }
        />
      ) : (
        <GroupList groups={groups} openingGroup={opening?.group} ListFooterComponent={below} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  spaced: { paddingTop: 10 },
  thirds: { paddingHorizontal: GUTTER },
});
