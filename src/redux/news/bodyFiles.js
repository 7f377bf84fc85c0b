// The body of a listed article is a file named `<id>-<revision>.md`, so the folder is its own index.
import { keptFolder, plainName } from '../../device';

export const bodyFolder = () => keptFolder('articles');

export const bodyFileOf = ({ id, revision }) => `${plainName(id)}-${plainName(revision)}.md`;

/** What every revision's file has in common. */
export const ownerOf = (file) => file.split('-')[0];
