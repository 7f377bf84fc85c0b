// What the phone has of the listed articles' bodies: { byOwner: { [owner]: body }, isStalled }.
// A body is `{file}` once it is on the disk; it has `markdown` too once it has been read, or `isUnsaved` and
// `markdown` if it could not be written. It is `{isRefused}` if the feed would not give it, and
// `{isUnreadable}` while one whose file failed is fetched again.
import { createSlice } from '@reduxjs/toolkit';
import { ownerOf } from './bodyFiles';

export const bodiesSlice = createSlice({
  name: 'bodies',
  initialState: { byOwner: {}, isStalled: false },
  reducers: {
    bodiesFound(state, { payload: files }) {
      for (const file of files) state.byOwner[ownerOf(file)] = { file };
    },
    bodyArrived(state, { payload: { file, markdown, isUnsaved } }) {
      const before = state.byOwner[ownerOf(file)];
      const isHeld = isUnsaved || before?.isUnreadable || before?.markdown !== undefined;
      state.byOwner[ownerOf(file)] = isHeld ? { file, markdown, isUnsaved } : { file };
      state.isStalled = false;
    },
    bodyRead(state, { payload: { file, markdown } }) {
      const body = state.byOwner[ownerOf(file)];
      if (body?.file === file) body.markdown = markdown;
    },
    bodyRefused: (state, { payload: owner }) => void (state.byOwner[owner] = { isRefused: true }),
    bodyUnreadable: (state, { payload: owner }) => void (state.byOwner[owner] = { isUnreadable: true }),
    bodiesDropped: (state, { payload: owners }) => owners.forEach((owner) => delete state.byOwner[owner]),
    bodiesStalled: (state) => void (state.isStalled = true),
  },
});

export const {
  bodiesDropped,
  bodiesFound,
  bodiesStalled,
  bodyArrived,
  bodyRead,
  bodyRefused,
  bodyUnreadable,
} = bodiesSlice.actions;

export const selectBodies = (state) => state.bodies.byOwner;
export const selectAreBodiesStalled = (state) => state.bodies.isStalled;
