// Two shelves of data URIs by address.
import { createAction, createSlice } from '@reduxjs/toolkit';
import { shelve, storedShelf } from '../storage';

/** `{shelf, images: { [address]: dataUri }}` */
export const imagesReceived = createAction('feed/imagesReceived');

const imageSlice = (name) =>
  createSlice({
    name,
    initialState: { pages: {} },
    reducers: {},
    extraReducers: (builder) =>
      builder.addCase(imagesReceived, (state, { payload: { shelf, images } }) => {
        if (shelf === name) Object.entries(images).forEach(([key, data]) => shelve(state, key, { data }));
      }),
  });

export const storedImages = [
  storedShelf(imageSlice('crests'), 300_000),
  storedShelf(imageSlice('pictures'), 900_000),
];

export const selectImage = (state, shelf, address) => state[shelf].pages[address]?.data;
