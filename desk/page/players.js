// Who can be meant by an entry.

export const MINUTE_PATTERN = String.raw`\s*((45|90|105|120)\s*\+\s*\d\d?|1[01]\d|120|[1-9]?\d)\s*`;

function orderOf(minute) {
  const [whole, added = 0] = minute.split('+').map(Number);
  return whole * 100 + added;
}

/**
 * A side's players in each role at a minute, or else after the last entry. `without` is the id of an entry that is being corrected.
 * With no lineup, anyone who has not gone may be playing, and anyone not seen to come on may be on the bench.
 */
export function rolesAt(match, side, squad, { minute = '', without }) {
  const when = orderOf(minute) || Infinity;
  const { starters } = match.lineups[side];
  const events = match.events.filter(({ id }) => id !== without);
  const timeOf = (move, { number }) => {
    const event = events.find(({ id }) => id === match.moves[side][move][number]);
    return event && orderOf(event.value.minute);
  };
  const wasOn = (player) => !(timeOf('on', player) > when);
  const isUsed = (player) => Boolean(starters?.includes(player.number)) || timeOf('on', player) !== undefined;
  const hasGone = (player) => timeOf('off', player) !== undefined;

  // A change in the same minute may have come before or after.
  const playing = squad.filter(
    (player) => (!starters || isUsed(player)) && wasOn(player) && !(timeOf('off', player) < when),
  );
  const withEvent = (...types) =>
    squad.filter(({ number }) =>
      events.some(
        ({ value }) =>
          value.team === match[side].team && value.player === number && types.includes(value.type),
      ),
    );
  const sentOff = withEvent('RED', 'SECOND_YELLOW').filter((player) => !(timeOf('off', player) > when));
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
  const kicks = match.shootout.filter(({ id, value }) => id !== without && value.team === match[side].team);
  const perRound = Math.min(11, canLeave.length) || 11;
  const thisRound = kicks.slice(kicks.length - (kicks.length % perRound));
  return canLeave.filter(({ number }) => !thisRound.some(({ value }) => value.player === number));
}
