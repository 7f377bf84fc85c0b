// The whole tournament on the real clock, with one match in play that an editor is typing.
import { cpSync } from 'node:fs';
import { inPackage } from '../cli/options.js';
import { folderWith, matchFile, writeFiles } from './folders.js';

/** Morocco–Haiti (m50) is 0–0. `saveGoal()` saves one more for Morocco, and gives their score. */
export function folderWithLiveMatch() {
  const folder = folderWith();
  cpSync(inPackage('content'), folder, { recursive: true });
  const kickoff = new Date(Date.now() - 40 * 60_000).toISOString();
  const goals = [];

  function save() {
    const lines = ['status: LIVE', 'minute: 40', 'matchday: 3', `events: [${goals.join(', ')}]`];
    const file = matchFile(lines.join('\n')).replace(/(?<=kickoffUtc: ).*/, kickoff);
    writeFiles(folder, { 'matches/m50.yaml': file });
  }

  function saveGoal() {
    goals.push(`{ minute: ${goals.length + 1}, type: GOAL, team: mar, player: 2 }`);
    save();
    return goals.length;
  }

  save();
  return { folder, saveGoal };
}
