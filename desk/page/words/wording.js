// Teams, players, times and entries in the editor's language.
import { DateTime } from 'luxon';
import { describeCause, describeFault } from '../../../contract/faults/index.js';
import { isGoal, parseSlot, scoreText } from '../../../contract/football.js';
import { sideCredited, teamOf } from '../players.js';

const WEEKDAY_AND_DAY = { weekday: 'short', day: 'numeric', month: 'short' };

const score = ({ homeScore, awayScore }) => (homeScore == null ? undefined : scoreText(homeScore, awayScore));

export function wordingFor(words, teams) {
  const locale = navigator.languages.find((tag) => tag.startsWith(words.code)) ?? words.code;
  const format = (instant, parts) =>
    DateTime.fromJSDate(new Date(instant)).toLocaleString({ ...parts, hourCycle: 'h23' }, { locale });
  const kickoff = (instant) => format(instant, { ...WEEKDAY_AND_DAY, ...DateTime.TIME_SIMPLE });
  const time = (instant) => format(instant, DateTime.TIME_WITH_SECONDS);

  const squadOf = (team) => teams.get(team)?.squad ?? [];

  function slotName(typed) {
    const slot = parseSlot(typed);
    if (!slot) return words.slot.unknown;
    return slot.place
      ? words.slot[slot.place](slot.groups.join('/'))
      : words.slot[slot.outcome](slot.matchId);
  }

  function sideName(match, side) {
    const team = teamOf(match, side);
    if (!team) return slotName(match[`${side}Slot`]);
    return words.teams[team.toUpperCase()] ?? teams.get(team)?.name ?? team.toUpperCase();
  }

  const playerName = (team, shirt) =>
    shirt && (squadOf(team).find(({ number }) => number === shirt)?.name ?? `#${shirt}`);

  function peopleIn(value) {
    const [player, assist, off] = [value.player, value.assist, value.off].map((shirt) =>
      playerName(value.team, shirt),
    );
    if ('scored' in value) return player ?? words.takerToFollow;
    if (value.type === 'SUB') return words.replaces(player ?? '?', off ?? '?');
    if (!isGoal(value))
      return [player ?? words.official, value.ban !== undefined && words.ban.remark(value.ban)]
        .filter(Boolean)
        .join(', ');
    return [player ?? words.scorerToFollow, assist && words.assistBy(assist)].filter(Boolean).join(', ');
  }

  /** A goal is named for the side that it counts for. */
  function headOf(match, value) {
    const team = sideName(match, sideCredited(match, value));
    if (value.type === 'OWN_GOAL') return words.ownGoalFor(team);
    return words.forTeam(words.types[value.type] ?? words.kick[value.scored], team);
  }

  const listed = (match, value) =>
    `${value.minute ? `${value.minute}′ ` : ''}${headOf(match, value)}, ${peopleIn(value)}`;

  const mark = ({ kind, period }) => words.marks[kind](period);

  /** What an entry does. Once it is saved, an undo, a restore or a dismissal has the entries that it is `about`. */
  function entryName(match, entry) {
    const names = [...new Set(entry.about?.map((other) => entryName(match, other)))].join('; ');
    const about = (done, asked) => (names ? done(names) : asked);
    const saved = () => match[entry.list].find(({ id }) => id === `${match.id}-${entry.request}`)?.value;
    const phrases = {
      add: () => listed(match, saved() ?? entry.value),
      correct: () => listed(match, entry.value),
      remove: () => words.done.removed(listed(match, entry.was)),
      undo: () => about(words.done.undone, words.receipt.undo),
      restore: () => about(words.done.restored, words.lost.restore),
      dismiss: () => about(words.done.dismissed, words.lost.dismiss),
      award: () => words.done.award(score(entry)),
      withdrawAward: () => words.done.undone(words.award.state),
      takeBack: () => words.done.undone(mark(entry.mark)),
      reopen: () => words.done.undone(words.done.finish),
      retime: () => `${mark(entry.mark)}: ${time(entry.to)}`,
      move: () => words.done.move(kickoff(entry.kickoff)),
      replay: () => words.done.replay(kickoff(entry.kickoff)),
      setMinute: () => words.done.setMinute(entry.minute),
      lineup: () => words.forTeam(words.done.lineup, sideName(match, entry.side)),
      stats: () => words.stats.title,
      note: () => words.more.note,
    };
    return phrases[entry.do]?.() ?? words.done[entry.do] ?? mark({ kind: entry.do, period: entry.period });
  }

  const signature = ({ editor, time: instant }) => `${editor} · ${format(instant, DateTime.TIME_SIMPLE)}`;

  /** At its field, a fault needs no more than its cause. Some reasons name an entry of `match`. */
  function refusal({ reason, values, faults = [] }, { match, isAtField } = {}) {
    if (isAtField && faults.length > 0) return describeCause(faults[0], words.code);
    const phrase = words.refusals[reason] ?? words.refusals.defect;
    const named = values?.value && {
      entry: listed(match, values.value),
      by: values.editor && signature(values),
    };
    const causes = faults.map((fault) => describeFault(fault, words.code)).join('; ');
    return [typeof phrase === 'function' ? phrase({ ...values, ...named }) : phrase, causes && `(${causes})`]
      .filter(Boolean)
      .join(' ');
  }

  return {
    day: (day) => DateTime.fromISO(day).toLocaleString(WEEKDAY_AND_DAY, { locale }),
    kickoff,
    time,
    squadOf,
    sideName,
    peopleIn,
    headOf,
    listed,
    mark,
    entry: entryName,
    score,
    signature,
    authors: ({ enteredBy, correctedBy }) =>
      [enteredBy && signature(enteredBy), correctedBy && words.journal.correctedBy(correctedBy.editor)]
        .filter(Boolean)
        .join(' · '),
    round: ({ stage, group }) => words.stages[stage] ?? words.group(group),
    pairing: (match, between = score(match) ?? words.versus) =>
      `${sideName(match, 'home')} ${between} ${sideName(match, 'away')}`,
    refusal,
  };
}
