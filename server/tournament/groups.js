import { GROUPS, hasResult, hasTeam } from '../../contract/index.js';

const GROUP_SIZE = 4;

/** Four teams, and one match for each pair of them. */
function isComplete(members, matches) {
  const ids = members.map(({ team }) => team.id);
  const meetOnce = (a, b) => matches.filter((match) => hasTeam(match, a) && hasTeam(match, b)).length === 1;
  return (
    ids.length === GROUP_SIZE &&
    matches.length === (GROUP_SIZE * (GROUP_SIZE - 1)) / 2 &&
    ids.every((a, index) => ids.slice(index + 1).every((b) => meetOnce(a, b)))
  );
}

/** Each group's teams and matches. Nothing is certain about a group that is not complete. */
export function groupsOf(teams, matches) {
  const entries = teams.map((team, order) => ({ team, order }));
  return GROUPS.map((group) => {
    const members = entries.filter(({ team }) => team.group === group);
    const own = matches.filter(
      (match) =>
        match.stage === 'GROUP' &&
        match.group === group &&
        members.some(({ team }) => hasTeam(match, team.id)),
    );
    const complete = isComplete(members, own);
    return {
      group,
      members,
      matches: own,
      isComplete: complete,
      isOver: complete && own.every(hasResult),
    };
  });
}
