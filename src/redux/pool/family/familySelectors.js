import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { hasResult, isInPlay } from '../../../../contract';
import { facing, isTooLate, roundOrder } from '../../../pool';
import { distinctNames, isLate, rank, scoreOf } from '../../../pool/family';
import { kickoffOf } from '../../../time';
import { createStableSelector } from '../../createStableSelector';
import { selectMatches, selectMatchesById } from '../../feed';
import { selectKeptMatches, selectLockReason, selectLockState, selectPoolMatch } from '../poolSelectors';
import { selectPredictions } from '../predictionsSlice';

/** Stands for the fan among the players' ids. */
export const ME = 'me';

export const selectIsFamilyLoaded = (state) => state.family.isLoaded;
export const selectFamilyProblem = (state) => state.family.problem;
export const selectMyName = (state) => state.family.me?.name ?? '';
export const selectMyId = (state) => state.family.me?.id ?? '';
export const selectOtherPlayerCount = (state) => state.family.players.length;

const selectOthers = (state) => state.family.players;

const selectNames = createSelector([(state) => state.family], distinctNames);

/** A name that no other player has. The fan's is '' until they choose one. */
export const selectPlayerName = (state, id) => (id === ME ? selectMyName(state) : selectNames(state).get(id));

const selectPlayers = createSelector([selectPredictions, selectOthers], (picks, others) => [
  { id: ME, picks },
  ...others,
]);

const selectKnownMatches = createSelector([selectKeptMatches, selectMatchesById], (kept, matches) => ({
  ...kept,
  ...matches,
}));

const selectRound = (state, round) => round;

const isInRound = (match, round) => round === null || roundOrder(match) === round;

/** A selector of the others' scores from the round's matches that pass `test`, worked out only when those change. */
function selectorOfScores(test) {
  const selectCounted = createSelector(
    [selectKnownMatches, selectRound],
    (matches, round) => Object.values(matches).filter((match) => test(match) && isInRound(match, round)),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector([selectOthers, selectCounted], scoresOf);
}

function scoresOf(players, matches) {
  const byId = new Map(matches.map((match) => [match.id, match]));
  return players.map((player) => scoreOf(player, byId));
}

/** `round` is a `roundOrder`, or null for all. A goal has only the matches in play counted again. */
export const selectRanking = createStableSelector(
  [
    selectPredictions,
    selectKnownMatches,
    selectRound,
    selectorOfScores(hasResult),
    selectorOfScores(isInPlay),
  ],
  (picks, matches, round, settled, provisional) => {
    const counted = Object.values(matches).filter((match) => isInRound(match, round));
    return rank([...scoresOf([{ id: ME, picks }], counted), ...settled, ...provisional]);
  },
);

const selectStartedIds = createStableSelector([selectLockState], (state) =>
  selectMatches(state)
    .map(({ id }) => id)
    .filter((id) => isTooLate(selectLockReason(state, id))),
);

const selectPickedIds = createSelector(
  [selectOthers],
  (others) => new Set(others.flatMap(({ picks }) => picks.map(({ matchId }) => matchId))),
);

/** The locked matches that another player has a pick for, the latest first. */
export const selectRevealedIds = createStableSelector(
  [selectStartedIds, selectPickedIds, selectMatchesById, selectRound],
  (ids, picked, matches, round) =>
    ids.filter((id) => picked.has(id) && isInRound(matches[id], round)).reverse(),
);

/** The rounds that have begun, the latest first, as `{order, stage, matchday}`. */
export const selectRounds = createStableSelector([selectStartedIds, selectMatchesById], (ids, matches) => {
  const rounds = new Map(ids.map((id) => [roundOrder(matches[id]), matches[id]]));
  return [...rounds]
    .map(([order, { stage, matchday }]) => ({ order, stage, matchday }))
    .sort((a, b) => b.order - a.order);
});

/** Each player's `{id, pick}` for a match, with the sides as it has them. Empty until the match is locked. */
export const selectRevealedPicks = createSelector(
  [
    selectPlayers,
    (state, matchId) => selectKnownMatches(state)[matchId],
    (state, matchId) => isTooLate(selectLockReason(state, matchId)),
  ],
  (players, match, isLocked) =>
    (isLocked ? players : []).map(({ id, picks }) => ({
      id,
      pick: picks.map((pick) => pick.matchId === match.id && facing(pick, match)).find(Boolean),
    })),
);

const selectLatePicksById = createSelector(
  [selectOthers],
  (others) => new Map(others.map(({ id, picks }) => [id, picks.filter(({ late }) => late)])),
);

const selectLatePicksOf = (state, id) => selectLatePicksById(state).get(id);

function stillLate(state, picks = []) {
  return picks.flatMap((pick) => {
    const match = selectPoolMatch(state, pick.matchId);
    const faced = match && isLate(pick, match) && facing(pick, match);
    return faced ? [{ ...faced, kickoffUtc: match.kickoffUtc }] : [];
  });
}

/** A player's picks that arrived after kickoff, the latest match first, each with its `kickoffUtc`. */
export const selectLatePicks = createStableSelector([selectLockState, selectLatePicksOf], (state, picks) =>
  stillLate(state, picks).sort((a, b) => kickoffOf(b) - kickoffOf(a)),
);

export const selectUnacceptedCount = (state, id) =>
  stillLate(state, selectLatePicksOf(state, id)).filter(({ late }) => !late.isAccepted).length;
