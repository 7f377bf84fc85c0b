// Who can be meant by an entry, and whose turn it is.
import { byMinute, otherSide, parseMinute, scoringSide, sideOf } from '../../contract/football.js';

export const teamOf = (match, side) => match[`${side}TeamId`];

/** The side that an entry's `value` counts for. */
export const sideCredited = (match, { team, type }) => scoringSide(match, { teamId: team, type });

export const nextKicker = (match) =>
  match.shootout.length > 0 ? otherSide(sideOf(match, match.shootout.at(-1).value.team)) : undefined;

/**
 * A side's players in each role at a minute, or else after the last entry. `without` is the id of an entry that is being corrected.
 * With no lineup, anyone who has not gone may be playing, and anyone not seen to come on may be on the bench.
 */
export function rolesAt(match, side, squad, { minute = '', without }) {
  const when = parseMinute(minute) ?? { minute: Infinity };
  const { starters } = match.lineups[side];
  const events = match.events.filter(({ id }) => id !== without);
  // Negative if he came on or went off before that minute, positive if after, and undefined if he never did.
  const timeOf = (move, { number }) => {
    const event = events.find(({ id }) => id === match.moves[side][move][number]);
    return event && byMinute(parseMinute(event.value.minute), when);
  };
  const wasOn = (player) => !(timeOf('on', player) > 0);
  const isUsed = (player) => Boolean(starters?.includes(player.number)) || timeOf('on', player) !== undefined;
  const hasGone = (player) => timeOf('off', player) !== undefined;

  // A change in the same minute may have come before or after.
  const playing = squad.filter(
    (player) => (!starters || isUsed(player)) && wasOn(player) && !(timeOf('off', player) < 0),
  );
  const withEvent = (...types) =>
    squad.filter(({ number }) =>
      events.some(
        ({ value }) =>
          value.team === teamOf(match, side) && value.player === number && types.includes(value.type),
      ),
    );
  const sentOff = withEvent('RED', 'SECOND_YELLOW').filter((player) => !(timeOf('off', player) > 0));
  return {
    playing,
    canLeave: playing.filter((player) => !hasGone(player)),
    canEnter: squad.filter((player) => !isUsed(player) && !hasGone(player) && !sentOff.includes(player)),
    canBeBooked: squad.filter((player) => !sentOff.includes(player)),
    booked: withEvent('YELLOW'),
  };
}

/** Those on the pitch at the end. Nobody takes a second kick until all the others have taken one. */
export function takersOf(match, side, squad, without) {
  const { canLeave } = rolesAt(match, side, squad, {});
  const kicks = match.shootout.filter(
    ({ id, value }) => id !== without && value.team === teamOf(match, side),
  );
  const perRound = Math.min(11, canLeave.length) || 11;
  const thisRound = kicks.slice(kicks.length - (kicks.length % perRound));
  return canLeave.filter(({ number }) => !thisRound.some(({ value }) => value.player === number));
}
