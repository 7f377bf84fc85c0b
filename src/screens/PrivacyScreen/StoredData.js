import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { listReminders } from '../../alerts';
import { Text, useWording } from '../../components/common';
import { useStoredCounts } from '../../components/feed';
import { useFamily } from '../../components/pool';
import { countTemporaryFiles } from '../../device';
import {
  selectDrafts,
  selectMyId,
  selectMyName,
  selectOtherPlayerCount,
  selectPredictionCount,
  selectSettings,
} from '../../redux';
import { GUTTER, themedStyles } from '../../theme';

const NOTHING = '–';

const selectPersonalData = (state) => ({
  poolName: selectMyName(state) || NOTHING,
  playerId: selectMyId(state) || NOTHING,
  predictions: selectPredictionCount(state),
  drafts: Object.keys(selectDrafts(state)).length,
  players: selectOtherPlayerCount(state),
  favourites: selectSettings(state).favouriteTeamIds.length,
  followed: selectSettings(state).followedMatchIds.length,
});

const Line = memo(function Line({ kind, value }) {
  const styles = useStyles();
  const title = useWording().t(`privacy.kinds.${kind}`);
  return (
    <View accessible aria-label={`${title}: ${value}`} style={styles.line}>
      <Text>{title}</Text>
      <Text variant="title" style={styles.value}>
        {value}
      </Text>
    </View>
  );
});

/** One line for each kind of thing that the phone holds. */
export function StoredData() {
  const styles = useStyles();
  useFamily();
  const personal = useSelector(selectPersonalData, shallowEqual);
  const { matches, details, squads, articles, pages, images } = useStoredCounts();
  const [files] = useState(countTemporaryFiles);
  const [reminders, setReminders] = useState(NOTHING);
  useEffect(() => void listReminders().then(({ length }) => setReminders(length)), []);
  const stored = {
    ...personal,
    reminders,
    matches,
    articles,
    pages: details + squads + pages,
    images,
    files,
  };
  return (
    <View style={styles.lines}>
      {Object.entries(stored).map(([kind, value]) => (
        <Line key={kind} kind={kind} value={value} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  lines: { padding: GUTTER, gap: 10, backgroundColor: roles.surface },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
