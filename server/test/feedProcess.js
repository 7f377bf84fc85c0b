// Runs the real commands, as a newsroom would.
import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { inPackage } from '../cli/options.js';
import { stateHome } from './folders.js';
import { startProgram } from './program.js';
import { startStandInFrom } from './standInClient.js';

export { ask, open, startProgram } from './program.js';
export { REPLAY_START } from './standInClient.js';

// Every feed that a test starts inherits this, and so keeps its copies out of the real home folder.
process.env.XDG_STATE_HOME = stateHome();

const scriptOf = (command) => inPackage(`server/bin/${command}.js`);

export const startCommand = (command, ...args) =>
  startProgram(process.execPath, [scriptOf(command), '--port', '0', ...args]);

export const runToEnd = (command, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [scriptOf(command), ...args], { timeout: 60_000 }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

export const startStandIn = (command, ...args) => startStandInFrom(scriptOf(command), ...args);

/** Repeats a check until it stops throwing. The bound only keeps a failure from hanging the run. */
export async function eventually(check) {
  for (let triesLeft = 1000; ; triesLeft -= 1) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await sleep(20);
    }
  }
}
