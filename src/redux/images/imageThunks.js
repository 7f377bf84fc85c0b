/** The supply of 'crests' or of 'pictures'. */
export const getImageSupply =
  (kind) =>
  (dispatch, getState, { images }) =>
    images[kind];
