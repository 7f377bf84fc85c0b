// Loaded into a desk before it starts: kills the process at its nth step of writing to the disk.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

let stepsLeft = Number(process.env.DIE_AT_STEP);

function step() {
  stepsLeft -= 1;
  if (stepsLeft === 0) process.kill(process.pid, 'SIGKILL');
}

for (const name of ['fsyncSync', 'renameSync']) {
  const original = fs[name];
  fs[name] = (...args) => {
    original(...args);
    step();
  };
}

const { writeFileSync } = fs;
fs.writeFileSync = (descriptor, bytes) => {
  const half = Math.floor(bytes.length / 2);
  for (const part of [bytes.subarray(0, half), bytes.subarray(half)]) {
    step();
    writeFileSync(descriptor, part);
  }
};

syncBuiltinESMExports();
