import { startStandIn as startAsCommand } from '../../server/test/feedProcess.js';

/** The stand-in, serving the web app too. */
export const startStandIn = (...args) => startAsCommand('start', ...args);
