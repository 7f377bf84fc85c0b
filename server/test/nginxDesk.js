// The desk as docs/deployment.md sets it up: its own command, behind its own nginx site.
import assert from 'node:assert/strict';
import { runToEnd, startCommand } from './feedProcess.js';
import { folderWith } from './folders.js';
import { DESK_NAME, freePort, startNginx } from './nginx.js';

export async function startDeskBehindNginx(feedUrl, contentFolder) {
  const deskPort = await freePort();
  const nginx = await startNginx(feedUrl, { deskPort });
  const origin = `https://${DESK_NAME}:${new URL(nginx.url).port}`;
  const options = ['--state', folderWith(), '--port', String(deskPort), '--origin', origin];
  const runs = [];

  const startDesk = async () => runs.push(await startCommand('desk', '--content', contentFolder, ...options));
  const stopDesk = () => runs.at(-1).stop();
  await startDesk().catch(async (error) => {
    await nginx.stop();
    throw error;
  });

  return {
    nginx,
    origin,
    startDesk,
    stopDesk,
    printedUrl: () => runs.at(-1).url,
    /** What the desk has printed in all its runs. */
    output: () => runs.map((run) => run.output()).join(''),
    /** Runs the `editor` command, and resolves to what it prints: for `add`, the link. */
    async editor(...args) {
      const { exitCode, stdout, stderr } = await runToEnd('editor', ...args, ...options);
      assert.equal(exitCode, 0, stderr);
      return stdout.trim();
    },
    stop: () => Promise.all([stopDesk(), nginx.stop()]),
  };
}
