// { movedAt: { [matchId]: ms } }: when a match that should long be over was last seen to move. It is not stored.
import { createSlice } from '@reduxjs/toolkit';
import { isInPlay } from '../../../contract';
import { HOUR, kickoffOf, MINUTE } from '../../time';
import { selectNow } from '../clock';
import { matchesReceived } from '../feed';

// Longer than extra time, a shoot-out and a storm together.
const LONGEST_MATCH = 6 * HOUR;
const LONGEST_BREAK = 30 * MINUTE;
// After a longer silence, a change may be an old one.
const LONGEST_POLL = 2 * MINUTE;

const slice = createSlice({
  name: 'latePlay',
  initialState: { movedAt: {} },
  reducers: { lateMatchMoved: (state, { payload: { id, at } }) => void (state.movedAt[id] = at) },
});

export const selectMovedAt = (state) => state.latePlay.movedAt;

const isLate = (match, now) =>
  isInPlay(match) && !match.interruption && now - kickoffOf(match) > LONGEST_MATCH;

/** Still in play, by the last word that the phone has, when no match could be, and not resumed either. */
export const isOverdue = (match, now, movedAt) =>
  isLate(match, now) && now - (movedAt[match.id] ?? -Infinity) > LONGEST_BREAK;

function noticeLatePlay({ payload: { changes } }, { dispatch, getState }) {
  const at = selectNow(getState());
  for (const { before, match, silence } of changes) {
    const hasMoved = ['status', 'minute', 'addedMinute', 'homePens', 'awayPens'].some(
      (field) => before?.[field] !== match[field],
    );
    if (hasMoved && silence < LONGEST_POLL && isLate(match, at))
      dispatch(slice.actions.lateMatchMoved({ id: match.id, at }));
  }
}

export const tournamentSubject = {
  slices: [slice],
  listeners: [{ actionCreator: matchesReceived, effect: noticeLatePlay }],
};
