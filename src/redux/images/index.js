// Images are files, and never enter the store.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSelector } from '@reduxjs/toolkit';
import { keptFolder } from '../../device';
import { createImageSupply, createOrderOfUse, paths, PRIORITY } from '../../feed';
import { isInForeground } from '../device';
import { confirmsList, selectAnswer, selectDistances, selectTeamsById } from '../feed';
import { CACHE_PREFIX } from '../storage';

const MOST_PICTURE_BYTES = 10_000_000;
const FIRST_SCREEN_OF_NEWS = 6;
// Where release 1.0.0 kept its images.
const FORMER_KEYS = ['cache.crests', 'cache.pictures'];

const crestFolder = () => keptFolder('crests');
const pictureFolder = () => keptFolder('pictures', { isExpendable: true });

// Every phone loads every crest, from the teams that play nearest to now. Loading those on screen first would
// give away its time zone and favourites.
const selectCrests = createSelector([selectTeamsById, selectDistances], (teams, distances) => {
  const distanceOf = ({ id }) => distances.teams[id] ?? Number.MAX_SAFE_INTEGER;
  return Object.values(teams)
    .sort((a, b) => distanceOf(a) - distanceOf(b))
    .flatMap(({ crestUrl }) => crestUrl || []);
});

const selectNewestThumbnails = (state) =>
  (selectAnswer(state, paths.articles) ?? [])
    .slice(0, FIRST_SCREEN_OF_NEWS)
    .flatMap(({ thumbnailUrl }) => thumbnailUrl || []);

function createServices({ feed, ended, getState }) {
  const shared = { feed, ended, isInForeground };
  const crests = createImageSupply({
    ...shared,
    folder: crestFolder(),
    // With a cap of nothing, a crest stays only while a team has it.
    cap: 0,
    listStandard: () => selectCrests(getState()),
    priority: PRIORITY.crests,
  });
  const pictures = createImageSupply({
    ...shared,
    folder: pictureFolder(),
    cap: MOST_PICTURE_BYTES,
    orderOfUse: createOrderOfUse(`${CACHE_PREFIX}pictureOrder`),
    listStandard: () => selectNewestThumbnails(getState()),
    priority: PRIORITY.pictures,
  });
  // Read alongside the stored scores, so that the first screen has its crests.
  crests.cache.open();
  return { images: { crests, pictures } };
}

/** The supply of 'crests' or of 'pictures'. */
export const getImageSupply =
  (kind) =>
  (dispatch, getState, { images }) =>
    images[kind];

export const imagesFeature = {
  createServices,
  listeners: [
    { predicate: confirmsList(paths.teams), effect: (action, { extra }) => extra.images.crests.restart() },
    {
      predicate: confirmsList(paths.articles),
      effect: (action, { extra }) => extra.images.pictures.restart(),
    },
  ],
  watchers: [() => void AsyncStorage.multiRemove(FORMER_KEYS).catch(() => {})],
  close: ({ images }) => Promise.all([images.crests.cache.close(), images.pictures.cache.close()]),
  erase: [() => crestFolder().erase(), () => pictureFolder().erase()],
};
