import { paths } from '../../feed';
import { selectAnswer } from '../feed';
import { imagesReceived, selectImage } from './imageSlices';

const AT_ONCE = 8;

/** Loads the images that are missing from a shelf. One that is not on the feed's origin is never asked for. */
const loadImages =
  (shelf, addresses) =>
  async (dispatch, getState, { feed, claimedImages, ended }) => {
    const missing = [...new Set(addresses)].filter(
      (address) =>
        !selectImage(getState(), shelf, address) && !claimedImages.has(address) && feed.imagePath(address),
    );
    missing.forEach((address) => claimedImages.add(address));

    while (missing.length > 0 && !ended.aborted) {
      const images = {};
      const unreached = [];
      const load = async (address) => {
        try {
          images[address] = await feed.getImage(feed.imagePath(address));
        } catch ({ kind }) {
          if (kind === 'unreachable') unreached.push(address);
        }
      };
      await Promise.all(missing.splice(0, AT_ONCE).map(load));
      dispatch(imagesReceived({ shelf, images }));
      // On a failing connection the rest can wait for the next try.
      if (unreached.length > 0)
        [...unreached, ...missing.splice(0)].forEach((address) => claimedImages.delete(address));
    }
  };

/** Every phone loads every crest: loading those on screen would give away its time zone and favourites. */
export const loadCrests = () => (dispatch, getState) => {
  const teams = selectAnswer(getState(), paths.teams) ?? [];
  return dispatch(
    loadImages(
      'crests',
      teams.map((team) => team.crestUrl),
    ),
  );
};

export const loadPicture = (address) => loadImages('pictures', [address]);
