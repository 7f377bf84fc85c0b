import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { byKickoff, hasResult, isUnderWay } from '../../../../contract';
import { alignedTo, hasTeams, isTooLate, roundOrder } from '../../../pool';
import { differencesBetween, distinctNames, rank, scoreOf } from '../../../pool/family';
import { createStableSelector } from '../../createStableSelector';
import { selectMatchesById } from '../../feed';
import { selectLockReason, selectLockState, selectMatchCopies } from '../poolSelectors';
import { selectPredictions } from '../predictionsSlice';

/** Stands for the fan among the players' ids. */
export const ME = 'me';

const selectMe = (state) => state.family.me;
const selectOthers = (state) => state.family.players;

export const selectIsFamilyLoaded = (state) => state.family.isLoaded;
export const selectFamilyProblem = (state) => state.family.problem;
export const selectMyName = (state) => selectMe(state)?.name ?? '';
export const selectMyId = (state) => selectMe(state)?.id ?? '';
export const selectOtherPlayerCount = (state) => selectOthers(state).length;

/** When another player's message was sent. Undefined for the fan, and for a player who is gone. */
export const selectSentAt = (state, id) => selectOthers(state).find((player) => player.id === id)?.sentAt;

/** How many of the fan's picks differ from their last message. Zero for a fan who plays alone. */
export const selectUnsentCount = createSelector(
  [selectMe, selectOtherPlayerCount, selectPredictions],
  (me, otherCount, predictions) =>
    me?.name || otherCount > 0 ? differencesBetween(me?.picks ?? [], predictions.filter(hasTeams)).length : 0,
);

const selectorOfNames = (nameOf) =>
  createSelector([selectMe, selectOthers], (me, others) => {
    const names = distinctNames(me ? [me, ...others] : others, nameOf);
    return new Map([[ME, names.get(me?.id) ?? ''], ...others.map(({ id }) => [id, names.get(id)])]);
  });

const selectShownNames = selectorOfNames();
const selectOwnNames = selectorOfNames(({ name }) => name);

/** What this phone calls a player. The fan's is '' until they choose one. */
export const selectPlayerName = (state, id) => selectShownNames(state).get(id);

/** The name that a player chose, which is the same on every phone. */
export const selectOwnName = (state, id) => selectOwnNames(state).get(id);

// Level players are listed by their own names, so that every phone has them in one order.
const selectPlayerIds = createSelector([selectOwnNames], (names) =>
  [...names].sort(([, a], [, b]) => (a.toLowerCase() < b.toLowerCase() ? -1 : 1)).map(([id]) => id),
);

const selectPlayers = createSelector([selectPredictions, selectOthers], (picks, others) => [
  { id: ME, picks },
  ...others,
]);

const selectKnownMatches = createSelector([selectMatchCopies, selectMatchesById], (copies, matches) => ({
  ...copies,
  ...matches,
}));

const selectRound = (state, round) => round;

const isInRound = (match, round) => round === null || roundOrder(match) === round;

function scoresOf(players, matches) {
  const byId = new Map(matches.map((match) => [match.id, match]));
  return players.map((player) => scoreOf(player, byId));
}

/** A selector of the others' scores from the round's matches that pass `test`, worked out only when those change. */
function selectorOfScores(test) {
  const selectCounted = createSelector(
    [selectKnownMatches, selectRound],
    (matches, round) => Object.values(matches).filter((match) => test(match) && isInRound(match, round)),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector([selectOthers, selectCounted], scoresOf);
}

/** `round` is a `roundOrder`, or null for all. After a goal, only the matches in play are counted again. */
export const selectRanking = createStableSelector(
  [
    selectPlayerIds,
    selectPredictions,
    selectKnownMatches,
    selectRound,
    selectorOfScores(hasResult),
    selectorOfScores(isUnderWay),
  ],
  (ids, picks, matches, round, settled, provisional) => {
    const counted = Object.values(matches).filter((match) => isInRound(match, round));
    return rank(ids, [...scoresOf([{ id: ME, picks }], counted), ...settled, ...provisional]);
  },
);

const selectIdsPickedByOthers = createSelector(
  [selectOthers],
  (others) => new Set(others.flatMap(({ picks }) => picks.map(({ matchId }) => matchId))),
);

/** The locked matches that some player has a pick for, the latest first. */
const selectRevealedMatches = createSelector(
  [selectKnownMatches, selectIdsPickedByOthers, selectMatchCopies, selectLockState],
  (matches, pickedIds, predicted, state) =>
    Object.values(matches)
      .filter(({ id }) => (pickedIds.has(id) || predicted[id]) && isTooLate(selectLockReason(state, id)))
      .sort(byKickoff)
      .reverse(),
);

export const selectRevealedIds = createStableSelector(
  [selectRevealedMatches, selectRound],
  (matches, round) => matches.filter((match) => isInRound(match, round)).map(({ id }) => id),
);

/** The rounds that have a locked pick, the latest first, as `{order, stage, matchday}`. */
export const selectRounds = createStableSelector([selectRevealedMatches], (matches) =>
  [...new Map(matches.map((match) => [roundOrder(match), match]))]
    .map(([order, { stage, matchday }]) => ({ order, stage, matchday }))
    .sort((a, b) => b.order - a.order),
);

/** A player's pick for a match's two teams, with the sides as it has them. */
const pickFor = ({ picks }, match) =>
  picks
    .filter(({ matchId }) => matchId === match.id)
    .map((pick) => alignedTo(pick, match))
    .find(Boolean);

/** Each player's `{id, pick}` for a match, the fan first. Empty until the match is locked. */
export const selectPicksForMatch = createSelector(
  [
    selectPlayers,
    (state, matchId) => selectKnownMatches(state)[matchId],
    (state, matchId) => isTooLate(selectLockReason(state, matchId)),
  ],
  (players, match, isLocked) =>
    isLocked ? players.map((player) => ({ id: player.id, pick: pickFor(player, match) })) : [],
);

/** A player's `{match, pick}` for each locked match of the round that they have a pick for, the latest first. */
export const selectLockedPicks = createSelector(
  [
    (state, id) => selectPlayers(state).find((player) => player.id === id),
    selectRevealedMatches,
    (state, id, round) => round,
  ],
  (player, matches, round) =>
    matches
      .filter((match) => player && isInRound(match, round))
      .map((match) => ({ match, pick: pickFor(player, match) }))
      .filter(({ pick }) => pick),
);
