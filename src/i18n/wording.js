import { hasScore, isInPlay, parseSlot } from '../../contract';
import { MINUTE, splitSpan } from '../time';

export const scoreText = (home, away) => `${home}–${away}`;

export const minuteText = ({ minute, addedMinute }) => `${minute}${addedMinute ? `+${addedMinute}` : ''}′`;

export const penaltiesText = ({ homePens, awayPens }) =>
  homePens == null || awayPens == null ? '' : ` (${scoreText(homePens, awayPens)} p)`;

const hasBegun = (match) =>
  isInPlay(match) || ['FINISHED', 'UNCONFIRMED'].includes(match.status) || match.interruption === 'ABANDONED';

/** A match that has not begun shows no score, whatever numbers it carries. */
export const showsScore = (match) => hasScore(match) && (hasBegun(match) || match.status === 'UNKNOWN');

/** On a feed that does not say so, a shoot-out still shows it. */
export const wentToExtraTime = (match) =>
  match.status === 'FINISHED' && (match.afterExtraTime ?? match.homePens != null);

const AFTER_A_DRAW = { SECOND_HALF: 'match.extraTimeNext', EXTRA_SECOND: 'match.penaltiesNext' };

/** In a break, a level knockout match says what comes next. */
function breakKey({ group, period, minute, homeScore, awayScore }) {
  const isPastHalfTime = minute >= 90 || (period && period !== 'FIRST_HALF');
  if (!isPastHalfTime) return 'statuses.HALFTIME';
  const goesOn = !group && minute >= 90 && homeScore != null && homeScore === awayScore;
  return (goesOn && AFTER_A_DRAW[period]) || 'match.pause';
}

/** The words for teams, matches and spans of time in one language. */
export function createWording(translate, language, teamsById) {
  // Rows ask for the same few strings over and over, and a look-up is slow on a cheap phone.
  const plain = new Map();
  function t(key, values) {
    if (values) return translate(key, values);
    if (!plain.has(key)) plain.set(key, translate(key));
    return plain.get(key);
  }

  const code = (id) => teamsById[id]?.code ?? id.toUpperCase();

  // The feed names teams in English.
  function team(id) {
    const fromFeed = teamsById[id]?.name;
    const key = `teams.${code(id)}`;
    if (fromFeed && language === 'en') return fromFeed;
    return t(key) === key ? (fromFeed ?? code(id)) : t(key);
  }

  function side(match, which) {
    if (match[`${which}TeamId`]) return team(match[`${which}TeamId`]);
    const placeholder = match[`${which}Placeholder`];
    const [, winnerOf] = /^Winner Group ([A-L])$/.exec(placeholder) ?? [];
    const slot = parseSlot(match[`${which}Slot`] ?? (winnerOf && `1${winnerOf}`));
    if (slot?.place) return t(`slots.place${slot.place}`, { group: slot.groups.join('/') });
    return !slot && placeholder && placeholder !== 'TBD' ? placeholder : t('slots.undecided');
  }

  const group = (letter) => `${t('match.group')} ${letter}`;
  const matchday = (number) => `${t('match.matchday')} ${number}`;
  const round = (match) => (match.group ? group(match.group) : t(`stages.${match.stage}`));

  /** The score, or what stands in its place. */
  function result(match) {
    if (showsScore(match)) return scoreText(match.homeScore, match.awayScore) + penaltiesText(match);
    return hasBegun(match) ? '–' : t('match.versus');
  }

  function status(match) {
    if (match.interruption) return t(`statuses.${match.interruption}`);
    if (wentToExtraTime(match)) return t('match.afterExtraTime');
    if (match.status === 'HALFTIME') return t(breakKey(match));
    if (match.status !== 'LIVE') return t(`statuses.${match.status}`);
    if (match.period === 'PENALTIES') return t('match.penalties');
    if (match.minute == null) return t('statuses.LIVE');
    return match.period?.startsWith('EXTRA')
      ? `${t('match.extraTime')} ${minuteText(match)}`
      : minuteText(match);
  }

  /** What a fan must know beyond the score and the status, or '' when there is nothing. */
  const remark = (match) =>
    [
      match.status === 'UNCONFIRMED' && t('match.unconfirmed'),
      hasBegun(match) && !hasScore(match) && t('match.noScore'),
      match.note,
    ]
      .filter(Boolean)
      .join(' · ');

  const matchLine = (match, middle = result(match)) =>
    `${side(match, 'home')} ${middle} ${side(match, 'away')}`;

  function timeAgo(span) {
    const parts = Object.entries(splitSpan(Math.max(span, 0)));
    const [unit, count] = parts.find(([, amount]) => amount > 0) ?? [];
    return unit ? t(`ago.${unit}`, { count }) : t('ago.now');
  }

  function timeLeft(span) {
    const parts = splitSpan(Math.ceil(span / MINUTE) * MINUTE);
    return t(`span.${Object.keys(parts).find((unit) => parts[unit] > 0) ?? 'minutes'}`, parts);
  }

  return {
    t,
    code,
    team,
    side,
    group,
    matchday,
    round,
    result,
    status,
    remark,
    matchLine,
    timeAgo,
    timeLeft,
  };
}
