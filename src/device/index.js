export {
  countTemporaryFiles,
  removeCachedFiles,
  removeTemporaryFiles,
  shareFile,
  shareText,
  withPickedFile,
} from './files';
export { keptFolder } from './keptFiles';
export { isWebLink, openWebLink } from './links';
export { plainName } from './plainName';
export { readRegion } from './region';
export { useFonts } from './useFonts';
export { useSystemScheme } from './useSystemScheme';
