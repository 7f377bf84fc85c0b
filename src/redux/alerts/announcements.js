// Turns what the feed says into alerts.
import { createAction } from '@reduxjs/toolkit';
import { paths } from '../../feed';
import { minuteMark } from '../../i18n';
import { MINUTE } from '../../time';
import { answerReceived, matchesReceived, selectAnswer } from '../feed';
import { noticeRaised } from '../notice';
import { selectWording } from '../settings';

// What changed during a longer gap in the updates is a backlog, and gives no alerts. A first load's gap is infinite.
const LONGEST_GAP = 10 * MINUTE;

/** `{matchId, title, body}`: a goal, or its correction, that the fan has asked for no alert of. */
export const goalSeenWithoutAlert = createAction('alerts/goalSeenWithoutAlert');

/** The snackbar shows what the system will not. */
export const shownInApp = ({ title, body }) => noticeRaised('alerts.inApp', { values: { title, body } });

function scorerOf({ type, playerName, ...goal }, { t }) {
  const kind = type === 'GOAL' ? '' : ` (${t(`events.${type}`).toLowerCase()})`;
  return `${playerName} ${minuteMark(goal)}${kind}`;
}

function messageOf({ kind, match, teamId, event, article }, wording) {
  if (kind === 'article') return { title: wording.t('alerts.news'), body: article.title };
  return {
    title: wording.t(`alerts.${kind}`, { team: teamId && wording.team(teamId) }),
    body: [wording.matchLine(match), event?.playerName && scorerOf(event, wording)]
      .filter(Boolean)
      .join(' · '),
  };
}

function announce(alerts, { dispatch, getState, extra: { push, notificationQueue } }) {
  for (const alert of alerts) {
    const message = messageOf(alert, selectWording(getState()));
    notificationQueue(() => push.announce(alert, message)).then(
      (isShown) => {
        if (isShown || !alert.topics.includes('goals')) return;
        dispatch(goalSeenWithoutAlert({ matchId: alert.match.id, ...message }));
      },
      () => dispatch(shownInApp(message)),
    );
  }
}

function announceMatches({ payload: { changes } }, listener) {
  const alertsFor = (change) =>
    listener.extra.matchAlerts.alertsFor(change, { isBacklog: change.silence > LONGEST_GAP });
  announce(changes.flatMap(alertsFor), listener);
}

function announceArticles({ payload: { path, page, silence } }, listener) {
  if (path !== paths.articles || !page) return;
  const { articleAlerts, clock } = listener.extra;
  const change = { before: selectAnswer(listener.getOriginalState(), path), articles: page.data };
  announce(articleAlerts.alertsFor(change, { now: clock.now(), isBacklog: silence > LONGEST_GAP }), listener);
}

export const announcements = [
  { actionCreator: matchesReceived, effect: announceMatches },
  { actionCreator: answerReceived, effect: announceArticles },
];
