export { createStableSelector } from './createStableSelector';
export { openStore } from './store';
export { StoreProvider, usePrivacy } from './StoreProvider';
