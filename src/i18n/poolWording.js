import { scoreText } from '../../contract';

export const pickScore = (pick) => scoreText(pick.home, pick.away);

/** "Canada 0–2 Morocco", with the teams that the pick is for. */
export const pickLine = (pick, { matchLine }) => matchLine(pick, pickScore(pick));

/** The name of a matchday or a knockout round, as the pool counts them. */
export const roundTitle = (round, { t, matchday }) =>
  round.matchday ? matchday(round.matchday) : t(`stages.${round.stage}`);
