// From a match file's bytes and one entry to the file's new bytes.
import { hasBegun, hasTeam } from '../../contract/index.js';
import { KINDS } from '../../server/content/kinds.js';
import { readMatch, reviewTournament } from '../../server/content/match/index.js';
import { ContentError } from '../../server/content/text.js';
import { deriveTournament } from '../../server/tournament/index.js';
import { isSame, openDraft } from '../files/draft.js';
import { Refusal } from '../refusal.js';
import * as clock from './clock.js';
import { lineup, note, stats } from './details.js';
import { changesBetween, factsOf, itemIn, TEAM_FIELDS } from './facts.js';
import { historyOf } from './history.js';
import { add, correct, countGoals, remove, renumberYellows } from './lists.js';
import { checkNotLost, lostChanges, restore, undo } from './restore.js';

const ACTIONS = { ...clock, lineup, note, stats, add, correct, remove, countGoals, undo, restore };

/** A file's `events #3 minute` is the form's `minute`. */
function invalid(faults) {
  const field = faults[0].field
    ?.replace(/^(events|shootout|lineups) \S+ /, '')
    .replace(/^\w+Score$/, 'score');
  return new Refusal('invalid', { field, faults });
}

const unreadable = (faults) => new Refusal('unreadable', { faults });

/** What the feed would make of these bytes. If it would refuse them, so does the desk. */
function read(bytes, { id, ending }, refusalFor) {
  const { maxBytes } = KINDS.matches;
  if (bytes.length > maxBytes)
    throw refusalFor([{ part: 'size', code: 'tooLarge', values: { size: bytes.length, limit: maxBytes } }]);
  try {
    return readMatch(bytes, id, ending);
  } catch (error) {
    throw error instanceof ContentError ? refusalFor(error.faults) : error;
  }
}

/** The match as the feed would serve it. Only a knockout whose file lacks its teams depends on other matches. */
function publish(file, { teams, matches }, instant) {
  const others = TEAM_FIELDS.every((field) => file[field]) ? [] : matches.filter(({ id }) => id !== file.id);
  const tournament = deriveTournament({ teams, matches: [...others, file] }, { now: instant });
  return tournament.matches.find(({ id }) => id === file.id);
}

/** What the feed would leave out of a file: unreadable lines, and unknown players. */
function omissionsOf({ record, faults }, match, { teams }) {
  const review = reviewTournament({
    teams: teams.filter(({ id }) => hasTeam(match, id)),
    matches: [{ ...record, homeTeamId: match.homeTeamId, awayTeamId: match.awayTeamId }],
  });
  return [...faults, ...review.faults.filter(({ isLeftOut }) => isLeftOut)];
}

function checkPublishable(before, after, match, content) {
  const present = omissionsOf(after, match, content);
  const old = present.length > 0 ? omissionsOf(before, match, content) : [];
  if (present.length > old.length) {
    const isOld = ({ code, values }) =>
      old.some((fault) => fault.code === code && isSame(fault.values, values));
    const added = present.filter((fault) => !isOld(fault));
    throw invalid(added.length > 0 ? added : present);
  }
  if (hasBegun(match) && !hasBegun(after.record) && after.record.events.length > 0)
    throw new Refusal('hasEntries');
}

/**
 * Once a knockout has begun or has a lineup, its file names its teams. Otherwise an earlier match that is
 * reopened, corrected or broken would take a team, and its goals, out of this one.
 */
function nameTeams({ draft, match }, after) {
  if (!hasBegun(after) && after.lineups.length === 0) return;
  // Each new field goes to the top.
  for (const field of TEAM_FIELDS.toReversed()) if (!after[field]) draft.set([field], match[field]);
}

/** A new item comes after those that are lost too, whenever they are restored. */
function afterLostItems(change, { losses }) {
  if (!change.follows || change.was) return change;
  const lostIds = losses.flatMap(({ group }) => itemIn(group)?.id ?? []);
  return { ...change, follows: [...change.follows, ...lostIds] };
}

/**
 * `content` has the teams and the other matches, and `records` are this match's in the journal.
 * Gives the new `bytes`, the `changes` for the journal, and the earlier entries that this one is `about`.
 */
export function applyEntry(original, entry, { content, records, editor, now, ...source }) {
  const before = read(original, source, unreadable);
  const file = before.record;
  const facts = factsOf(file);
  const history = historyOf(records, facts);
  const about = history.entriesBehind(entry);
  if (entry.do === 'dismiss') {
    const changes = lostChanges({ history }, entry).map(({ key, was, value }) => ({
      key,
      was: value,
      value: was,
    }));
    return { bytes: original, changes, about };
  }

  const matchAt = (instant) => publish(file, content, instant);
  const draft = openDraft(original, source.ending);
  const { at = now, confirmed = [] } = entry;
  const context = { draft, file, facts, history, editor, confirmed, now, matchAt };
  Object.assign(context, { match: matchAt(now), at: Math.min(at, now) });
  ACTIONS[entry.do](context, entry);

  const entered = draft.bytes();
  if (entered.equals(original)) return { bytes: original, changes: [], about };
  let after = read(entered, source, invalid);
  if (entry.do !== 'restore') renumberYellows(context, after.record);
  nameTeams(context, after.record);
  const bytes = draft.bytes();
  if (!bytes.equals(entered)) after = read(bytes, source, invalid);
  checkPublishable(before, after, context.match, content);

  const changes = changesBetween(facts, factsOf(after.record));
  if (entry.do !== 'restore') checkNotLost(context, changes);
  return { bytes, changes: changes.map((change) => afterLostItems(change, history)), about };
}
