import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { listReminders } from '../../alerts';
import { FactRow, useWording } from '../../components/common';
import { useStoredCounts } from '../../components/feed';
import { useFamily } from '../../components/pool';
import { countTemporaryFiles } from '../../device';
import { selectDrafts, selectPredictionCount } from '../../redux/pool';
import { selectOtherPlayerCount } from '../../redux/pool/family';
import { selectSettings } from '../../redux/settings';

const selectCounts = (state) => ({
  predictions: selectPredictionCount(state),
  drafts: Object.keys(selectDrafts(state)).length,
  players: selectOtherPlayerCount(state),
  favourites: selectSettings(state).favouriteTeamIds.length,
  followed: selectSettings(state).followedMatchIds.length,
});

export function StoredCounts() {
  const { t } = useWording();
  useFamily();
  const stored = useSelector(selectCounts, shallowEqual);
  const { matches, details, squads, articles, pages, images } = useStoredCounts();
  const fromFeed = { matches, articles, pages: details + squads + pages, images };
  const [files] = useState(countTemporaryFiles);
  const [reminders, setReminders] = useState(null);
  useEffect(() => void listReminders().then(({ length }) => setReminders(length)), []);
  return Object.entries({ ...stored, ...fromFeed, reminders, files }).map(([kind, count]) => (
    <FactRow key={kind} title={t(`privacy.counts.${kind}`)} value={count} />
  ));
}
