// All that a running server writes, after its opening lines.
import { describeFault } from './content/store.js';

/** Says each fault once, when it appears, and says when its file is good again. */
export function faultReporter(report) {
  let reported = new Map();
  return (faults) => {
    const present = new Map(faults.map((fault) => [describeFault(fault), fault.file]));
    const faultyFiles = new Set(present.values());
    for (const line of present.keys()) if (!reported.has(line)) report(line);
    for (const file of new Set(reported.values()))
      if (!faultyFiles.has(file)) report(`${file}: no faults now`);
    reported = present;
  };
}

/** Says where in the code a defect lies, once. The message is left out, since it could quote a request. */
export function defectReporter(report) {
  const reported = new Set();
  return (error) => {
    const frames = error.stack.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
    if (!reported.has(frames[0])) report([`The feed has a defect (${error.name}):`, ...frames].join('\n'));
    reported.add(frames[0]);
  };
}
