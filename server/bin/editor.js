#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { addEditor, listEditors, removeEditor } from '../../desk/access/editors.js';
import { linkFor } from '../../desk/access/links.js';
import { DESK_HELP, DESK_OPTIONS, deskOptionsFrom, explainStateError } from '../cli/deskOptions.js';
import { runCommand, UsageError } from '../cli/options.js';

const LONGEST_NAME = 40;

const HELP = `Usage: world-cup-live-scores editor add NAME | remove NAME | list [options]
       npm run editor -- add NAME | remove NAME | list [options]

Gives an editor a link to the desk, or takes it away. A running desk follows at once. Give the same options as to
the desk.

${DESK_HELP}`;

// Standard output holds only the link or the names, so that a script can read it.
const ACTIONS = {
  add(name, options) {
    if (name.length > LONGEST_NAME || /\p{Cc}/u.test(name))
      throw new UsageError(`A name is plain text, of at most ${LONGEST_NAME} characters.`);
    const key = addEditor(options.stateFolder, name);
    if (!key) throw new UsageError(`${name} has a link already. For a new one, remove ${name} first.`);
    console.log(linkFor(key, options));
    console.error(`Send this link to ${name} alone. It is not shown again.`);
    console.error(`It opens the desk whose --state is ${options.stateFolder}.`);
  },

  remove(name, { stateFolder }) {
    if (!removeEditor(stateFolder, name)) throw new UsageError(`${stateFolder} has no editor named ${name}.`);
    console.error(`Removed ${name}, whose link no longer works.`);
  },

  list(name, { stateFolder }) {
    const names = listEditors(stateFolder);
    if (names.length === 0) console.error(`${stateFolder} has no editors.`);
    else console.log(names.join('\n'));
  },
};

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: DESK_OPTIONS, allowPositionals: true });
  if (values.help) return console.log(HELP);
  const [action, ...words] = positionals;
  const name = words.join(' ').replace(/\s+/g, ' ').trim().normalize();
  if (!Object.hasOwn(ACTIONS, action) || (action === 'list') !== (name === '')) throw new UsageError(HELP);

  const options = deskOptionsFrom(values);
  try {
    ACTIONS[action](name, options);
  } catch (error) {
    explainStateError(options.stateFolder)(error);
  }
});
