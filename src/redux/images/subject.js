// Images are files, and never enter the store.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAnyOf } from '@reduxjs/toolkit';
import { keptFolder } from '../../device';
import { paths } from '../../feed';
import { answerReceived, selectAnswer, streamHeard } from '../feed';
import { createImageSupply } from './imageSupply';
import { createPictureOrder } from './pictureOrder';

const MOST_PICTURE_BYTES = 10_000_000;
const FIRST_SCREEN_OF_NEWS = 6;
// Where release 1.0.0 kept its images.
const FORMER_KEYS = ['cache.crests', 'cache.pictures'];

const crestFolder = () => keptFolder('crests');
const pictureFolder = () => keptFolder('pictures', { isExpendable: true });

// Every phone loads every crest: loading those on screen would give away its time zone and favourites.
const selectCrests = (state) =>
  (selectAnswer(state, paths.teams) ?? []).flatMap(({ crestUrl }) => crestUrl || []);

const selectNewestThumbnails = (state) =>
  (selectAnswer(state, paths.articles) ?? [])
    .slice(0, FIRST_SCREEN_OF_NEWS)
    .flatMap(({ thumbnailUrl }) => thumbnailUrl || []);

function createServices(context) {
  // With a cap of nothing, a crest stays only while a team has it.
  const crests = createImageSupply(
    { folder: crestFolder(), cap: 0, selectStandard: selectCrests, priority: 2 },
    context,
  );
  const pictures = createImageSupply(
    {
      folder: pictureFolder(),
      cap: MOST_PICTURE_BYTES,
      orderOfUse: createPictureOrder(),
      selectStandard: selectNewestThumbnails,
      priority: 1,
    },
    context,
  );
  // Read alongside the stored scores, so that the first screen has its crests.
  crests.shelf.open();
  return { images: { crests, pictures } };
}

function restock({ payload: { path, page } }, { extra: { images } }) {
  const follow = (supply, listPath) => (page && path === listPath ? supply.restart() : supply.update());
  follow(images.crests, paths.teams);
  follow(images.pictures, paths.articles);
}

export const imagesSubject = {
  createServices,
  listeners: [{ matcher: isAnyOf(answerReceived, streamHeard), effect: restock }],
  watchers: [() => void AsyncStorage.multiRemove(FORMER_KEYS).catch(() => {})],
  close: ({ images }) => Promise.all([images.crests.shelf.close(), images.pictures.shelf.close()]),
  erase: [() => crestFolder().erase(), () => pictureFolder().erase()],
};
