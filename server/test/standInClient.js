// The one client for the stand-in: Jest, the node tests, the browser tests and the benchmarks all use it.
import { startProgram } from './program.js';

/** Scotland 0–1 Brazil (m49) and Morocco 0–1 Haiti (m50) are in their 38th minute. */
export const REPLAY_START = '2026-06-24T22:38:30Z';

/**
 * Runs one of the commands' scripts with its clock frozen at the replay's start. Each control resolves to
 * its answer once it has taken effect, and throws if it is refused.
 */
export async function startStandInFrom(script, ...args) {
  const frozen = ['--stand-in', '--port', '0', '--at', REPLAY_START, '--speed', '0'];
  const server = await startProgram(process.execPath, [script, ...frozen, ...args]);
  let now = Date.parse(REPLAY_START);

  async function control(method, path, body) {
    const answer = await server.control(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path} was refused: ${answer.bytes}`);
    return answer.json();
  }

  const addEvent = (id, event) => control('POST', `/matches/${id}/events`, event);

  return {
    ...server,
    /** Where the clock was last put. */
    now: () => now,
    moveTo(instant) {
      now = new Date(instant).getTime();
      return control('PUT', '/clock', { at: new Date(now).toISOString() });
    },
    setSpeed: (speed) => control('PUT', '/clock', { speed }),
    changeMatch: (id, fields) => control('PATCH', `/matches/${id}`, fields),
    addEvent,
    addGoal: (id, event) => addEvent(id, { type: 'GOAL', ...event }),
    removeEvent: ({ matchId, id }) => control('DELETE', `/matches/${matchId}/events/${id}`),
    setFault: (fault) => control('PUT', '/fault', fault),
    reset() {
      now = Date.parse(REPLAY_START);
      return control('POST', '/reset');
    },
  };
}
