// All that a running server writes, after its opening lines.
import { describeFault } from '../contract/faults/index.js';

const MOST_CONFIRMATIONS = 10;

const counted = (count, thing) => `${count} ${thing}${count === 1 ? '' : 's'}`;

function confirmations(changes, faults) {
  if (changes.length > MOST_CONFIRMATIONS) {
    const gone = changes.filter(({ isGone }) => isGone).length;
    return [`${counted(changes.length - gone, 'file')} published, ${gone} withdrawn`];
  }
  return changes.map(({ file, isGone }) => {
    const count = faults.filter((fault) => fault.file === file).length;
    if (isGone) return `${file}: withdrawn`;
    return count === 0 ? `${file}: published` : `${file}: published, with ${counted(count, 'fault')}`;
  });
}

/** Says each fault once, when it appears, and gives each good save one line. */
export function contentLog({ report, confirm }) {
  let reported = new Map();
  const changes = [];

  function write(faults) {
    const present = new Map(faults.map((fault) => [describeFault(fault), fault.file]));
    const mended = new Set(reported.values());
    for (const [line, file] of present) {
      mended.delete(file);
      if (!reported.has(line)) report(line);
    }
    reported = present;

    const unsaid = changes.splice(0).filter(({ file, isGone }) => isGone || !mended.has(file));
    for (const { file } of unsaid) mended.delete(file);
    for (const file of mended) report(`${file}: no faults now`);
    for (const line of confirmations(unsaid, faults)) confirm(line);
  }

  return {
    write,
    /** A version entered or left service. The next `write` says so. */
    note: (change) => changes.push(change),
  };
}

export const cannotKeep = (stateFolder, error) =>
  `Last good versions cannot be kept in ${stateFolder} (${error.code}). The feed serves on, but a file that ` +
  'is broken at a restart may be left out. Give it a folder that it can write to, with --state.';

/** Says where in the code a defect lies, once. The message is left out, since it could quote a request. */
export function defectReporter(report) {
  const reported = new Set();
  return (error) => {
    const frames = error.stack.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
    if (!reported.has(frames[0])) report([`The feed has a defect (${error.name}):`, ...frames].join('\n'));
    reported.add(frames[0]);
  };
}
