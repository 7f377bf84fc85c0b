export { imagesReceived, selectImage, storedImages } from './imageSlices';
export { loadCrests, loadPicture } from './imageThunks';
export { imagesSubject } from './subject';
