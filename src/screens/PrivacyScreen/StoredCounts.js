import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { listReminders } from '../../alerts';
import { FactRow, useWording } from '../../components';
import { countTemporaryFiles } from '../../device';
import { paths } from '../../feed';
import { selectAnswer, selectMatches } from '../../redux/feed';
import { selectDrafts, selectPredictionCount } from '../../redux/pool';
import { selectSettings } from '../../redux/settings';

const countPages = (...shelves) => shelves.flatMap(({ pages }) => Object.keys(pages)).length;

const selectCounts = (state) => ({
  predictions: selectPredictionCount(state),
  drafts: Object.keys(selectDrafts(state)).length,
  favourites: selectSettings(state).favouriteTeamIds.length,
  followed: selectSettings(state).followedMatchIds.length,
  matches: selectMatches(state).length,
  articles: selectAnswer(state, paths.articles)?.length ?? 0,
  pages: countPages(state.tournament, state.details),
  images: countPages(state.crests, state.pictures),
});

export function StoredCounts() {
  const { t } = useWording();
  const stored = useSelector(selectCounts, shallowEqual);
  const [files] = useState(countTemporaryFiles);
  const [reminders, setReminders] = useState(null);
  useEffect(() => void listReminders().then(({ length }) => setReminders(length)), []);
  return Object.entries({ ...stored, reminders, files }).map(([kind, count]) => (
    <FactRow key={kind} title={t(`privacy.counts.${kind}`)} value={count} />
  ));
}
