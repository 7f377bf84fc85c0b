// Turns what the feed says into alerts.
import { articleHappenings, isFollowingLive } from '../../alerts';
import { paths } from '../../feed';
import { minuteText } from '../../i18n';
import { answerReceived, matchesReceived, selectAnswer } from '../feed';
import { noticeRaised } from '../notice';
import { selectWording } from '../settings';

function scorerOf({ type, playerName, ...goal }, { t }) {
  const kind = type === 'GOAL' ? '' : ` (${t(`events.${type}`).toLowerCase()})`;
  return `${playerName} ${minuteText(goal)}${kind}`;
}

function wordHappening({ kind, match, teamId, event, article }, wording) {
  if (kind === 'article') return { title: wording.t('alerts.news'), body: article.title };
  return {
    title: wording.t(`alerts.${kind}`, { team: teamId && wording.team(teamId) }),
    body: [wording.matchLine(match), event?.playerName && scorerOf(event, wording)]
      .filter(Boolean)
      .join(' · '),
  };
}

function announce(happenings, { dispatch, getState, extra: { push, notificationChanges } }) {
  for (const happening of happenings) {
    const message = wordHappening(happening, selectWording(getState()));
    // One at a time, so that they show in order. Where the system will not show one, the snackbar does.
    notificationChanges(() => push.announce(happening, message)).catch(() =>
      dispatch(noticeRaised('alerts.inApp', { values: message })),
    );
  }
}

function announceMatches({ payload: { changes } }, listening) {
  announce(changes.flatMap(listening.extra.watchMatch), listening);
}

function announceArticles({ payload: { path, page, silence, at } }, listening) {
  if (path !== paths.articles || !page || !isFollowingLive(silence)) return;
  announce(articleHappenings(selectAnswer(listening.getOriginalState(), path), page.data, at), listening);
}

export const announcements = [
  { actionCreator: matchesReceived, effect: announceMatches },
  { actionCreator: answerReceived, effect: announceArticles },
];
