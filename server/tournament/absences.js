// Who is out or doubtful: the editors' notes, and the bans that the cards give.
import { hasTeam, playCounts } from '../../contract/index.js';
import { bansOf } from './bans.js';
import { mayPlayIn } from './bracket.js';
import { playersOf } from './events.js';
import { endOfMinute, isoOf } from './periods.js';

// The app words a ban itself. These are for a reader that knows only `reason`.
const BAN_REASONS = {
  RED_CARD: 'Suspendido por expulsión',
  YELLOW_CARDS: 'Suspendido por acumulación de tarjetas amarillas',
};

const isOver = (match) => match.status === 'FINISHED';

const wordsOf = (name) =>
  name
    .normalize('NFD')
    .replaceAll(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [];

/** “montes” is “César Montes”, so that a short form or a corrected accent does not make another player. */
function isSameName(a, b) {
  const [shorter, longer] = [a, b].map(wordsOf).sort((x, y) => x.length - y.length);
  return shorter.every((word) => longer.includes(word));
}

/** A note that names its player follows the name. If he has left the squad, he gets an id that no shirt has. */
function withPlayer(note, { teamsById }) {
  const squad = teamsById.get(note.teamId)?.squad ?? [];
  const wearer = squad.find(({ id }) => id === note.playerId);
  const isNamed = ({ name }) => isSameName(name, note.playerName);
  if (!note.playerName || (wearer && isNamed(wearer))) return { ...note, playerName: wearer?.name };

  const [player, namesake] = squad.filter(isNamed);
  if (player && !namesake) return { ...note, playerId: player.id, playerName: player.name };
  return { ...note, playerId: [note.teamId, ...wordsOf(note.playerName)].join('-').slice(0, 120) };
}

/** The team's own match in the round of the one that a note names, or else that one. */
function returnMatchOf({ teamId, expectedReturnMatchId }, { matches, bracket }) {
  const named = bracket.played.get(expectedReturnMatchId);
  if (!named || hasTeam(named, teamId) || (named.stage === 'GROUP' && !named.matchday)) return named;
  const isSameRound = ({ stage, matchday }) => stage === named.stage && matchday === named.matchday;
  return matches.find((match) => isSameRound(match) && hasTeam(match, teamId)) ?? named;
}

const hasPlayedSince = ({ teamId, playerId, updatedAt }, { matches }) =>
  matches.some(
    (match) =>
      hasTeam(match, teamId) &&
      playCounts(match) &&
      Date.parse(match.kickoffUtc) > Date.parse(updatedAt) &&
      playersOf(match).has(playerId),
  );

/** Of records in order of precedence, each player's first. */
const onePerPlayer = (records) =>
  records.filter(({ playerId }, index) => records.findIndex((one) => one.playerId === playerId) === index);

/** An older note for a player does not come back when his newest has run out. */
function currentNotes(notes, tournament) {
  return onePerPlayer(notes.map((note) => withPlayer(note, tournament))).flatMap(
    ({ expectedReturnMatchId, hasRunOut, ...note }) => {
      const match = returnMatchOf({ ...note, expectedReturnMatchId }, tournament);
      if (hasRunOut || (match && playCounts(match)) || hasPlayedSince(note, tournament)) return [];
      const isPossible = match && mayPlayIn(match, note.teamId, tournament.bracket);
      return isPossible ? { ...note, expectedReturnMatchId: match.id } : note;
    },
  );
}

const matchesLeft = ({ length, missed }) => length - missed.filter(isOver).length;

/** Whether a ban is still to be served, by a team that has a match left. One who played was not banned after all. */
function isPending(ban, { matches, bracket }) {
  const { teamId, playerId, match: cardMatch, missed } = ban;
  const wasFielded = missed.some((match) => playCounts(match) && playersOf(match).has(playerId));
  const isToCome = (match) => match !== cardMatch && !isOver(match) && mayPlayIn(match, teamId, bracket);
  return matchesLeft(ban) > 0 && !wasFielded && matches.some(isToCome);
}

function currentBans(tournament) {
  return bansOf(tournament)
    .filter((ban) => isPending(ban, tournament))
    .sort((a, b) => matchesLeft(b) - matchesLeft(a) || (b.kind === 'RED_CARD') - (a.kind === 'RED_CARD'))
    .map(({ teamId, playerId, kind, card, match, returnMatch }) => ({
      id: `ban-${playerId}`,
      playerId,
      playerName: tournament.teamsById.get(teamId).squad.find(({ id }) => id === playerId)?.name,
      teamId,
      status: 'OUT',
      reason: BAN_REASONS[kind],
      ban: kind,
      expectedReturnMatchId: returnMatch?.id,
      updatedAt: isoOf(card.at ?? endOfMinute(match.periods, card)),
    }));
}

/**
 * One Availability for each player who has one, and an editor's note wins over a ban. `notes` are the
 * editors', newest first, with `hasRunOut` on those whose `until` has come.
 */
export const absencesOf = (notes, tournament) =>
  onePerPlayer([...currentNotes(notes, tournament), ...currentBans(tournament)]);
