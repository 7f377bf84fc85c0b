// From a match file's bytes and one entry to the file's new bytes.
import { hasTeam, SIDES } from '../../contract/index.js';
import { KINDS } from '../../server/content/kinds.js';
import { readMatch, reviewTournament } from '../../server/content/match/index.js';
import { ContentError } from '../../server/content/text.js';
import { openDraft } from '../files/draft.js';
import { hasBegun } from '../page/states.js';
import { Refusal } from '../refusal.js';
import { publishedAt } from '../view/published.js';
import * as clock from './clock.js';
import * as details from './details.js';
import * as lists from './lists.js';
import { undo } from './undo.js';

const ACTIONS = { ...clock, ...details, ...lists, undo };

/** What the feed would make of these bytes. If it would refuse them, so does the desk, for this `reason`. */
function read(bytes, { id, ending }, reason) {
  const { maxBytes } = KINDS.matches;
  if (bytes.length > maxBytes) throw new Refusal(reason, `size: is over the limit of ${maxBytes} bytes`);
  try {
    return readMatch(bytes, id, ending);
  } catch (error) {
    throw error instanceof ContentError ? new Refusal(reason, error.message) : error;
  }
}

/** The match as the feed would serve it. Only a knockout depends on other matches, for its teams. */
function publish(record, { teams, matches }, instant) {
  const others = record.stage === 'GROUP' ? [] : matches.filter(({ id }) => id !== record.id);
  return publishedAt(instant, { teams, matches: [...others, record] }).find(({ id }) => id === record.id);
}

/** What the feed would leave out of a file, as `[field, cause]`: unreadable lines, and unknown players. */
function omissionsOf({ record, slips }, match, { teams }) {
  const { faults } = reviewTournament({
    teams: teams.filter(({ id }) => hasTeam(match, id)),
    matches: [{ ...record, homeTeamId: match.homeTeamId, awayTeamId: match.awayTeamId }],
  });
  return [...slips, ...faults.filter(({ isLeftOut }) => isLeftOut).map(({ field, cause }) => [field, cause])];
}

/**
 * Once the editor has seen a knockout's teams on the pitch, its file names them. Otherwise an earlier match that
 * is reopened, corrected or broken would take a team, and its goals, out of this one.
 */
function nameTeams(draft, match, entry) {
  const hasSeenThem = hasBegun(match)
    ? !['undo', 'takeBack'].includes(entry.do)
    : ['start', 'lineup'].includes(entry.do);
  if (!hasSeenThem || draft.changes.length === 0) return;
  // Each new field goes to the top.
  for (const field of SIDES.toReversed().map((side) => `${side}TeamId`))
    if (!draft.get([field])) draft.set([field], match[field]);
}

/** `content` has the teams and the other matches. Gives the new `bytes`, and the `changes` that an undo needs. */
export function applyEntry(original, entry, { content, now, ...file }) {
  const before = read(original, file, 'unreadable');
  const matchAt = (instant) => publish(before.record, content, instant);
  const match = matchAt(now);
  const draft = openDraft(original, file.ending);
  ACTIONS[entry.do]({ draft, match, matchAt, at: Math.min(entry.at ?? now, now) }, entry);
  nameTeams(draft, match, entry);

  const bytes = draft.bytes();
  const after = read(bytes, file, 'invalid');
  const [old, present] = [before, after].map((reading) => omissionsOf(reading, match, content));
  if (present.length > old.length) {
    const added = present.filter(([, cause]) => !old.some((omission) => omission[1] === cause));
    throw new Refusal('invalid', new ContentError(added).message);
  }
  if (hasBegun(match) && !hasBegun({ state: after.record.status }) && after.record.events.length > 0)
    throw new Refusal('hasEntries');
  return { bytes, changes: draft.changes };
}
