import { createSelector } from '@reduxjs/toolkit';
import { facing, isTooLate, roundOrder } from '../../../pool';
import { distinctNames, isLate, rank } from '../../../pool/family';
import { createStableSelector } from '../../createStableSelector';
import { selectMatches, selectMatchesById } from '../../feed';
import { selectKeptMatches, selectLockReason, selectLockState } from '../poolSelectors';
import { selectPredictions } from '../predictionsSlice';

/** Stands for the fan among the players' ids. */
export const ME = 'me';

export const selectIsFamilyLoaded = (state) => state.family.isLoaded;
export const selectFamilyProblem = (state) => state.family.problem;
export const selectMyName = (state) => state.family.me?.name ?? '';
export const selectOtherPlayerCount = (state) => state.family.players.length;

const selectOthers = (state) => state.family.players;

export const selectPlayer = (state, id) => selectOthers(state).find((player) => player.id === id);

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

/** `round` is a `roundOrder`, or null for all. */
export const selectRanking = createStableSelector(
  [selectPlayers, selectKnownMatches, (state, round) => round],
  rank,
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
  [selectStartedIds, selectPickedIds, selectMatchesById, (state, round) => round],
  (ids, picked, matches, round) =>
    ids.filter((id) => picked.has(id) && (round === null || roundOrder(matches[id]) === round)).reverse(),
);

/** The rounds that have begun, the latest first, as `{order, stage, matchday}`. */
export const selectRounds = createStableSelector([selectStartedIds, selectMatchesById], (ids, matches) => {
  const rounds = new Map(ids.map((id) => [roundOrder(matches[id]), matches[id]]));
  return [...rounds]
    .map(([order, { stage, matchday }]) => ({ order, stage, matchday }))
    .sort((a, b) => b.order - a.order);
});

/** Each player's `{id, pick}` for a match, with the sides as it has them. Empty until the match is locked. */
export const selectRevealedPicks = createStableSelector(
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

function latePicksOf(player, matches) {
  return (player?.picks ?? []).flatMap((pick) => {
    const match = pick.late && matches[pick.matchId];
    const faced = match && isLate(pick, match) && facing(pick, match);
    return faced ? [{ ...faced, kickoffUtc: match.kickoffUtc }] : [];
  });
}

/** A player's picks that arrived after kickoff, the latest match first, each with its `kickoffUtc`. */
export const selectLatePicks = createStableSelector([selectPlayer, selectKnownMatches], (player, matches) =>
  latePicksOf(player, matches).sort((a, b) => Date.parse(b.kickoffUtc) - Date.parse(a.kickoffUtc)),
);

export const selectUnacceptedCount = (state, id) =>
  latePicksOf(selectPlayer(state, id), selectKnownMatches(state)).filter(({ late }) => !late.isAccepted)
    .length;
