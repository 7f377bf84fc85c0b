import { paths } from '../../feed';
import { answerReceived } from '../feed';
import { storedImages } from './imageSlices';
import { loadCrests } from './imageThunks';

export const imagesSubject = {
  stored: storedImages,
  createServices: () => ({ claimedImages: new Set() }),
  listeners: [
    {
      actionCreator: answerReceived,
      effect: ({ payload: { path } }, { dispatch }) =>
        [paths.teams, paths.matches].includes(path) && dispatch(loadCrests()),
    },
  ],
};
