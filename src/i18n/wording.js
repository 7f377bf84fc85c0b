import {
  endOfPeriod,
  hasBegun,
  hasScore,
  isPastNormalTime,
  minuteText,
  parseSlot,
  playCounts,
  scoreText,
} from '../../contract';
import { englishTeamNames, spanishTeamNames } from '../../contract/teamNames';
import { MINUTE, splitSpan } from '../time';
import { SPANISH_VENUES } from './venues';

/** A minute as a scoreboard writes it: 45+2′. */
export const minuteMark = (timed) => `${minuteText(timed)}′`;

export const penaltiesText = ({ homePens, awayPens }) =>
  homePens == null || awayPens == null ? '' : ` (${scoreText(homePens, awayPens)} p)`;

/** Keeps “Winner Group E” from leaving its letter alone on a line. */
export const unbroken = (placeholder) => placeholder.replace(/ ([A-L])$/, '\u00a0$1');

const mayHaveBegun = (match) => hasBegun(match) || match.status === 'UNCONFIRMED';

/** A match that has not begun shows no score, whatever numbers it carries. */
export const showsScore = (match) => hasScore(match) && (mayHaveBegun(match) || match.status === 'UNKNOWN');

/** A feed may lack `afterExtraTime`, and then only a shoot-out shows it. */
export const wentToExtraTime = (match) =>
  match.status === 'FINISHED' && (match.afterExtraTime ?? match.homePens != null);

/** The team that an undecided side would get if the tables ended now. */
export const provisionalTeamId = (match, side) =>
  match[`${side}TeamId`] ? undefined : match[`${side}AsItStands`];

const AFTER_A_DRAW = { SECOND_HALF: 'match.extraTimeNext', EXTRA_SECOND: 'match.penaltiesNext' };

/** In a break, a level knockout match says what comes next. */
function breakKey({ group, period, minute, homeScore, awayScore }) {
  const isNormalTimeOver = minute >= endOfPeriod('SECOND_HALF');
  if (!isNormalTimeOver && (period ?? 'FIRST_HALF') === 'FIRST_HALF') return 'statuses.HALFTIME';
  const goesOn = !group && isNormalTimeOver && homeScore != null && homeScore === awayScore;
  return (goesOn && AFTER_A_DRAW[period]) || 'match.pause';
}

/** The words for teams, matches and spans of time in one language. */
export function createWording(t, language, teamsById) {
  const code = (id) => teamsById[id]?.code ?? id.toUpperCase();

  // The feed names teams and venues in English.
  function team(id) {
    const fromFeed = teamsById[id]?.name;
    const name =
      language === 'es' ? (spanishTeamNames[code(id)] ?? fromFeed) : (fromFeed ?? englishTeamNames[code(id)]);
    return name ?? code(id);
  }

  // `localeCompare` sets up a collator for each pair, which is slow on Hermes.
  let collator;
  const byTeamName = (a, b) => (collator ??= new Intl.Collator(language)).compare(team(a), team(b));

  const venue = (name) => (language === 'es' && SPANISH_VENUES.get(name)) || name;

  function side(match, which) {
    if (match[`${which}TeamId`]) return team(match[`${which}TeamId`]);
    const placeholder = match[`${which}Placeholder`];
    const [, winnerOf] = /^Winner Group ([A-L])$/.exec(placeholder) ?? [];
    const slot = parseSlot(match[`${which}Slot`] ?? (winnerOf && `1${winnerOf}`));
    if (slot?.place) return t(`slots.place${slot.place}`, { group: slot.groups.join('/') });
    return !slot && placeholder && placeholder !== 'TBD' ? placeholder : t('slots.undecided');
  }

  /** Who would take an undecided side, named by `nameOf`; undefined if the feed does not say. */
  function provisional(match, which, nameOf = team) {
    const teamId = provisionalTeamId(match, which);
    return teamId && t('slots.forNow', { team: nameOf(teamId) });
  }

  const group = (letter) => `${t('match.group')} ${letter}`;
  const matchday = (number) => `${t('match.matchday')} ${number}`;
  const round = (match) => (match.group ? group(match.group) : t(`stages.${match.stage}`));

  /** The score, or what stands in its place. */
  function result(match) {
    if (showsScore(match)) return scoreText(match.homeScore, match.awayScore) + penaltiesText(match);
    return mayHaveBegun(match) ? '–' : t('match.versus');
  }

  function status(match) {
    if (match.awarded && match.status === 'FINISHED') return t('match.awarded');
    if (match.interruption) {
      const stoppedAt = match.minute == null ? '' : ` · ${minuteMark(match)}`;
      return t(`statuses.${match.interruption}`) + stoppedAt;
    }
    if (wentToExtraTime(match)) return t('match.afterExtraTime');
    if (match.status === 'HALFTIME') return t(breakKey(match));
    if (match.status !== 'LIVE') return t(`statuses.${match.status}`);
    if (match.period === 'PENALTIES') return t('match.penalties');
    if (match.minute == null) return t('statuses.LIVE');
    return isPastNormalTime(match.period)
      ? `${t('match.extraTime')} ${minuteMark(match)}`
      : minuteMark(match);
  }

  /** What a fan must know beyond the score and the status, or '' when there is nothing. */
  const remark = (match) =>
    [
      match.status === 'UNCONFIRMED' && t('match.unconfirmed'),
      playCounts(match) && !hasScore(match) && t('match.noScore'),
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
    byTeamName,
    side,
    provisional,
    stadium: (match) => venue(match.stadium),
    city: (match) => venue(match.city),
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
