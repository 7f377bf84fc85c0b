export {
  countTemporaryFiles,
  removeCachedFiles,
  removeTemporaryFiles,
  shareFile,
  shareText,
  withPickedFile,
} from './files';
export { keptFolder } from './keptFiles';
export { isWebLink, openInBrowser, openWebLink } from './links';
export { plainName } from './plainName';
export { readRegion } from './region';
export { withTimeLimit } from './timeLimit';
export { useFonts } from './useFonts';
export { useSystemScheme } from './useSystemScheme';
