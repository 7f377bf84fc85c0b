// The options that `desk` and `editor` share.
import { whole } from '../content/fields.js';
import { readOption, stateFolderFrom, UsageError } from './options.js';

export const DESK_OPTIONS = {
  port: { type: 'string', default: '8090' },
  state: { type: 'string' },
  origin: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

export const DESK_HELP = `  --port N       the desk's port (default 8090)
  --state DIR    where the journal and the editors are kept (default: ~/.local/state/world-cup-live-scores)
  --origin URL   the desk's public address behind nginx, such as https://desk.example.com
  --help         show this text`;

/** Turns a file system error about the state folder into a usage error, and throws any other as it is. */
export const explainStateError = (stateFolder) => (error) => {
  if (!error.path) throw error;
  throw new UsageError(
    `Cannot use the state folder ${stateFolder} (${error.code}); choose another with --state.`,
  );
};

function originFrom(given) {
  const url = URL.parse(given);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`)
    throw new UsageError(
      '--origin: give https:// and a host name with no path, such as https://desk.example.com',
    );
  return url.origin;
}

export const deskOptionsFrom = ({ port, state, origin }) => ({
  port: readOption('port', whole(65_535), port),
  stateFolder: stateFolderFrom(state),
  origin: origin === undefined ? undefined : originFrom(origin),
});
