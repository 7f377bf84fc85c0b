import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const OUTGOING = 'outgoing';
// Where the document picker leaves its copy of the chosen file.
const PICKED = 'DocumentPicker';

const temporaryFolders = () =>
  [OUTGOING, PICKED].map((name) => new Directory(Paths.cache, name)).filter((folder) => folder.exists);

export const countTemporaryFiles = () => temporaryFolders().flatMap((folder) => folder.list()).length;

export const removeTemporaryFiles = () => temporaryFolders().forEach((folder) => folder.delete());

/** Empties the whole cache folder, which also holds whatever the system has cached for the app. */
export function removeCachedFiles() {
  removeTemporaryFiles();
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // iOS keeps folders of its own here that an app may not delete.
    }
  }
}

export async function shareFile({ name, text, mimeType, title }) {
  removeTemporaryFiles();
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ intermediates: true });
  file.write(text);
  try {
    await shareAsync(file.uri, { mimeType, dialogTitle: title });
  } finally {
    // On Android the receiving app may read the file after the sheet closes, so it goes at the next share or launch.
    if (Platform.OS !== 'android') removeTemporaryFiles();
  }
}

/**
 * Resolves to 'shared', to 'dismissed', or to 'copied' where the clipboard stands in for the share sheet.
 * Android never reports a dismissal.
 */
export const shareText = (message) =>
  Share.share({ message }).then(({ action }) => (action === Share.dismissedAction ? 'dismissed' : 'shared'));

/** Lets the fan choose a file and gives `{size, text()}` to `read`. Resolves to its result, or null if they cancel. */
export async function withPickedFile(read) {
  // iOS makes a copy of its own outside the cache folder, so that one is read and removed.
  const isOwnCopy = Platform.OS === 'ios';
  // Chat apps change a file's name and type, so any file may be chosen.
  const picked = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !isOwnCopy });
  if (picked.canceled) return null;
  const copy = new File(picked.assets[0].uri);
  try {
    return await read(copy);
  } finally {
    if (isOwnCopy) copy.delete();
    removeTemporaryFiles();
  }
}
