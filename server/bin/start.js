#!/usr/bin/env node
// The installed command. Each subcommand is a script of its own, which reads the arguments after its name.
const SUBCOMMANDS = ['feed', 'check-content', 'new-content', 'desk', 'editor'];

const name = process.argv[2];
if (SUBCOMMANDS.includes(name)) {
  process.argv.splice(2, 1);
  await import(`./${name}.js`);
} else if (name && !name.startsWith('-')) {
  console.error(`“${name}” is not a subcommand. They are ${SUBCOMMANDS.join(', ')}; see --help.`);
  process.exitCode = 2;
} else {
  await import('../cli/start.js');
}
