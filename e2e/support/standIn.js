import { REPLAY_START, startCommand } from '../../server/test/feedProcess.js';

/** The real server with its clock frozen at the replay's start, and its controls by name. */
export async function startStandIn(...args) {
  const server = await startCommand('start', '--stand-in', '--speed', '0', ...args);
  let now = Date.parse(REPLAY_START);

  async function control(method, path, body) {
    const answer = await server.control(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path} was refused: ${answer.bytes}`);
    return answer.json();
  }

  async function moveTo(instant) {
    now = new Date(instant).getTime();
    await control('PUT', '/clock', { at: new Date(now).toISOString() });
  }

  return {
    ...server,
    now: () => now,
    moveTo,
    changeMatch: (id, fields) => control('PATCH', `/matches/${id}`, fields),
    addGoal: (id, event) => control('POST', `/matches/${id}/events`, { type: 'GOAL', ...event }),
    removeEvent: ({ matchId, id }) => control('DELETE', `/matches/${matchId}/events/${id}`),
    setFault: (fault) => control('PUT', '/fault', fault),
    async reset() {
      now = Date.parse(REPLAY_START);
      await control('POST', '/reset');
    },
  };
}
