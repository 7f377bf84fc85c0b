import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disclosure, Note, useWording } from '../../components/common';
import { Legend, StandingsCard } from '../../components/football';
import { GUTTER } from '../../theme';

/** Above the groups: what the marks mean, and the thirds at one tap. */
export function GroupsHeader({ thirds, marks }) {
  const { t } = useWording();
  const [showsThirds, setShowsThirds] = useState(false);
  return (
    <View style={!thirds && styles.spaced}>
      {thirds && (
        <Disclosure
          title={t('tables.thirds')}
          isOpen={showsThirds}
          onToggle={setShowsThirds}
          style={styles.thirds}
        />
      )}
      {marks.length > 0 && <Legend marks={marks} />}
      {thirds && showsThirds && (
        <>
          <StandingsCard table={thirds} />
          <Note>{t('tables.thirdsRule')}</Note>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: 10 },
  thirds: { paddingHorizontal: GUTTER },
});
