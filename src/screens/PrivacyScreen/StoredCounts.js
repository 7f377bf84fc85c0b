import { useEffect, useState, useSyncExternalStore } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { listReminders } from '../../alerts';
import { FactRow, useWording } from '../../components/common';
import { useImageSupply } from '../../components/feed';
import { useFamily } from '../../components/pool';
import { countTemporaryFiles } from '../../device';
import { paths } from '../../feed';
import { selectMatches, selectStoredPages } from '../../redux/feed';
import { findBodies, selectStoredArticleCount } from '../../redux/news';
import { selectDrafts, selectPredictionCount } from '../../redux/pool';
import { selectOtherPlayerCount } from '../../redux/pool/family';
import { selectSettings } from '../../redux/settings';

const selectCounts = (state) => ({
  predictions: selectPredictionCount(state),
  drafts: Object.keys(selectDrafts(state)).length,
  players: selectOtherPlayerCount(state),
  favourites: selectSettings(state).favouriteTeamIds.length,
  followed: selectSettings(state).followedMatchIds.length,
  matches: selectMatches(state).length,
  articles: selectStoredArticleCount(state),
  pages: Object.keys(selectStoredPages(state)).filter((path) => !path.startsWith(`${paths.articles}/`))
    .length,
});

function useImageCount(kind) {
  const { shelf } = useImageSupply(kind);
  return useSyncExternalStore(shelf.subscribeToCount, shelf.count);
}

export function StoredCounts() {
  const { t } = useWording();
  const dispatch = useDispatch();
  useFamily();
  const stored = useSelector(selectCounts, shallowEqual);
  const images = useImageCount('crests') + useImageCount('pictures');
  const [files] = useState(countTemporaryFiles);
  const [reminders, setReminders] = useState(null);
  useEffect(() => void dispatch(findBodies()), [dispatch]);
  useEffect(() => void listReminders().then(({ length }) => setReminders(length)), []);
  return Object.entries({ ...stored, images, reminders, files }).map(([kind, count]) => (
    <FactRow key={kind} title={t(`privacy.counts.${kind}`)} value={count} />
  ));
}
