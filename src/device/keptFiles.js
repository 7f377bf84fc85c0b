// Folders of files that outlive the app's run. A name must be plain: `plainName` makes one of any text.
import { Directory, File, Paths } from 'expo-file-system';
import { withTimeLimit } from './timeLimit';

const UNFINISHED = 'unfinished';

/** The system may empty an `isExpendable` folder when the phone runs short of room. */
export function keptFolder(folderName, { isExpendable = false } = {}) {
  const folder = new Directory(isExpendable ? Paths.cache : Paths.document, folderName);
  const { uri } = folder;
  const fileAt = (name) => new File(uri + name);

  return {
    // One native call, where `list` would build an object for every file.
    names: async () => (folder.exists ? folder.info().files.filter((name) => name !== UNFINISHED) : []),

    uriOf: (name) => uri + name,

    readText: async (name) => withTimeLimit(fileAt(name).text()),

    /** A file gets its name only once it is whole, whenever the app is killed. */
    async write(name, content) {
      folder.create({ idempotent: true });
      const unfinished = fileAt(UNFINISHED);
      unfinished.write(content);
      unfinished.moveSync(fileAt(name), { overwrite: true });
    },

    async remove(name) {
      const file = fileAt(name);
      if (file.exists) file.delete();
    },

    async erase() {
      if (folder.exists) folder.delete();
    },
  };
}
