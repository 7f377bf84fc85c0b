// Loaded into a desk before it starts. Once a test writes a number into the file that STEPS_LEFT names, the
// process is killed at that step of writing to the disk.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { existsSync, readFileSync, writeFileSync } = fs;
const counter = process.env.STEPS_LEFT;

function step() {
  if (!existsSync(counter)) return;
  const stepsLeft = Number(readFileSync(counter, 'utf8')) - 1;
  writeFileSync(counter, String(stepsLeft));
  if (stepsLeft === 0) process.kill(process.pid, 'SIGKILL');
}

for (const name of ['fsyncSync', 'renameSync']) {
  const original = fs[name];
  fs[name] = (...args) => {
    original(...args);
    step();
  };
}

fs.writeFileSync = (descriptor, bytes, options) => {
  if (typeof descriptor !== 'number') return writeFileSync(descriptor, bytes, options);
  const half = Math.floor(bytes.length / 2);
  for (const part of [bytes.subarray(0, half), bytes.subarray(half)]) {
    step();
    writeFileSync(descriptor, part);
  }
};

syncBuiltinESMExports();
