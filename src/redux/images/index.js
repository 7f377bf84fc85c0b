export { getImageSupply } from './imageThunks';
export { imagesSubject } from './subject';
