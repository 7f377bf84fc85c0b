// Folders of files that outlive the app's run. A name must be plain: `plainName` makes one of any text.
import { Directory, File, Paths } from 'expo-file-system';
import { withTimeLimit } from './timeLimit';

const UNFINISHED = 'unfinished';

/** The system may empty an `isExpendable` folder when the phone runs short of room. */
export function keptFolder(folderName, { isExpendable = false } = {}) {
  // Joining a path is slow, and a launch needs only the crests.
  let directory;
  const folder = () => (directory ??= new Directory(isExpendable ? Paths.cache : Paths.document, folderName));
  const uriOf = (name) => folder().uri + name;
  const fileAt = (name) => new File(uriOf(name));

  return {
    // One native call, where `list` would build an object for every file.
    names: async () =>
      folder().exists
        ? folder()
            .info()
            .files.filter((name) => name !== UNFINISHED)
        : [],

    uriOf,

    readText: async (name) => withTimeLimit(fileAt(name).text()),

    /** A file gets its name only once it is whole, whenever the app is killed. */
    async write(name, content) {
      folder().create({ idempotent: true });
      const unfinished = fileAt(UNFINISHED);
      unfinished.write(content);
      unfinished.moveSync(fileAt(name), { overwrite: true });
    },

    async remove(name) {
      const file = fileAt(name);
      if (file.exists) file.delete();
    },

    async erase() {
      if (folder().exists) folder().delete();
    },
  };
}
