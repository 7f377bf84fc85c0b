// A pack leaves out what moves during play. These take that part off, and put it back.

/** A team's answer from a pack, brought up to date by the row of `/totals` that has the team. */
export function withTotals({ team, squad }, { minutes: minutesPlayed, teams, players }) {
  function updated(player) {
    if (!players[player.id]) return player;
    const { minutes, minutesBefore, ...totals } = players[player.id];
    return { ...player, ...totals, minutes: minutes ?? minutesBefore + minutesPlayed };
  }
  return { team, squad: squad.map(updated), stats: teams[team.id] };
}

/** A match's record without the teams that its slots would get as it stands, which any goal may change. */
export const withoutProspects = ({ homeAsItStands, awayAsItStands, ...match }) => match;
